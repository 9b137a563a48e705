import { tagSheetPath } from '@/lib/api/tags';
import { shareDownload } from '@/lib/services/device/files';
import type { Session } from '@/lib/services/phone';
import { setTag } from '@/lib/services/work/commands/tags';
import { useAction } from '../ui/useAction';

/** The checkpoint must be on the server, and an unsent edit of it would meet a newer version. */
async function retag(session: Session, id: string, wanted: boolean): Promise<void> {
  await session.sync.syncNow();
  await setTag(session, id, wanted);
}

async function shareSheet(
  { api, sync }: Session,
  propertyId: string,
  checkpointId?: string,
): Promise<void> {
  // The server prints the labels that it has.
  await sync.syncNow();
  await shareDownload({
    ...(await api.authorize(tagSheetPath(propertyId, checkpointId))),
    fileName: 'tags.pdf',
    mimeType: 'application/pdf',
  });
}

export const useRetag = (): ((id: string, wanted: boolean) => Promise<void>) => useAction(retag);

export const useTagSheet = (): ((propertyId: string, checkpointId?: string) => Promise<void>) =>
  useAction(shareSheet);
