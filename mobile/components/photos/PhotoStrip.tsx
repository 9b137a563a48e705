import { LIMITS, type Photo } from '@patrol/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CameraSheet } from '@/components/camera/CameraSheet';
import { AddPhotoTile, Meta, Notice, Row, Stack } from '@/components/ui';
import { useRecords } from '@/lib/hooks/data/useRecords';
import { useCameraAccess } from '@/lib/hooks/device/useDeviceAccess';
import { canOpenSettings, openAppSettings } from '@/lib/services/device/settings';
import { positionNow } from '@/lib/services/positionNow';
import type { Shot } from '@/lib/services/work/commands/photos';
import { confirm } from '@/lib/stores/dialog';
import { RecordPhoto } from './RecordPhoto';

interface PhotoStripProps {
  ids: string[];
  /** Records that the phone does not hold itself, as for an old report. */
  known?: Photo[];
  onAdd?: (shot: Shot) => Promise<unknown>;
  onRemove?: (id: string) => Promise<unknown>;
  max?: number;
}

const POSITION_PATIENCE_MS = 500;

function AddPhoto({ ids, max = LIMITS.photosPerParent, onAdd }: PhotoStripProps): ReactElement {
  const camera = useCameraAccess();
  const [open, setOpen] = useState(false);
  return (
    <>
      <AddPhotoTile
        count={ids.length}
        max={max}
        disabled={camera.denied || ids.length >= max}
        onPress={async () => setOpen(await camera.request())}
      />
      {camera.denied && (
        <Stack style={styles.line}>
          <Notice
            tone="warning"
            icon="no-photography"
            message="The camera is not allowed. Allow it in settings to add photos."
            action={
              canOpenSettings ? { label: 'Open settings', onPress: openAppSettings } : undefined
            }
          />
        </Stack>
      )}
      {ids.length >= max && <Meta>{`At most ${max} photos. Remove one to add another.`}</Meta>}
      <CameraSheet
        visible={open}
        onClose={() => setOpen(false)}
        onPhoto={async (uri) =>
          void (await onAdd?.({ uri, fix: await positionNow(POSITION_PATIENCE_MS) }))
        }
      />
    </>
  );
}

/** The photos of a report or a checkpoint. With `onAdd` it offers the camera. */
export function PhotoStrip(props: PhotoStripProps): ReactElement {
  const { ids, known = [], onAdd, onRemove } = props;
  const onPhone = useRecords('photo', { id: ids }).data ?? [];
  const remove = async (id: string): Promise<void> => {
    const question = { title: 'Remove this photo?', confirmLabel: 'Remove', danger: true };
    if (await confirm(question)) await onRemove?.(id);
  };
  return (
    <Row wrap gap="md" align="start">
      {ids.map((id, index) => (
        <RecordPhoto
          key={id}
          id={id}
          photo={[...onPhone, ...known].find((photo) => photo.id === id)}
          label={`Photo ${index + 1}`}
          onRemove={onRemove && (() => remove(id))}
        />
      ))}
      {onAdd && <AddPhoto {...props} />}
    </Row>
  );
}

const styles = StyleSheet.create({ line: { width: '100%' } });
