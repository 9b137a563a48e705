import { useEffect, useState, type ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/ui';
import { DOUBLE_TAP_MS } from '@/components/ui/TapShield';

export { DOUBLE_TAP_MS };

/**
 * The large button of an alarm. It changes meaning under the finger, so each meaning waits out the
 * second half of a double tap.
 */
export function SteadyButton(props: ButtonProps): ReactElement {
  const { label } = props;
  const [settled, setSettled] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(label), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [label]);
  return <Button large {...props} disabled={settled !== label} />;
}
