import { randomBytes } from 'node:crypto';
import {
  TAG_BYTES,
  TAG_PREFIX,
  tagHash,
  tagProof,
  tagStanding,
  type Checkpoint,
  type ScanInput,
  type TagStanding,
  type User,
} from '@patrol/core';
import type { Fork } from '../../records/rule';
import type { Writer } from '../../records/writer';

/** A phone that is offline through more replacements than this has its scan judged by position. */
const FORMER_TAGS_KEPT = 10;

/**
 * The codes of a checkpoint that was read here. They are its seal's secret, so that no record or
 * history holds them, and yet a restore does not void the labels on the walls.
 */
export const codesOf = (writer: Writer, { id }: Checkpoint): string[] =>
  writer.versionOf('checkpoint', id)?.secret?.value.split(' ') ?? [];

const newCode = (): string => TAG_PREFIX + randomBytes(TAG_BYTES).toString('hex').toUpperCase();

/** Ends the checkpoint's tag, if it has one, and gives it a new one if that is wanted. */
export function retag(
  writer: Writer,
  user: User,
  current: Checkpoint,
  wanted: boolean,
): Checkpoint {
  if (!wanted && !current.tag) return current;
  const ended = current.tag ? [{ hash: current.tag.hash, until: writer.instant }] : [];
  const formerTags = [...(current.formerTags ?? []), ...ended].slice(-FORMER_TAGS_KEPT);
  const kept = codesOf(writer, current).filter((old) =>
    formerTags.some(({ hash }) => hash === tagHash(old)),
  );
  const code = wanted ? newCode() : null;
  const tag = code ? { hash: tagHash(code), issuedAt: writer.instant } : null;
  const secret = kept.concat(code ?? []).join(' ');
  writer.archive('checkpoint', current, user.displayName);
  return writer.put('checkpoint', { ...current, tag, formerTags }, { edited: true, secret });
}

/** What the tag that a scan claims was to its checkpoint. Undefined if it claims none. */
export function standingOf(
  writer: Writer,
  checkpoint: Checkpoint,
  scan: ScanInput & { id: string },
): TagStanding | undefined {
  if (!scan.tagProof) return undefined;
  const code = codesOf(writer, checkpoint).find((it) => tagProof(it, scan.id) === scan.tagProof);
  return code ? tagStanding(checkpoint, tagHash(code), scan.scannedAt) : 'unknown';
}

/** Only the routes of tags change these, so an edit carries them over. */
export const tagFields = (from: Checkpoint | null): Pick<Checkpoint, 'tag' | 'formerTags'> =>
  from?.formerTags ? { tag: from.tag, formerTags: from.formerTags } : {};

const retaggedAt = ({ tag, formerTags }: Checkpoint): string =>
  tag?.issuedAt ?? formerTags?.at(-1)?.until ?? '';

/** After a restore the later secret wins, so the later tag must, whichever edit is preferred. */
export const withLatestTag = ({ first, second, preferred }: Fork<Checkpoint>): Checkpoint => ({
  ...preferred,
  ...tagFields(retaggedAt(first) > retaggedAt(second) ? first : second),
});
