import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

/** Sized for about a third of a second on a phone, whose JavaScript engine has no JIT. */
const ITERATIONS = 2000;

export const SALT_BYTES = 16;

export const codeHashSchema = z.object({
  algorithm: z.literal('pbkdf2-sha256'),
  iterations: z.int().positive(),
  salt: z.hex(),
  digest: z.hex(),
});

export type CodeHash = z.infer<typeof codeHashSchema>;

const digestOf = async (code: string, salt: Uint8Array, iterations: number) =>
  bytesToHex(await pbkdf2Async(sha256, code, salt, { c: iterations, asyncTick: 50 }));

export const hashCode = async (code: string, salt: Uint8Array): Promise<CodeHash> => ({
  algorithm: 'pbkdf2-sha256',
  iterations: ITERATIONS,
  salt: bytesToHex(salt),
  digest: await digestOf(code, salt, ITERATIONS),
});

export const matchesHash = async (code: string, { salt, iterations, digest }: CodeHash) =>
  (await digestOf(code, hexToBytes(salt), iterations)) === digest;
