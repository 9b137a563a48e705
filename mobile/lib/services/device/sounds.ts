import { type AudioMode, type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { SOUND_FILES } from './soundFiles';
import type { SoundName } from './types';

const players: Partial<Record<SoundName, AudioPlayer>> = {};

/** A beep must neither cut off a push-to-talk app nor give away an officer who chose silence. */
const BEEP: Partial<AudioMode> = { interruptionMode: 'mixWithOthers', playsInSilentMode: false };
/** A locked iPhone lets an app start a sound only if it goes on sharing the speaker. */
const ALARM: Partial<AudioMode> = {
  interruptionMode: 'duckOthers',
  playsInSilentMode: true,
  shouldPlayInBackground: true,
};

export async function playSound(name: SoundName): Promise<void> {
  // The mode is the whole app's, so a beep's would mute the alarm.
  if (name !== 'alarm' && players.alarm?.playing) return;
  await setAudioModeAsync(name === 'alarm' ? ALARM : BEEP);
  const player = (players[name] ??= createAudioPlayer(SOUND_FILES[name]));
  // A player that has finished stays at the end.
  if (player.currentTime > 0) await player.seekTo(0);
  player.play();
}
