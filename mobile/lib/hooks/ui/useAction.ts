import { useMutation, useQueryClient } from '@tanstack/react-query';
import Toast from 'react-native-toast-message';
import { signal } from '@/lib/services/device/signals';
import type { Session } from '@/lib/services/phone';
import { useSession } from '../account/useSession';
import { STORE_KEY } from '../data/useStoreQuery';

/**
 * Turns a service function into a press handler. It resolves once the screen's data shows the change,
 * and rejects if the work is refused, which buttons show as a toast.
 */
export function useAction<Args extends unknown[], Result>(
  work: (session: Session, ...args: Args) => Promise<Result>,
  successMessage?: string,
): (...args: Args) => Promise<Result> {
  const session = useSession();
  const client = useQueryClient();
  const { mutateAsync } = useMutation({
    mutationFn: (args: Args) => work(session, ...args),
    onError: () => signal('failure'),
    onSuccess: async () => {
      if (successMessage) {
        signal('success');
        Toast.show({ type: 'success', text1: successMessage });
      }
      // Joins the reads that the write has already set off; it starts none.
      await client.refetchQueries(
        { queryKey: [STORE_KEY], fetchStatus: 'fetching' },
        { cancelRefetch: false },
      );
    },
  });
  return (...args) => mutateAsync(args);
}
