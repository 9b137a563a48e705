import { useQuery } from '@tanstack/react-query';
import { remoteImageUri } from '@/lib/services/device/files';
import type { Session } from '@/lib/services/phone';
import { useSession } from '../account/useSession';

export const downloadPhoto = async ({ api }: Session, id: string): Promise<string> =>
  remoteImageUri({ id, ...(await api.authorize(`/photos/${id}`)) });

/** The phone's own file if it has one, else the server's copy once that is `stored`. */
export function usePhotoUri(
  id: string,
  stored: boolean,
): { uri: string | null; failed: boolean; retry: () => void } {
  const session = useSession();
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['photoUri', id, stored],
    queryFn: async () =>
      (await session.photos.uri(id)) ?? (stored ? downloadPhoto(session, id) : null),
    placeholderData: (previous) => previous,
    staleTime: Infinity,
  });
  return { uri: data ?? null, failed: isError && !isFetching, retry: () => void refetch() };
}
