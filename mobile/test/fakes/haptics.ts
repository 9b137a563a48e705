import { native, world } from './state';

export const ImpactFeedbackStyle = { Light: 'light', Medium: 'medium', Heavy: 'heavy' };
export const NotificationFeedbackType = { Success: 'success', Warning: 'warning', Error: 'error' };

const feel = (kind: string) => native(() => void world.device.haptics.push(kind));

export const impactAsync = feel;
export const notificationAsync = feel;
export const selectionAsync = () => feel('selection');
