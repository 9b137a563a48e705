import { useQuery } from '@tanstack/react-query';
import { remoteImageUri } from '@/lib/services/device/files';
import { useSession } from '../account/useSession';

/** The phone's own file if it has one, else the server's copy once that is `stored`. */
export function usePhotoUri(id: string, stored: boolean): { uri: string | null; failed: boolean } {
  const { photos, api } = useSession();
  const { data, isError } = useQuery({
    queryKey: ['photoUri', id, stored],
    queryFn: async () =>
      (await photos.uri(id)) ??
      (stored ? remoteImageUri({ id, ...(await api.authorize(`/photos/${id}`)) }) : null),
    placeholderData: (previous) => previous,
    staleTime: Infinity,
  });
  return { uri: data ?? null, failed: isError };
}
