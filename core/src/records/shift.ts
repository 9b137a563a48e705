import { z } from 'zod';
import { DOUBTS } from '../doubts';
import type { Flag } from '../flags';
import { HOUR } from '../time';
import {
  clockFields,
  idField,
  instantField,
  latField,
  lngField,
  orNull,
  type Received,
  type Stored,
} from './fields';

export const shiftInput = z
  .object({
    userId: idField,
    startedAt: instantField,
    endedAt: orNull(instantField),
    ...clockFields,
  })
  .refine(({ startedAt, endedAt }) => !endedAt || endedAt >= startedAt, {
    path: ['endedAt'],
    error: 'A shift cannot end before it starts.',
  });
export type ShiftInput = z.output<typeof shiftInput>;

export interface Shift extends Stored, Received, ShiftInput {
  status: 'active' | 'ended';
  /** What ended it. Work that arrives late is kept unless the officer ended the shift before it. */
  endCause: 'officer' | 'supervisor' | 'newer_shift' | null;
  flags: Flag[];
}

export const pointInput = z.object({
  id: idField,
  shiftId: idField,
  /** The shift already says whose it is, so a phone leaves this out: it is a fifth of a point's text. */
  userId: idField.nullish(),
  lat: latField,
  lng: lngField,
  accuracyM: orNull(z.number()),
  recordedAt: instantField,
  mocked: z.boolean().nullish(),
  clockOffsetMs: z.int().nullish(),
});

export interface LocationPoint extends z.output<typeof pointInput> {
  /** Set by the server on a point whose accuracy is unknown or worse than 50 m, or whose date was corrected. */
  flagged?: boolean;
}

/** The same fix always gets the same id, however often the device delivers it. */
export const pointId = (shiftId: string, deviceTimestamp: number): string =>
  shiftId.slice(0, 24) + Math.round(deviceTimestamp).toString(16).padStart(12, '0');

/** An officer on duty. The fix's fields are null until the first one arrives. */
export const officerPosition = z.object({
  userId: z.string(),
  shiftId: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  mocked: z.boolean().nullable(),
  recordedAt: z.string().nullable(),
  /** Why the newest fix was not believed. The fields above are then of the last one that was. */
  doubt: z.enum(DOUBTS).optional(),
  lastContactAt: z.string().nullable(),
});
export type OfficerPosition = z.output<typeof officerPosition>;

/** After this long the officer is asked whether they forgot to end the shift. */
export const LONG_SHIFT_MS = 12 * HOUR;
