import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

const overrides = { locateFile: (): string => Asset.fromModule(decoder).uri };

/**
 * A browser with no decoder of its own gets one from expo-camera, which would fetch its WebAssembly
 * from a CDN. This loads it from our server first, and it then also works with no connection.
 */
export async function prepareScanner(): Promise<void> {
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides, fireImmediately: true }).catch((error: unknown) => {
    // The library would remember the failure.
    purgeZXingModule();
    throw error;
  });
}
