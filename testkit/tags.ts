import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { inflateSync } from 'node:zlib';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import type { Session } from '@/lib/services/phone';

const wasm = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasm)).buffer } });

const STREAM = /stream\n(.*?)\nendstream/s;
const BLACK_SQUARE = /([\d.]+) ([\d.]+) ([\d.]+) ([\d.]+) re\n\/DeviceRGB cs\n0 0 0 scn/g;

/**
 * The codes on the first page of a sheet, as a picture. PDF.js cannot draw under Node 20, and the
 * codes are nothing but black squares.
 */
export function sheetPicture(pdf: Uint8Array): Promise<Buffer> {
  const [, page = ''] = STREAM.exec(Buffer.from(pdf).toString('latin1')) ?? [];
  const drawing = inflateSync(Buffer.from(page, 'latin1')).toString();
  const squares = [...drawing.matchAll(BLACK_SQUARE)].map(
    ([, x, y, width, height]) => `<rect x="${x}" y="${y}" width="${width}" height="${height}"/>`,
  );
  const svg = `<svg viewBox="0 0 595 842" width="1190" height="1684" shape-rendering="crispEdges">${squares.join('')}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: '#fff' }).png().toBuffer();
}

/** The server gives codes out on paper alone, so tests read them as a phone does. */
export async function codesOnSheet(pdf: Uint8Array): Promise<string[]> {
  const codes = await readBarcodes(await sheetPicture(pdf), { formats: ['QRCode'] });
  return codes.map(({ text }) => text);
}

export async function download({ api }: Session, path: string): Promise<Uint8Array> {
  const { url, token } = await api.authorize(path);
  const reply = await fetch(url, { headers: { authorization: `Bearer ${token}` } });
  if (!reply.ok) throw new Error(await reply.text());
  return new Uint8Array(await reply.arrayBuffer());
}
