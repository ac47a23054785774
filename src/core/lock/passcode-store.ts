import type { Clock } from '../../platform/clock/clock';
import type { Services } from '../../platform/services';
import { hashCode, matchesHash, SALT_BYTES } from './code-hash';
import type { Moment } from './moment';
import {
  afterUnlock,
  afterWrongTry,
  blockSecondsLeft,
  passcodeSchema,
  withCode,
  type Passcode,
} from './passcode';

// The lock's whole state is one keychain item, so no change to it can be left half made.

type Device = Pick<Services, 'secrets' | 'clock' | 'diaryFiles' | 'randomBytes'>;

export const readMoment = (clock: Clock): Moment => ({
  wallMs: clock.now().getTime(),
  uptimeMs: clock.uptimeMs(),
});

async function read({ secrets }: Device) {
  const item = await secrets.read('passcode');
  return item === null ? null : passcodeSchema.parse(JSON.parse(item));
}

async function write({ secrets }: Device, passcode: Passcode) {
  await secrets.write('passcode', JSON.stringify(passcode));
  return passcode;
}

export async function removePasscode({ secrets }: Device) {
  await secrets.remove('passcode');
  return null;
}

/** iOS keeps the keychain after an uninstall, so the passcode is removed if there is no diary at all. */
export async function loadPasscode(device: Device) {
  const isFirstLaunch = (await device.diaryFiles.list()).length === 0;
  return isFirstLaunch ? removePasscode(device) : read(device);
}

export async function saveCode(device: Device, code: string) {
  const earlier = await read(device);
  return write(device, withCode(earlier, await hashCode(code, device.randomBytes(SALT_BYTES))));
}

export async function changePasscode(device: Device, change: (passcode: Passcode) => Passcode) {
  const passcode = await read(device);
  return passcode && write(device, change(passcode));
}

/** A try is counted as wrong before it is checked, so that killing the app gives no free try. */
export async function tryCode(device: Device, code: string) {
  const passcode = await read(device);
  if (!passcode) return { isRight: true, passcode } as const;

  const now = readMoment(device.clock);
  if (blockSecondsLeft(passcode, now) > 0) return { isRight: false, passcode } as const;

  const counted = await write(device, afterWrongTry(passcode, now));
  const isRight = await matchesHash(code, passcode.hash);

  return { isRight, passcode: isRight ? await write(device, afterUnlock(counted)) : counted };
}
