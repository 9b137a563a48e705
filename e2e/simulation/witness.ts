import type {
  AlarmOutcome,
  AlarmStatus,
  AssignmentInput,
  DispatchInput,
  Instant,
  Kind,
  Report,
  ServiceDetails,
  User,
} from '@patrol/core';
import type { ServiceMoment } from '@/lib/services/work/commands/services';

/** Something that a user asked for. Unless it was confirmed, it may or may not have been saved. */
export interface Tap {
  by: User;
  seat: string;
  /** The server's epoch as the phone knew it then. */
  epoch: string | null;
  confirmed: boolean;
}

/** The alarm, its dispatch's note, and a reason that no other order has. */
export interface AlarmOrder extends Tap {
  id: string;
  note: string | null;
  reason: string;
}

/** What users were told had been saved. The server must hold all of it in the end, once. */
export class Witness {
  readonly records = new Map<string, Kind>();
  readonly disabledUsers = new Set<string>();
  readonly endedShifts = new Set<string>();
  readonly finishes: { patrolId: string; userId: string }[] = [];
  readonly skips: { patrolId: string; userId: string; checkpointId: string }[] = [];
  readonly steps: { alarmId: string; status: AlarmStatus }[] = [];
  readonly scanNotes = new Map<string, string[]>();
  /** Each word is typed once, into one report. */
  readonly words = new Set<string>();
  /** Words, photos and reports that their author chose to delete. */
  readonly deletedWords = new Set<string>();
  readonly deletedPhotos: { seat: string; id: string }[] = [];
  readonly deletedReports = new Set<string>();
  readonly submitted = new Set<string>();
  /** Taps on Submit, whether or not the app lived to confirm them. */
  readonly submitTaps = new Map<string, number>();
  readonly photosTaken = new Map<string, string>();
  /** Users who worked on more than one phone, and so can honestly conflict with themselves. */
  readonly devicesOf = new Map<string, Set<string>>();
  /** Reports as their authors saw them before each change. */
  readonly drafts: { seat: string; id: string; photoIds: string[] }[] = [];
  /** Reports that their authors found in conflict. */
  readonly conflicts: Report[] = [];

  readonly plans: (Tap & Omit<AssignmentInput, 'withdrawn'>)[] = [];
  readonly replans: (Tap & { id: string; officerId?: string; withdrawn?: boolean })[] = [];
  readonly covers: (Tap & { id: string; date: string; officerId: string | null })[] = [];
  readonly answers: (Tap & { id: string; round: number; causeIds: string[] })[] = [];
  /** Properties that someone retired, or where they retired a checkpoint. */
  readonly retiredSites = new Set<string>();
  readonly dispatches: (Tap & Omit<DispatchInput, 'createdAt'>)[] = [];
  readonly standDowns: (AlarmOrder & { outcome: AlarmOutcome })[] = [];
  readonly reassignments: (AlarmOrder & { assignedTo: string })[] = [];
  readonly reviews: (Tap & { read: Report; status: Report['status']; reviewComment: string })[] =
    [];
  /** A service is known by its client's reference, which a copy made after a conflict keeps. */
  readonly serviceEntries: (Tap & { reference: string; entry: Partial<ServiceDetails> })[] = [];
  readonly serviceStamps: (Tap & {
    id: string;
    reference: string;
    moment: ServiceMoment;
    at: Instant;
    lat: number;
  })[] = [];
  /** What users were shown as refused: by a word in it, and by seat and record. */
  readonly refusedWords = new Set<string>();
  readonly refusedRecords = new Set<string>();
  private wordCount = 0;

  newWord() {
    return `w${++this.wordCount}.`;
  }

  usedOnePhone(userId: string) {
    return (this.devicesOf.get(userId)?.size ?? 0) <= 1;
  }
}

export const wordsIn = (text: string | null): string[] => text?.match(/w\d+\./g) ?? [];
