import { readFileSync } from 'node:fs';
import { pathOf } from './fileSystem';
import { loadSharp, saveToCache } from './pictures';
import { native } from './state';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

function manipulate(uri: string) {
  let size: { width?: number; height?: number } | null = null;
  const context = {
    resize(wanted: { width?: number; height?: number }) {
      size = wanted;
      return context;
    },
    renderAsync: () =>
      native(async () => {
        const upright = loadSharp()(readFileSync(pathOf(uri))).rotate();
        // As in the library, it enlarges when asked to, and distorts when given both sides.
        const fit = size?.width && size.height ? 'fill' : 'inside';
        const image = size ? upright.resize({ ...size, fit }) : upright;
        const { width, height } = (await image.clone().raw().toBuffer({ resolveWithObject: true }))
          .info;
        const saveAsync = ({
          format = 'jpeg',
          compress = 1,
        }: {
          format?: 'jpeg' | 'png';
          compress?: number;
        }) =>
          native(async () => {
            const bytes = await image
              .toFormat(format, { quality: Math.round(compress * 100) })
              .toBuffer();
            return { uri: saveToCache(bytes), width, height };
          });
        return { width, height, saveAsync, release(): void {} };
      }),
    release(): void {},
  };
  return context;
}

export const ImageManipulator = { manipulate };
