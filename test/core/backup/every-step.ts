import { failureKindOf } from '../../../src/core/failures/failure';
import { backUp, phoneWith, restoreBackup, stateOf } from './diaries';

export const oldPhone = () => phoneWith('old');
export const newBackup = async () => backUp(await phoneWith('new'));

export async function restoredPhone() {
  const phone = await oldPhone();
  await restoreBackup(phone, await newBackup());
  return phone;
}

/** SQLite stamps an entry with the real time, which differs between two phones that did the same. */
export const comparable = async (phone) =>
  JSON.stringify(await stateOf(phone), (key, value) => (key === 'createdAt' ? null : value));

/** Runs the task on a new phone for each of its steps, with the fault at that step. */
export async function atEveryStep(fault, setUp, task, verify) {
  for (let step = 0; ; step += 1) {
    const phone = await setUp();
    const { error, isStruck } = await phone.strike(fault, step, () => task(phone));
    if (!isStruck) return expect(step).toBeGreaterThan(0);

    if (error && fault === 'full disk') expect(failureKindOf(error)).toBe('storageFull');
    await verify(phone, error);
    await phone.discard();
  }
}

/** At whichever step it comes, the fault leaves the old diary if it is reported, and else the new. */
export async function expectOldOrNew(fault, setUp, task) {
  const { twin } = await setUp();
  const unharmed = await twin();
  const before = await comparable(unharmed);
  await task(unharmed);
  const after = await comparable(unharmed);
  expect(after).not.toBe(before);

  await atEveryStep(fault, twin, task, async (phone, error) => {
    if (fault === 'kill') await phone.launch();
    if (error) {
      expect(await comparable(phone)).toBe(before);
      await task(phone);
    }
    await phone.launch();
    expect(await comparable(phone)).toBe(after);
  });
}
