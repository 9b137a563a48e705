import { countCharacters, LIMITS, Refusal, type Report } from '@patrol/core';
import type { Tx } from '../../store/database';
import { getRecord } from '../../store/records';
import { saved, type Saved } from '../../store/saved';

/** By scan id, what was typed beyond the end of its note. */
export const savedNoteRests = (patrolId: string): Saved<Record<string, string>> =>
  saved(`noteRests/${patrolId}`);

/** As much as one note holds, and the rest. */
export function splitNote(text: string): [string, string] {
  const characters = [...text];
  const rest = characters.splice(LIMITS.noteCharacters);
  if (!rest.length) return [text, ''];
  // Before a word, since a note loses the space at its end.
  const note = characters.join('').replace(/\s+\S{0,40}$/, '');
  return [note, text.slice(note.length)];
}

export async function keepNoteRest(
  tx: Tx,
  patrolId: string,
  scanId: string,
  rest: string,
): Promise<void> {
  const rests = (await savedNoteRests(patrolId).read(tx)) ?? {};
  if (rest !== (rests[scanId] ?? ''))
    await savedNoteRests(patrolId).write(tx, { ...rests, [scanId]: rest });
}

/** A patrol report's narrative, followed by all that its check-ins' notes could not hold. */
export async function takeNoteRests(tx: Tx, { assignmentId, narrative }: Report): Promise<string> {
  const rests = assignmentId && (await savedNoteRests(assignmentId).read(tx));
  if (!rests) return narrative;
  const parts = [narrative];
  for (const [scanId, rest] of Object.entries(rests)) {
    const scan = await getRecord(tx, 'scan', scanId);
    const checkpoint = scan && (await getRecord(tx, 'checkpoint', scan.checkpointId));
    if (rest.trim())
      parts.push(`Note at ${checkpoint?.label ?? 'a checkpoint'}, continued: ${rest.trim()}`);
  }
  const whole = parts.filter(Boolean).join('\n\n');
  const excess = countCharacters(whole) - LIMITS.narrativeCharacters;
  if (excess > 0) {
    throw new Refusal(
      'invalid',
      `Shorten the narrative or the longest note by ${excess} characters.`,
    );
  }
  await savedNoteRests(assignmentId).write(tx, null);
  return whole;
}
