import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Checkpoint } from '../records/site';
import type { Instant } from '../time';

/** 128 bits. Capitals and digits alone make the smallest QR code. */
export const TAG_BYTES = 16;
export const TAG_PREFIX = 'PATROL:';
export const isTagCode = (text: string): boolean => /^PATROL:[\dA-F]{32}$/.test(text);

const digest = (text: string): string => bytesToHex(sha256(utf8ToBytes(text)));

/** What a phone knows a tag by. */
export const tagHash = (code: string): string => digest(code);

/**
 * Shows that the code was at hand for this one scan. It takes the code's place from the moment of
 * reading, so no outbox, record or reply holds the code, and it is of no use for another scan.
 */
export const tagProof = (code: string, scanId: string): string => digest(`${code}/${scanId}`);

/** Printed beneath the code and shown in the editor, to tell an old label from its replacement. */
export const tagName = (hash: string): string => hash.slice(0, 6).toUpperCase();

/** `since_replaced` was the checkpoint's tag at the time, and `replaced` no longer was. */
export type TagStanding = 'current' | 'since_replaced' | 'replaced' | 'unknown';

export function tagStanding(
  { tag, formerTags }: Pick<Checkpoint, 'tag' | 'formerTags'>,
  hash: string,
  at: Instant,
): TagStanding {
  if (tag?.hash === hash) return 'current';
  const former = formerTags?.find((candidate) => candidate.hash === hash);
  if (!former) return 'unknown';
  return at < former.until ? 'since_replaced' : 'replaced';
}
