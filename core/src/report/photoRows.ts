import type { Instant } from '../time';
import type { ReportDossier } from './dossier';
import { cautionIf, type FormatTime } from './facts';
import type { CheckpointRow } from './patrolRows';
import type { ChecklistRow } from './serviceRows';

export interface PhotoRow {
  id: string;
  /** "Photo 2: Rear gate". */
  caption: string;
  /** When it was taken; null while it is awaited. */
  time: string | null;
  /** Listed, but not among the dossier's photos. */
  awaited: boolean;
  cautions: string[];
}

/** The report's own photos, then those of its checkpoints in route order. */
export function photoRows(
  { report, photos }: ReportDossier,
  rows: { checklist: ChecklistRow[]; checkpoints: CheckpointRow[] },
  approvedAt: Instant | null,
  formatTime: FormatTime,
): PhotoRow[] {
  const subjects = new Map<string, string | undefined>();
  // A list is the whole truth: a photo dropped from it may still be stored for an earlier version.
  const own =
    report.photoIds ?? photos.filter(({ reportId }) => reportId === report.id).map(({ id }) => id);
  for (const id of own)
    subjects.set(id, rows.checklist.find(({ photoId }) => photoId === id)?.label);
  for (const { label, visits } of rows.checkpoints) {
    for (const id of visits.flatMap(({ photoIds }) => photoIds)) subjects.set(id, label);
  }

  return [...subjects].map(([id, subject], index) => {
    const photo = photos.find((stored) => stored.id === id);
    return {
      id,
      caption: `Photo ${index + 1}${subject ? `: ${subject}` : ''}`,
      time: photo ? formatTime(photo.takenAt) : null,
      awaited: !photo,
      cautions: cautionIf(
        photo && approvedAt && photo.updatedAt > approvedAt,
        'Received after the report was approved',
      ),
    };
  });
}
