import { useState } from 'react';
import { errorMessage } from '@/lib/utils/errorMessage';

/** A text field's props that save each keystroke. A failed save keeps the text and says why. */
export function useSavedAsTyped(
  initial: string,
  save: (text: string) => Promise<unknown>,
): { value: string; onChange: (text: string) => void; error: string | undefined } {
  const [value, setValue] = useState(initial);
  const [error, setError] = useState<string>();
  const onChange = (text: string): void => {
    setValue(text);
    save(text).then(
      () => setError(undefined),
      (failure: unknown) => setError(`Not saved. ${errorMessage(failure)}`),
    );
  };
  return { value, onChange, error };
}
