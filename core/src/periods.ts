import { DAY, HOUR } from './time';

/** How much finished work a new device receives, and how long a device keeps it. */
export const DEVICE_HISTORY_MS = 35 * DAY;

/** How long a device keeps what the server has acknowledged, to bring it back after a restore. */
export const REPLAY_WINDOW_MS = 35 * DAY;

/** How long an officer holds a property's checkpoints after their last patrol there was due. */
export const ROUTE_ACCESS_MS = 35 * DAY;

/** How long before a visit's window, and at most after it, its officer holds the access notes. */
export const NOTES_BEFORE_MS = 18 * HOUR;
export const NOTES_AFTER_MS = 12 * HOUR;
