import { randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { addHours } from 'date-fns/addHours';

// The OWASP minimum for Argon2id, which is the library's default algorithm.
const ARGON2_OPTIONS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

// Omits 0, 1, i, l and o, which are easily confused on paper.
const TEMPORARY_PASSWORD_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
const TEMPORARY_PASSWORD_LIFETIME_HOURS = 7 * 24;

interface TemporaryPassword {
  password: string;
  passwordHash: string;
  expiresAt: Date;
}

/** Keyboards encode an accented letter in different ways, so passwords are compared in one normalization form. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'), ARGON2_OPTIONS);
}

/** Takes equally long without `passwordHash`, so that the response time does not reveal whether an account exists. */
export async function verifyPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash === undefined) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password.normalize('NFKC'));
}

export function generateRandomText(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

/** Three groups of four characters: 59 random bits. */
export async function generateTemporaryPassword(now: Date): Promise<TemporaryPassword> {
  const password = Array.from({ length: 3 }, () => generateRandomText(TEMPORARY_PASSWORD_ALPHABET, 4)).join('-');
  return {
    password,
    passwordHash: await hashPassword(password),
    expiresAt: addHours(now, TEMPORARY_PASSWORD_LIFETIME_HOURS),
  };
}
