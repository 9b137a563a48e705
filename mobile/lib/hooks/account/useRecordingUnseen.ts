import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { trackedShiftId } from '@/lib/services/shiftTracking';
import { useRuntime } from '../data/useRuntime';

interface RecordingUnseen {
  name: string;
  stop: () => Promise<void>;
}

/** Whose shift this device goes on recording behind the sign-in screen, if anyone's. */
export function useRecordingUnseen(): RecordingUnseen | null {
  const { phone } = useRuntime();
  const last = useStore(phone.state, ({ session }) => session);
  const { data: shiftId } = useQuery({
    queryKey: ['recordingUnseen', last?.user.id, last?.signInState],
    queryFn: () => trackedShiftId(last),
    gcTime: 0,
  });
  return last && shiftId ? { name: last.user.displayName, stop: () => phone.signOut() } : null;
}
