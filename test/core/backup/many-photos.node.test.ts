// A phone hashes natively. The simulated one would take a minute over these photos on Hermes.
import { prepareBackup } from '../../../src/core/backup/store/incoming';
import { restore } from '../../../src/core/backup/store/restore';
import { listPhotoPaths } from '../../../src/core/memos/photo-store';
import { attachPhoto, backUp, launchedPhone, phoneWith, pickedFile } from './diaries';

test('a thousand photos are read one at a time, with progress', async () => {
  const PHOTO_BYTES = 100_000;
  const [phone, fresh] = [await phoneWith('first'), await launchedPhone()];
  const jpeg = new Uint8Array(PHOTO_BYTES).fill(1);
  for (let count = 1; count < 1000; count += 1) await attachPhoto(phone, `${count}.jpg`, jpeg);

  const reports = [jest.fn(), jest.fn(), jest.fn()];
  const file = pickedFile(await backUp(phone, reports[0]));
  const lengths = [];
  const read = (offset, length) => lengths.push(length) && file.read(offset, length);
  const incoming = await prepareBackup(fresh, { ...file, read }, reports[1]);
  await restore(fresh.diary, fresh, incoming, reports[2]);

  expect(await listPhotoPaths(fresh.diary)).toEqual(await listPhotoPaths(phone.diary));
  expect(await fresh.photoFiles.list()).toHaveLength(1000);
  expect(Math.max(...lengths)).toBe(PHOTO_BYTES);
  for (const report of reports) {
    expect(report.mock.calls.length).toBeGreaterThan(1000);
    expect(report).toHaveBeenLastCalledWith(1);
  }
});
