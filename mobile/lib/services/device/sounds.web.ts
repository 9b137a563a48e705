import { Asset } from 'expo-asset';
import { SOUND_FILES } from './soundFiles';
import type { SoundName } from './types';

function load(name: SoundName): HTMLAudioElement {
  return new Audio(Asset.fromModule(SOUND_FILES[name]).uri);
}

// Loaded with the page, so that they also play once the connection is gone.
const players: Record<SoundName, HTMLAudioElement> = {
  alarm: load('alarm'),
  failure: load('failure'),
  success: load('success'),
};

/** Rejects until the user has touched the page, as browsers demand. */
export async function playSound(name: SoundName): Promise<void> {
  players[name].currentTime = 0;
  await players[name].play();
}
