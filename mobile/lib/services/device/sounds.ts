import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { once } from '../../utils/once';
import { SOUND_FILES } from './soundFiles';
import type { SoundName } from './types';

const players: Partial<Record<SoundName, AudioPlayer>> = {};

// A beep must neither cut off a push-to-talk app nor give away an officer who chose silence.
const shareTheSpeaker = once(() =>
  setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: false }),
);

export async function playSound(name: SoundName): Promise<void> {
  await shareTheSpeaker();
  const player = (players[name] ??= createAudioPlayer(SOUND_FILES[name]));
  // A player that has finished stays at the end.
  if (player.currentTime > 0) await player.seekTo(0);
  player.play();
}
