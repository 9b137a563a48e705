import { randomInt, randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// Both use the library's default algorithm, argon2id.
const FULL_COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };
const CHEAP_COST = { memoryCost: 8, timeCost: 1, parallelism: 1 };

/** No character that can be misread as another. */
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

/** Four groups of four, about 79 bits. */
export const generatePassword = (): string =>
  Array.from({ length: 4 }, () =>
    Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join(''),
  ).join('-');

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
    matches: (stored, password) => verify(stored ?? decoy, password.normalize('NFKC')),
  };
}
