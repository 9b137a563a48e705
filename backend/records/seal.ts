import { createCipheriv, createDecipheriv, createHash, createHmac, randomBytes } from 'node:crypto';
import { kindRow, Refusal, type Kind, type RecordOf } from '@patrol/core';

/**
 * Where a version comes from. Within an epoch each version of a record follows the last, but a restore
 * starts a second line from the backup, which knows nothing of the first.
 */
export interface Descent {
  epoch: string;
  /** For each earlier epoch, the last version in it that this one takes account of. */
  earlier: Record<string, number>;
  /** When a supervisor last edited it, or 0. */
  editedAt: number;
}

/** Something that is stored beside a record and comes back with it, though no device may read it. */
export interface Secret {
  value: string;
  setAt: number;
}

/** A record, or its deletion, as the server once issued it. */
export interface Version<K extends Kind = Kind> {
  record: RecordOf[K] | null;
  ownerId: string;
  issuedAt: number;
  descent: Descent;
  secret?: Secret;
}

const TAG_LENGTH = 4;
const PROOF_LENGTH = 16;
const IV_BYTES = 12;
const AUTH_BYTES = 16;

/** How every seal under this key begins. It is no part of the secret. */
export const sealPrefix = (key: string): string => `${key.slice(0, TAG_LENGTH)}.`;

export const epochTag = (epoch: string): string => epoch.slice(0, 8);

export const follows = (later: Version, earlier: Version): boolean =>
  (later.descent.epoch === earlier.descent.epoch
    ? later.issuedAt
    : (later.descent.earlier[earlier.descent.epoch] ?? -1)) >= earlier.issuedAt;

/** The descent of a version that is written now and takes account of these. */
export function descentFrom(epoch: string, sources: Version[]): Descent {
  const earlier: Descent['earlier'] = {};
  for (const { descent, issuedAt } of sources) {
    for (const [tag, at] of Object.entries({ ...descent.earlier, [descent.epoch]: issuedAt })) {
      if (tag !== epoch) earlier[tag] = Math.max(earlier[tag] ?? 0, at);
    }
  }
  const editedAt = Math.max(0, ...sources.map(({ descent }) => descent.editedAt));
  return { epoch, earlier, editedAt };
}

function toHeader(key: string, { epoch, earlier, editedAt }: Descent): string {
  const lines = Object.entries(earlier).map(([tag, at]) => `${tag}-${at.toString(36)}`);
  return `${sealPrefix(key)}${epoch}.${editedAt.toString(36)}.${lines.join()}.`;
}

/** A record from before seals belongs to an epoch with no name. */
function readSeal(seal: string = '..0..'): { descent: Descent; header: string; proof: string } {
  const [, epoch = '', editedAt = '', lines = '', proof = ''] = seal.split('.');
  const earlier = (lines ? lines.split(',') : []).map((line) => {
    const [tag, at = ''] = line.split('-');
    return [tag, parseInt(at, 36)];
  });
  return {
    descent: { epoch, earlier: Object.fromEntries(earlier), editedAt: parseInt(editedAt, 36) },
    header: seal.slice(0, seal.length - proof.length),
    proof,
  };
}

const signature = (key: string, subject: string, record: object): string =>
  createHmac('sha256', key)
    .update(subject + JSON.stringify({ ...record, seal: undefined }))
    .digest('base64url')
    .slice(0, PROOF_LENGTH);

const cipherKey = (key: string): Buffer => createHash('sha256').update(key).digest();

function encrypt(key: string, subject: string, content: object): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv('aes-256-gcm', cipherKey(key), iv).setAAD(Buffer.from(subject));
  const text = [cipher.update(JSON.stringify(content)), cipher.final()];
  return Buffer.concat([iv, cipher.getAuthTag(), ...text]).toString('base64url');
}

function decrypt<Content>(key: string, subject: string, proof: string): Content {
  const bytes = Buffer.from(proof, 'base64url');
  const cipher = createDecipheriv('aes-256-gcm', cipherKey(key), bytes.subarray(0, IV_BYTES), {
    authTagLength: AUTH_BYTES,
  });
  cipher.setAAD(Buffer.from(subject)).setAuthTag(bytes.subarray(IV_BYTES, IV_BYTES + AUTH_BYTES));
  const text = [cipher.update(bytes.subarray(IV_BYTES + AUTH_BYTES)), cipher.final()];
  return JSON.parse(Buffer.concat(text).toString()) as Content;
}

/**
 * Proves that this server issued a version. Where a device holds the whole record, the seal signs it.
 * Where a device is shown less, or the record is deleted, the seal holds all of it, encrypted.
 */
export function sealOf<K extends Kind>(
  key: string,
  kind: K,
  id: string,
  version: Version<K>,
): string {
  const { descent, ...content } = version;
  const header = toHeader(key, descent);
  const subject = `${kind}/${id}/${header}`;
  const { record } = content;
  if (record && !kindRow(kind).isShownInPart?.(record)) {
    return header + signature(key, subject, record);
  }
  const unsealed = record && { ...record, seal: undefined };
  return header + encrypt(key, subject, { ...content, record: unsealed });
}

type StoredEntry<K extends Kind> = Pick<Version<K>, 'record' | 'ownerId'> & { seal?: string };

/** The version that the database holds, which needs no proof. */
export function storedVersion<K extends Kind>(
  key: string,
  kind: K,
  id: string,
  { record, ownerId, stamp, seal = record?.seal }: StoredEntry<K> & { stamp: number },
): Version<K> {
  const { descent, header, proof } = readSeal(seal);
  const issuedAt = record ? Date.parse(record.updatedAt) : stamp;
  const hidden = proof.length > PROOF_LENGTH;
  const secret = hidden
    ? decrypt<Version>(key, `${kind}/${id}/${header}`, proof).secret
    : undefined;
  return { record, ownerId, issuedAt, descent, secret };
}

/** The version that a device brings back. Only a deletion says whose it was. */
export function openSeal<K extends Kind>(
  key: string,
  kind: K,
  id: string,
  sent: object | null,
  seal: string,
): Version<K> {
  const { descent, header, proof } = readSeal(seal);
  const subject = `${kind}/${id}/${header}`;
  const forged = new Refusal('invalid', 'This server did not issue that version of the record.');
  if (proof.length <= PROOF_LENGTH) {
    if (!sent || signature(key, subject, sent) !== proof) throw forged;
    const record = { ...sent, seal } as RecordOf[K];
    return { record, ownerId: '', issuedAt: Date.parse(record.updatedAt), descent };
  }
  try {
    const { record, ...rest } = decrypt<Version<K>>(key, subject, proof);
    return { ...rest, record: record && { ...record, seal }, descent };
  } catch {
    throw forged;
  }
}
