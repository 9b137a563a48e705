import { kindRow, LIMITS, Refusal, type AnyRecord, type User } from '@patrol/core';
import type { Write } from './writer';

/** Beyond the limit, so that whoever fills a record cannot keep a supervisor from acting on it. */
const SUPERVISORS_ROOM_BYTES = 64 * 1024;

const MOST_MB = LIMITS.recordBytes / 2 ** 20;

const tooLarge = (message: string): Refusal => new Refusal('too_large', message);

/**
 * Refuses a record or an action's input that no schema should be asked to look through. It stops at
 * the first excess, so it is quick whatever it is given.
 */
export function refuseOversized(input: unknown): void {
  let [values, characters] = [0, 0];
  function visit(value: unknown): void {
    if (++values > LIMITS.recordValues) {
      throw tooLarge(`A record can hold at most ${LIMITS.recordValues} values.`);
    }
    if (typeof value === 'string' && (characters += value.length) > LIMITS.recordBytes) {
      throw tooLarge(`A record can hold at most ${MOST_MB} MB.`);
    }
    if (typeof value !== 'object' || !value) return;
    const members = Array.isArray(value) ? value : Object.keys(value);
    if (members.length > LIMITS.listItems) {
      throw tooLarge(`A list or an object can have at most ${LIMITS.listItems} entries.`);
    }
    if (Array.isArray(value)) return value.forEach(visit);
    for (const [key, member] of Object.entries(value)) if (key !== 'seal') visit(member);
  }
  visit(input);
}

const sizes = new WeakMap<AnyRecord, number>();

/** As JSON, without the seal, which is the server's own addition. */
export function bytesOf(record: AnyRecord | null | undefined): number {
  if (!record) return 0;
  const bytes =
    sizes.get(record) ?? Buffer.byteLength(JSON.stringify({ ...record, seal: undefined }));
  sizes.set(record, bytes);
  return bytes;
}

/** No record of any kind outgrows the limit, however many small changes add to it. */
export function refuseOvergrown(user: User, writes: Write[]): void {
  const most = LIMITS.recordBytes + SUPERVISORS_ROOM_BYTES;
  for (const { kind, before, after } of writes) {
    const bytes = bytesOf(after.record);
    if (bytes <= (user.role === 'supervisor' ? most : LIMITS.recordBytes)) continue;
    // What was stored before there was a limit can still be finished and reviewed.
    const was = bytesOf(before?.record);
    if (bytes <= was + (was > most ? SUPERVISORS_ROOM_BYTES : 0)) continue;
    throw tooLarge(`The ${kindRow(kind).noun} is full: a record can hold at most ${MOST_MB} MB.`);
  }
}
