import { native, world } from './state';

export const setAudioModeAsync = () => native(() => {});

/** Under test a sound file's module is its name; see `support/setup.ts`. */
export function createAudioPlayer(name: string) {
  const player = {
    currentTime: 0,
    seekTo: (seconds: number) => native(() => void (player.currentTime = seconds)),
    play(): void {
      // A player that has reached the end is silent until it is rewound.
      if (player.currentTime === 0) world.device.sounds.push(name);
      player.currentTime = 1;
    },
  };
  return player;
}
