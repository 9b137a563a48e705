// Draws the app's icons and synthesises its sounds. Run: node scripts/make-assets.mjs
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const assets = new URL('../mobile/assets/', import.meta.url);
const mark = JSON.parse(await readFile(new URL('mark.json', assets), 'utf8'));
const RATE = 16_000;

async function drawIcon(name, pixels, { scale, ground = 'none', corner = 0 }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
    <rect width="100" height="100" rx="${corner}" fill="${ground}"/>
    <path d="${mark.path}" fill="#fff" fill-rule="evenodd" transform="translate(50 50) scale(${scale}) translate(-50 -50)"/>
  </svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store refuses an icon that has an alpha channel.
  if (ground !== 'none' && corner === 0) image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(fileURLToPath(new URL(name, assets)));
}

/** A pitch of 0 is a rest. The third harmonic makes a tone carry on a small speaker. */
function tone(hertz, seconds, loudness) {
  const length = Math.round(seconds * RATE);
  return Array.from({ length }, (_, i) => {
    const phase = (2 * Math.PI * hertz * i) / RATE;
    const fade = Math.min(1, i / 80, (length - i) / 240);
    return loudness * fade * (Math.sin(phase) + Math.sin(3 * phase) / 3);
  });
}

async function writeSound(name, loudness, notes) {
  const samples = notes.flatMap(([hertz, seconds]) => tone(hertz, seconds, loudness));
  const wav = Buffer.alloc(44 + samples.length * 2);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // format block length
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // mono
  wav.writeUInt32LE(RATE, 24);
  wav.writeUInt32LE(RATE * 2, 28); // bytes a second
  wav.writeUInt16LE(2, 32); // bytes a sample
  wav.writeUInt16LE(16, 34); // bits a sample
  wav.write('data', 36);
  wav.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, i) => wav.writeInt16LE(Math.round(sample * 32_767), 44 + i * 2));
  await writeFile(new URL(`sounds/${name}`, assets), wav);
}

await mkdir(new URL('sounds/', assets), { recursive: true });
await drawIcon('icon.png', 1024, { scale: 0.68, ground: '#000' });
await drawIcon('adaptive-icon.png', 1024, { scale: 0.48 });
await drawIcon('notification-icon.png', 96, { scale: 1 });
await drawIcon('favicon.png', 64, { scale: 0.8, ground: '#000', corner: 22 });
await writeSound('success.wav', 0.6, [
  [988, 0.08],
  [1480, 0.16],
]);
await writeSound('failure.wav', 0.7, [
  [392, 0.14],
  [0, 0.04],
  [294, 0.24],
]);
const siren = [
  [1320, 0.22],
  [990, 0.22],
  [1320, 0.22],
  [990, 0.22],
  [0, 0.12],
];
await writeSound('alarm.wav', 1, [siren, siren, siren, siren].flat());
