import type { Photo } from '@patrol/core';
import { isSetAside, type Entry } from '../../store/outbox';

export function scanRemarkedOn({ kind, id, op }: Entry): string | null {
  if (kind === 'photo' && op.type === 'put') return (op.record as Photo).scanId;
  return kind === 'scan' && op.type === 'fact' ? id : null;
}

/** A check-in's note or photo that came after the patrol's report was submitted on another device. */
export const isLockedRemark = (entry: Entry): boolean =>
  isSetAside(entry) && entry.error === 'report_locked' && scanRemarkedOn(entry) !== null;
