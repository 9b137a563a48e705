import { CameraView } from 'expo-camera';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, Notice, Sheet } from '@/components/ui';
import { darkTheme, radius } from '@/constants/theme';
import { takePhoto } from '@/lib/services/device/camera';
import { errorMessage } from '@/lib/utils/errorMessage';

interface CameraSheetProps {
  visible: boolean;
  onClose: () => void;
  /** Gets the shrunk JPEG. The sheet closes once this resolves, and shows why if it rejects. */
  onPhoto: (uri: string) => Promise<void>;
}

interface Problem {
  title: string;
  message: string;
}

const NO_CAMERA: Problem = {
  title: 'The camera did not start',
  message: 'Close other apps that use it, check that Patrol may use it, and open it again.',
};

/** Ask for camera access before showing it. Each opening starts afresh, with the torch off. */
export function CameraSheet({ visible, ...handlers }: CameraSheetProps): ReactElement | null {
  return visible ? <OpenCamera {...handlers} /> : null;
}

function OpenCamera({ onClose, onPhoto }: Omit<CameraSheetProps, 'visible'>): ReactElement {
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);
  const [busy, setBusy] = useState(false);
  const [torch, setTorch] = useState(false);
  const [problem, setProblem] = useState<Problem | null>(null);

  async function shoot(): Promise<void> {
    if (!camera.current) return;
    setProblem(null);
    setBusy(true);
    let title = 'No photo was taken';
    try {
      const uri = await takePhoto(camera.current);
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
      action={
        <IconButton
          icon={torch ? 'flashlight-on' : 'flashlight-off'}
          label={torch ? 'Turn torch off' : 'Turn torch on'}
          outlined={torch}
          onPress={() => setTorch(!torch)}
        />
      }
      footer={
        <>
          {problem && <Notice tone="danger" {...problem} />}
          <Button large icon="photo-camera" label="Take photo" disabled={!ready} onPress={shoot} />
        </>
      }
    >
      <View style={styles.finder}>
        <CameraView
          ref={camera}
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={torch}
          onCameraReady={() => setReady(true)}
          onMountError={() => setProblem(NO_CAMERA)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  finder: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: darkTheme.colors.background,
  },
});
