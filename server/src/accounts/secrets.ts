import { API_LIMITS } from '@/contract/api';
import { hash, verify } from '@node-rs/argon2';
import fastq from 'fastq';
import { createHash, randomBytes, randomInt } from 'node:crypto';

/** The library's algorithm is argon2id unless told otherwise. Memory is in KiB. */
const ARGON2_COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/**
 * Hashing shares Node's four worker threads with compression. Given all four, a rush of sign-ins
 * would hold up every pull.
 */
const HASHES_AT_ONCE = 2;

const hashing = fastq.promise((job: () => Promise<unknown>) => job(), HASHES_AT_ONCE);
const inTurn = <T>(job: () => Promise<T>): Promise<T> => hashing.push(job) as Promise<T>;

/** Keyboards differ in how they compose the same Sinhala or Tamil letter. */
const normalized = (secret: string): string => secret.normalize('NFKC');

export const newToken = (): string => randomBytes(32).toString('base64url');

export function newResetCode(): string {
  const digits = API_LIMITS.resetCodeDigits;
  return String(randomInt(10 ** digits)).padStart(digits, '0');
}

/** A quick hash to look a value up by. It hides only what is too random to guess. */
export const fingerprint = (value: string): string =>
  createHash('sha256').update(value).digest('base64url');

/** A slow, salted hash for what people type: passwords and reset codes. */
export const hashSecret = (secret: string): Promise<string> =>
  inTurn(() => hash(normalized(secret), ARGON2_COST));

/** Takes as long without a stored hash, so that timing does not tell whether there was one. */
export async function matchesSecret(secret: string, stored: string | undefined): Promise<boolean> {
  if (stored !== undefined) return inTurn(() => verify(stored, normalized(secret)));
  await hashSecret(secret);
  return false;
}
