import { NavigationContainerRefContext } from '@react-navigation/native';
import { use } from 'react';
import { discardIfEmpty } from '@/lib/services/work/commands/reports';
import { useSession } from '../account/useSession';
import { typingSaved } from './useReportForm';

/** For a new draft whose screen has just been opened: it goes with that screen if it is still empty. */
export function useDiscardWhenLeft(): (id: string) => void {
  const root = use(NavigationContainerRefContext);
  const session = useSession();
  return (id) => {
    const stop = root?.addListener('state', () => {
      const routes = root.getRootState()?.routes ?? [];
      if (routes.some(({ params }) => params && 'id' in params && params.id === id)) return;
      stop?.();
      typingSaved(id)
        .then(() => discardIfEmpty(session, id))
        .catch((error: unknown) => console.error(error));
    });
  };
}
