import { CameraView } from 'expo-camera';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Notice, Sheet } from '@/components/ui';
import { takePhoto } from '@/lib/services/device/camera';
import { discardCapture } from '@/lib/services/device/files';
import { errorMessage } from '@/lib/utils/errorMessage';
import { Finder, NO_CAMERA, TorchButton, type Problem } from './Finder';

interface CameraSheetProps {
  visible: boolean;
  onClose: () => void;
  /** Gets the shrunk JPEG. The sheet closes once this resolves, and shows why if it rejects. */
  onPhoto: (uri: string) => Promise<void>;
}

/** A camera says that it is ready before it has found its exposure, and its first frames are black. */
const SETTLE_MS = 800;

/** Ask for camera access before showing it. Each opening starts afresh, with the torch off. */
export function CameraSheet({ visible, ...handlers }: CameraSheetProps): ReactElement | null {
  return visible ? <OpenCamera {...handlers} /> : null;
}

function OpenCamera({ onClose, onPhoto }: Omit<CameraSheetProps, 'visible'>): ReactElement {
  const camera = useRef<CameraView>(null);
  const [settled, setSettled] = useState<Promise<void> | null>(null);
  /** The last picture taken. It is held until it is saved, so that saving can be tried again. */
  const [unsaved, setUnsaved] = useState<string | null>(null);
  useEffect(() => () => void (unsaved && discardCapture(unsaved)), [unsaved]);
  const [busy, setBusy] = useState(false);
  const [torch, setTorch] = useState(false);
  const [problem, setProblem] = useState<Problem | null>(null);

  async function shoot(): Promise<string> {
    setUnsaved(null);
    await settled;
    if (!camera.current) throw new Error('The camera was closed.');
    return takePhoto(camera.current);
  }

  async function save(picture: () => Promise<string> | string): Promise<void> {
    setProblem(null);
    setBusy(true);
    let title = 'No photo was taken';
    try {
      const uri = await picture();
      setUnsaved(uri);
      title = 'The photo was not saved';
      await onPhoto(uri);
      onClose();
    } catch (error) {
      setProblem({ title, message: errorMessage(error) });
    } finally {
      setBusy(false);
    }
  }

  return (
    <Sheet
      visible
      title="Photo"
      scroll={false}
      padded
      // Closing in mid-save would hide a failure.
      onClose={() => !busy && onClose()}
      action={<TorchButton on={torch} onChange={setTorch} />}
      footer={
        <>
          {problem && (
            <Notice
              tone="danger"
              {...problem}
              action={
                unsaved ? { label: 'Try again', onPress: () => save(() => unsaved) } : undefined
              }
            />
          )}
          <Button
            large
            icon="photo-camera"
            label="Take photo"
            disabled={!settled}
            onPress={() => save(shoot)}
          />
        </>
      }
    >
      <Finder>
        <CameraView
          ref={camera}
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={torch}
          onCameraReady={() => setSettled(new Promise((resolve) => setTimeout(resolve, SETTLE_MS)))}
          onMountError={() => setProblem(NO_CAMERA)}
        />
      </Finder>
    </Sheet>
  );
}
