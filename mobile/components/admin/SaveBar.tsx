import type { ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { FieldError } from '@/components/forms';
import { Button, type ButtonProps } from '@/components/ui';

/** An editor's footer. The faulty field may be scrolled out of sight, so it says that there is one. */
export function SaveBar({
  errors,
  ...button
}: ButtonProps & { errors: FieldErrors }): ReactElement {
  const faulty = Object.keys(errors).length > 0;
  return (
    <>
      <FieldError message={faulty ? 'Correct the marked fields to go on.' : undefined} />
      <Button large icon="check" {...button} />
    </>
  );
}
