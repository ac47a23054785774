import { z } from 'zod';
import { codeHashSchema, type CodeHash } from './code-hash';
import { awakeMs, elapsedMs, momentSchema, type Moment } from './moment';

export const CODE_LENGTH = 4;

const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;
const HOUR_MS = 60 * MINUTE_MS;

const TRIES_BEFORE_BLOCK = 5;
const BLOCK_MS = 60 * SECOND_MS;
const LOCK_AFTER_MS = 30 * SECOND_MS;
const ERASE_WAIT_MS = 24 * HOUR_MS;
/** This much of the wait must be uptime, since a clock set forward looks just like a sleeping phone. */
const ERASE_WAIT_AWAKE_MS = HOUR_MS;

export const passcodeSchema = z.object({
  hash: codeHashSchema,
  allowsBiometrics: z.boolean(),
  /** Since the last unlock or block. */
  wrongTries: z.int(),
  blockedAt: momentSchema.nullable(),
  eraseAskedAt: momentSchema.nullable(),
});

export type Passcode = z.infer<typeof passcodeSchema>;

const CLEAN_SLATE = { wrongTries: 0, blockedAt: null, eraseAskedAt: null };

export const withCode = (earlier: Passcode | null, hash: CodeHash): Passcode => ({
  hash,
  allowsBiometrics: earlier?.allowsBiometrics ?? false,
  ...CLEAN_SLATE,
});

export const afterUnlock = (passcode: Passcode): Passcode => ({ ...passcode, ...CLEAN_SLATE });

export const triesLeft = ({ wrongTries }: Passcode) => TRIES_BEFORE_BLOCK - wrongTries;

export const afterWrongTry = (passcode: Passcode, now: Moment): Passcode =>
  triesLeft(passcode) > 1
    ? { ...passcode, wrongTries: passcode.wrongTries + 1, blockedAt: null }
    : { ...passcode, wrongTries: 0, blockedAt: now };

/** By uptime alone, which nobody can set. The block therefore stands still while the phone sleeps. */
export function blockSecondsLeft({ blockedAt }: Passcode, now: Moment): number {
  if (!blockedAt) return 0;

  return Math.ceil(Math.max(0, BLOCK_MS - awakeMs(blockedAt, now)) / SECOND_MS);
}

/** `null` unless erasing has been asked for. */
export function eraseMinutesLeft({ eraseAskedAt }: Passcode, now: Moment): number | null {
  if (!eraseAskedAt) return null;

  const leftMs = Math.max(
    0,
    ERASE_WAIT_MS - elapsedMs(eraseAskedAt, now),
    ERASE_WAIT_AWAKE_MS - awakeMs(eraseAskedAt, now),
  );
  return Math.ceil(leftMs / MINUTE_MS);
}

/** Also locks if the clock was set back, since the time away is then unknown. */
export const locksOnReturn = (leftAt: Moment, now: Moment) =>
  now.wallMs < leftAt.wallMs || elapsedMs(leftAt, now) >= LOCK_AFTER_MS;
