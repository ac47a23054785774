import fc from 'fast-check';
import { hashCode, matchesHash } from '../../../src/core/lock/code-hash';
import {
  afterUnlock,
  afterWrongTry,
  blockSecondsLeft,
  eraseMinutesLeft,
  locksOnReturn,
  triesLeft,
  withCode,
} from '../../../src/core/lock/passcode';

const HOUR_S = 3600;
const DAY_S = 24 * HOUR_S;

const START = { wallMs: Date.UTC(2027, 0, 7), uptimeMs: 9_000_000 };
const FRESH = withCode(null, 'hash');

/** When the phone's clock has moved on so far, and the phone has been awake so long. */
const after = (wallS, awakeS = wallS) => ({
  wallMs: START.wallMs + wallS * 1000,
  uptimeMs: START.uptimeMs + awakeS * 1000,
});

const wrong = (times) => (times === 0 ? FRESH : afterWrongTry(wrong(times - 1), START));

describe('the hash', () => {
  test('matches its code alone, and differs with the salt', async () => {
    const hash = await hashCode('0042', Uint8Array.of(1));

    expect(await matchesHash('0042', hash)).toBe(true);
    expect(await matchesHash('0043', hash)).toBe(false);
    expect((await hashCode('0042', Uint8Array.of(2))).digest).not.toBe(hash.digest);
  });

  test('is checked at the cost that is stored with it', async () => {
    // OpenSSL's PBKDF2-HMAC-SHA256 of the same code, salt and cost.
    const digest = '2be60acf2c2b86526769fd6705d8444720f47f5727a0f42d430af8ed77069c70';

    expect(await matchesHash('0042', { salt: 'ff', iterations: 7, digest })).toBe(true);
  });
});

describe('the block', () => {
  test('comes with every fifth wrong try', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 50 }), (tries) => {
        expect(blockSecondsLeft(wrong(tries), START)).toBe(tries % 5 === 0 ? 60 : 0);
      }),
    );
  });

  test('lasts 60 s, however far the clock is set back or forward', () => {
    fc.assert(
      fc.property(fc.nat(120), fc.integer(), (passedS, setS) => {
        const now = after(passedS + setS, passedS);
        expect(blockSecondsLeft(wrong(5), now)).toBe(Math.max(0, 60 - passedS));
      }),
    );
  });

  test('goes on through a restart, whatever the clock then says', () => {
    expect(blockSecondsLeft(wrong(5), { ...after(DAY_S), uptimeMs: 20_000 })).toBe(40);
    expect(blockSecondsLeft(wrong(5), { wallMs: 0, uptimeMs: 60_000 })).toBe(0);
  });

  test('needs five more wrong tries after an unlock', () => {
    expect(triesLeft(afterUnlock(wrong(4)))).toBe(5);
  });
});

describe('a return from the background', () => {
  test.each([
    ['after 29 s', after(29), false],
    ['after 30 s', after(30), true],
    ['after the phone slept', after(30, 2), true],
    ['to an earlier time', after(-1, 2), true],
  ])('%s', (_, now, locks) => expect(locksOnReturn(START, now)).toBe(locks));

  test('locks after 30 s, whatever the clock is set to', () => {
    fc.assert(
      fc.property(fc.integer({ min: -60, max: 60 }), fc.integer({ min: 30 }), (wallS, awakeS) =>
        locksOnReturn(START, after(wallS, awakeS)),
      ),
    );
  });
});

describe('the wait before erasing', () => {
  const asked = { ...FRESH, eraseAskedAt: START };

  test.each([
    ['at first', START, 1440],
    ['a second short of a day', after(DAY_S - 1), 1],
    ['after a day spent mostly asleep', after(DAY_S, HOUR_S), 0],
    ['with the clock set back', after(-DAY_S, HOUR_S), 1380],
    ['with the clock set forward', after(2 * DAY_S, 60), 59],
  ])('%s', (_, now, minutes) => expect(eraseMinutesLeft(asked, now)).toBe(minutes));

  test('is cancelled by an unlock, or by a new code', () => {
    expect(eraseMinutesLeft(afterUnlock(asked), START)).toBeNull();
    expect(eraseMinutesLeft(withCode(asked, 'other'), START)).toBeNull();
  });
});
