import { File } from './fileSystem';
import { native, world } from './state';

export const shareAsync = (uri: string, options: { mimeType?: string } = {}) =>
  native(() => {
    if (!new File(uri).exists) throw new Error(`There is no file to share at ${uri}`);
    world.device.shared.push({ uri, mimeType: options.mimeType });
  });
