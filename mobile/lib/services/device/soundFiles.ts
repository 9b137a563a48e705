import alarm from '@/assets/sounds/alarm.wav';
import failure from '@/assets/sounds/failure.wav';
import success from '@/assets/sounds/success.wav';
import type { SoundName } from './types';

export const SOUND_FILES: Record<SoundName, number> = { alarm, failure, success };
