import { useState } from 'react';
import { LinkFailure, ServerRefusal } from '@/lib/api/errors';

const UNKNOWN_OUTCOME = 'This may have gone through. Try again: it is safe to repeat.';

interface AccountAttempts {
  failure: string | null;
  attempt: (work: () => Promise<unknown>) => Promise<void>;
}

/**
 * Account actions go straight to the server, and why the last one failed stays on the screen.
 * `showAtField` takes the refusals, by code, that belong to one field.
 */
export function useAccountAttempts(
  showAtField: Record<string, (message: string) => void> = {},
): AccountAttempts {
  const [failure, setFailure] = useState<string | null>(null);

  async function attempt(work: () => Promise<unknown>): Promise<void> {
    setFailure(null);
    try {
      await work();
    } catch (error) {
      if (error instanceof ServerRefusal) (showAtField[error.code] ?? setFailure)(error.message);
      else if (error instanceof LinkFailure) setFailure(`${error.message} ${UNKNOWN_OUTCOME}`);
      else throw error;
    }
  }
  return { failure, attempt };
}
