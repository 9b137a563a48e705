import { Component, type ReactElement } from 'react';
import { View } from 'react-native';
import type { CameraViewProps } from 'expo-camera';
import { makePicture } from './pictures';
import { native, permissionResponse, world } from './state';

export const Camera = {
  getCameraPermissionsAsync: () => native(() => permissionResponse(world.device.cameraAccess)),
  requestCameraPermissionsAsync: () =>
    native(() => {
      const { device } = world;
      if (device.cameraAccess === 'undetermined') {
        device.prompts.push('camera');
        device.cameraAccess = device.answers.camera;
      }
      return permissionResponse(device.cameraAccess);
    }),
};

export class CameraView extends Component<CameraViewProps> {
  override componentDidMount(): void {
    const { cameraAccess, camera } = world.device;
    // The library scans only for a view that has a handler, and only the types that it names.
    camera.showCode = (data) => {
      if (!this.props.barcodeScannerSettings?.barcodeTypes.includes('qr')) return;
      const bounds = { origin: { x: 0, y: 0 }, size: { width: 0, height: 0 } };
      this.props.onBarcodeScanned?.({ type: 'qr', data, bounds, cornerPoints: [] });
    };
    if (cameraAccess === 'granted' && !camera.broken) this.props.onCameraReady?.();
    else this.props.onMountError?.({ message: 'Camera component could not be rendered' });
  }

  override componentDidUpdate(): void {
    world.device.camera.torch = this.props.enableTorch ?? false;
  }

  override componentWillUnmount(): void {
    world.device.camera.torch = false;
    world.device.camera.showCode = null;
  }

  takePictureAsync(): Promise<{ uri: string; width: number; height: number }> {
    return native(async () => {
      const { width, height, failures } = world.device.camera;
      const failure = failures.shift();
      if (failure) throw failure;
      return { uri: await makePicture(width, height), width, height };
    });
  }

  override render(): ReactElement {
    return <View testID="camera" />;
  }
}
