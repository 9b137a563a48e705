import { CameraView, type BarcodeScanningResult } from 'expo-camera';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLatest } from '@/components/map/useLatest';
import { Notice, Sheet, Text } from '@/components/ui';
import { signal } from '@/lib/services/device/signals';
import { errorMessage } from '@/lib/utils/errorMessage';
import { Finder, NO_CAMERA, TorchButton, type Problem } from './Finder';

interface TagScannerProps {
  hint: string;
  onClose: () => void;
  /** The sheet closes once this resolves. If it rejects, the sheet says why and goes on scanning. */
  onCode: (code: string) => Promise<void>;
}

/** The camera reports a code in every frame. A refused one is tried again only after this long. */
const RETRY_MS = 3000;

/** Ask for camera access before showing it. */
export function TagScanner({ hint, onClose, onCode }: TagScannerProps): ReactElement {
  const [torch, setTorch] = useState(false);
  const [problem, setProblem] = useState<Problem | null>(null);
  const busy = useRef(false);
  const refusedAt = useRef(new Map<string, number>());

  // In a browser the library keeps the first handler that it was given.
  const read = useLatest(async ({ data }: BarcodeScanningResult): Promise<void> => {
    const last = refusedAt.current.get(data);
    if (busy.current || Math.abs(Date.now() - (last ?? 0)) < RETRY_MS) return;
    busy.current = true;
    try {
      await onCode(data);
      onClose();
    } catch (error) {
      if (last === undefined) signal('failure');
      refusedAt.current.set(data, Date.now());
      setProblem({ title: 'Not checked in', message: errorMessage(error) });
      busy.current = false;
    }
  });

  return (
    <Sheet
      visible
      title="Scan tag"
      scroll={false}
      padded
      onClose={onClose}
      action={<TorchButton on={torch} onChange={setTorch} />}
      footer={problem ? <Notice tone="danger" {...problem} /> : <Text align="center">{hint}</Text>}
    >
      <Finder>
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={torch}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={read}
          onMountError={() => setProblem(NO_CAMERA)}
        />
      </Finder>
    </Sheet>
  );
}
