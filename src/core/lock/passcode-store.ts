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

// All that the lock knows is one keychain item, so each change to it is made whole or not at all.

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

/** iOS keeps the item after an uninstall, so it goes if there is no diary, not even a damaged one. */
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

/** The try is stored as wrong before it is judged, so that killing the app gains no free one. */
export async function tryCode(device: Device, code: string) {
  const passcode = await read(device);
  if (!passcode) return { isRight: true, passcode } as const;

  const now = readMoment(device.clock);
  if (blockSecondsLeft(passcode, now) > 0) return { isRight: false, passcode } as const;

  const counted = await write(device, afterWrongTry(passcode, now));
  const isRight = await matchesHash(code, passcode.hash);

  return { isRight, passcode: isRight ? await write(device, afterUnlock(counted)) : counted };
}
