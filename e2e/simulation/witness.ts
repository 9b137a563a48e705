import type { AlarmStatus, Kind } from '@patrol/core';

/** What users were told had been saved. The server must hold all of it in the end, once. */
export class Witness {
  readonly records = new Map<string, Kind>();
  readonly endedShifts = new Set<string>();
  readonly finishes: { patrolId: string; userId: string }[] = [];
  readonly skips: { patrolId: string; userId: string; checkpointId: string }[] = [];
  readonly steps: { alarmId: string; status: AlarmStatus }[] = [];
  readonly scanNotes = new Map<string, string[]>();
  /** Each word is typed once, into one report. */
  readonly words = new Set<string>();
  /** Words and reports that their author chose to delete. */
  readonly deletedWords = new Set<string>();
  readonly deletedPhotos = new Set<string>();
  readonly deletedReports = new Set<string>();
  /** A colleague's decision can overtake the author's own, and then conflicts with their edit. */
  readonly selfReviewed = new Set<string>();
  readonly submitted = new Set<string>();
  /** Taps on Submit, whether or not the app lived to confirm them. */
  readonly submitTaps = new Map<string, number>();
  readonly photosTaken = new Map<string, string>();
  /** Users who worked on more than one phone, and so can honestly conflict with themselves. */
  readonly devicesOf = new Map<string, Set<string>>();
  restored = false;
  private wordCount = 0;

  newWord() {
    return `w${++this.wordCount}.`;
  }

  usedOnePhone(userId: string) {
    return (this.devicesOf.get(userId)?.size ?? 0) <= 1;
  }
}

export const wordsIn = (text: string | null): string[] => text?.match(/w\d+\./g) ?? [];
