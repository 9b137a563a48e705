import type { Photo } from '@patrol/core';
import { useState, type ReactElement } from 'react';
import { PhotoTile, PhotoViewer } from '@/components/ui';
import { usePhotoUri } from '@/lib/hooks/data/usePhotoUri';
import { fullDateTime } from '@/lib/utils/dates';

interface RecordPhotoProps {
  id: string;
  /** Absent while a listed photo has not reached the server from someone else's phone. */
  photo: Photo | undefined;
  label: string;
  onRemove?: () => Promise<void>;
}

export function RecordPhoto({ id, photo, label, onRemove }: RecordPhotoProps): ReactElement {
  const stored = Boolean(photo?.remotePath);
  const { uri, failed, retry } = usePhotoUri(id, stored);
  const [open, setOpen] = useState(false);
  const source = uri ? { uri } : null;
  const unstored = uri ? 'On phone' : 'Awaited';
  return (
    <>
      <PhotoTile
        source={source}
        label={label}
        status={failed ? 'Try again' : stored ? undefined : unstored}
        placeholderIcon={failed ? 'cloud-off' : 'hourglass-empty'}
        onPress={source ? () => setOpen(true) : failed ? retry : undefined}
        onRemove={onRemove}
      />
      {source && open && (
        <PhotoViewer
          visible
          source={source}
          title={label}
          subtitle={photo && `Taken ${fullDateTime(photo.takenAt)}`}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
