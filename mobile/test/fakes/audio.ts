import type { AudioMode } from 'expo-audio';
import { isAndroid, native, now, world } from './state';

const LENGTH_MS: Record<string, number> = { alarm: 4000 };

let mode: Partial<AudioMode> = {};

/** The mode is the whole app's, and an option left out goes back to its default. */
export const setAudioModeAsync = (next: Partial<AudioMode>) =>
  native(() => {
    if (!isAndroid && !next.playsInSilentMode) {
      if (next.interruptionMode === 'duckOthers' || next.shouldPlayInBackground) {
        throw new Error('Impossible audio mode');
      }
    }
    mode = next;
  });

function isAudible(): boolean {
  const { muted, appState, plugins } = world.device;
  if (muted && !mode.playsInSilentMode) return false;
  if (appState !== 'background') return true;
  if (!mode.shouldPlayInBackground) return false;
  // In the background iOS starts only a session that mixes with others.
  return isAndroid || (plugins.backgroundAudio && mode.interruptionMode !== 'doNotMix');
}

/** Under test a sound file's module is its name; see `support/setup.ts`. */
export function createAudioPlayer(name: string) {
  let endsAt = 0;
  const player = {
    currentTime: 0,
    get playing(): boolean {
      return now() < endsAt;
    },
    seekTo: (seconds: number) => native(() => void (player.currentTime = seconds)),
    play(): void {
      // A player that has reached the end is silent until it is rewound.
      if (player.currentTime === 0 && isAudible()) world.device.sounds.push(name);
      player.currentTime = 1;
      endsAt = now() + (LENGTH_MS[name] ?? 0);
    },
  };
  return player;
}
