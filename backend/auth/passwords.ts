import { createHmac, randomBytes, randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// Both use the library's default algorithm, argon2id.
const FULL_COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };
const CHEAP_COST = { memoryCost: 8, timeCost: 1, parallelism: 1 };

/** No character that can be misread as another. */
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

/** Four groups of four, about 79 bits, that nobody can tell without the secret. */
export function derivePassword(secret: string | Buffer, purpose: string): string {
  const bytes = createHmac('sha256', secret).update(purpose).digest();
  const letter = (index: number): string =>
    ALPHABET.charAt(bytes.readUInt16BE(2 * index) % ALPHABET.length);
  return [0, 4, 8, 12].map((at) => [at, at + 1, at + 2, at + 3].map(letter).join('')).join('-');
}

export const generatePassword = (): string => derivePassword(randomBytes(32), '');

export interface Passwords {
  hash(password: string): Promise<string>;
  /** Takes as long for an account that does not exist, so that the delay gives nothing away. */
  matches(stored: string | undefined, password: string): Promise<boolean>;
}

export async function openPasswords(cheap: boolean): Promise<Passwords> {
  const cost = cheap ? CHEAP_COST : FULL_COST;
  const decoy = await hash(randomUUID(), cost);
  // Keyboards differ in how they compose the same accented letter.
  return {
    hash: (password) => hash(password.normalize('NFKC'), cost),
    async matches(stored = decoy, password) {
      // A pasted password often brings a space along, and an older one may have been set with it.
      const typed = password.normalize('NFKC');
      for (const form of new Set([typed.trim(), typed]))
        if (await verify(stored, form)) return true;
      return false;
    },
  };
}
