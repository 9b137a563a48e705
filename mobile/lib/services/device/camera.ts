import { Camera, type CameraView } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { discardCapture } from './files';
import type { Access } from './types';

const LONG_EDGE_PX = 1600;
const JPEG_QUALITY = 0.7;
const WARM_UP_TRIES = 20;
const WARM_UP_PAUSE_MS = 100;

export async function readCameraAccess(): Promise<Access> {
  return (await Camera.getCameraPermissionsAsync()).status;
}

export async function requestCameraAccess(): Promise<Access> {
  return (await Camera.requestCameraPermissionsAsync()).status;
}

/** Saves an upright JPEG whose long edge is at most 1600 px, in the purgeable cache. */
export async function shrinkPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Full-size bitmaps are tens of megabytes each, too much to leave to the garbage collector.
  const held: { release(): void }[] = [context];
  try {
    // Measured after rendering: the camera's own figures may be from before the rotation.
    let image = await context.renderAsync();
    held.push(image);
    if (Math.max(image.width, image.height) > LONG_EDGE_PX) {
      // One side only: given both, the library distorts.
      context.resize(
        image.width >= image.height ? { width: LONG_EDGE_PX } : { height: LONG_EDGE_PX },
      );
      image = await context.renderAsync();
      held.push(image);
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    for (const resource of held) resource.release();
  }
}

async function capture(camera: CameraView, triesLeft: number): Promise<string> {
  try {
    return (await camera.takePictureAsync({ quality: 0.9, shutterSound: false })).uri;
  } catch (error) {
    // A camera can report ready a moment before its first frame.
    const warmingUp = (error as { code?: string }).code === 'ERR_CAMERA_NOT_READY';
    if (!warmingUp || triesLeft === 0) throw error;
    await new Promise((resolve) => setTimeout(resolve, WARM_UP_PAUSE_MS));
    return capture(camera, triesLeft - 1);
  }
}

/** The address of a new, shrunk picture, ready for `photoFiles.keep`. */
export async function takePhoto(camera: CameraView): Promise<string> {
  const original = await capture(camera, WARM_UP_TRIES);
  try {
    return await shrinkPhoto(original);
  } finally {
    discardCapture(original);
  }
}
