import { MINUTE, spanMs, type Instant } from './time';

/** Doubts about a record. It is kept whole, and everyone who reads it sees these. */
export const FLAG_LABELS = {
  mock_location: 'Simulated location',
  wrong_clock: "Phone's clock was wrong",
  clock_set_back: "Phone's clock had been set back, so the time is not proven",
  server_clock: "Server's clock was wrong, so the time is not proven",
  misdated_fix: "Position's date was wrong, and was corrected",
  out_of_order: 'Dated before the step that led to it',
  out_of_range: 'Out of range, not counted',
  poor_accuracy: 'Position too uncertain, not counted',
  far_from_tag: 'Tag scanned far from its checkpoint, not counted',
  wrong_tag: "Not this checkpoint's tag",
  tag_replaced: 'Tag had been replaced or removed',
  tag_since_replaced: 'Tag has been replaced or removed since',
  impossible_travel: 'Too far from another check-in for the time between',
  off_track: "Far from the officer's own track at that time",
  one_spot: 'Same spot as the check-in at a distant checkpoint',
  checkpoint_moved: 'Checkpoint has moved since',
  route_changed: 'Checkpoints were changed meanwhile',
  reassigned: 'Had been moved to another officer',
  withdrawn: 'Had been withdrawn',
  after_stand_down: 'Arrived after the stand-down',
  shift_ended: 'Shift had already been ended',
  property_retired: 'Property had been retired',
  far_from_property: 'Far from the property',
  no_position: 'No position recorded',
  silenced: 'May not have sounded',
  typed_time: 'Time typed in',
  future_time: 'Gives a time that was still to come',
  outside_shift: 'Done outside a shift, wholly or in part',
  recorded_twice: 'Same service as another report, counted once',
  end_before_work: 'Its end was dated before work done in it',
  own_approval: 'Approved by its own author',
  after_submission: 'Added to after the report was submitted',
  after_approval: 'Added to after the report was approved',
} as const;
export type Flag = keyof typeof FLAG_LABELS;

export const joinFlags = (...lists: Flag[][]): Flag[] => [...new Set(lists.flat())];

export const CLOCK_TOLERANCE_MS = 2 * MINUTE;

export const isInFuture = (at: Instant | number, now: number): boolean =>
  +new Date(at) > now + CLOCK_TOLERANCE_MS;

/** The flags that follow from what the phone said about itself, and about an event dated `at`. */
export function deviceFlags(
  event: {
    mocked?: boolean | null;
    clockOffsetMs?: number | null;
    heardAt?: Instant | null;
    setBackMs?: number | null;
    redatedMs?: number | null;
  },
  at?: Instant,
): Flag[] {
  const flags: Flag[] = [];
  if (event.mocked) flags.push('mock_location');
  if (Math.abs(event.clockOffsetMs ?? 0) > CLOCK_TOLERANCE_MS) flags.push('wrong_clock');
  const beforeHeardMs = at && event.heardAt ? spanMs(at, event.heardAt) : 0;
  if (Math.max(beforeHeardMs, event.setBackMs ?? 0) > CLOCK_TOLERANCE_MS) {
    flags.push('clock_set_back');
  }
  if (Math.abs(event.redatedMs ?? 0) > CLOCK_TOLERANCE_MS) flags.push('misdated_fix');
  return flags;
}
