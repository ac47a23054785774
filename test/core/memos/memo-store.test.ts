import sql from 'sql-template-tag';
import { deleteDay, readDay } from '../../../src/core/days/day-store';
import { deleteMemo, saveMemoNote } from '../../../src/core/memos/memo-store';
import { addPhoto, listPhotoPaths, removePhoto } from '../../../src/core/memos/photo-store';
import { TODAY } from '../../support/examples';
import { photoFolder } from '../../support/photo-folder';
import { onboardedDiary } from '../../support/sqlite';

const NOTE = { date: TODAY, text: 'A good day', icons: ['star', 'happy'] };

let diary;
let files;

beforeEach(async () => {
  diary = await onboardedDiary();
  files = photoFolder();
});

const add = (path, date = TODAY) =>
  addPhoto(diary, files, { date, path, width: 4, height: 3, jpeg: Uint8Array.of(1) });
const memo = async () => (await readDay(diary, TODAY)).memo;

test('a memo keeps its icons and photos in the order in which they were added', async () => {
  await add('b.jpg');
  await add('a.jpg');
  await saveMemoNote(diary, NOTE);

  expect(await memo()).toMatchObject({ ...NOTE, photos: [{ path: 'b.jpg' }, { path: 'a.jpg' }] });
});

test('a memo lasts until its text, icons and photos are all gone', async () => {
  await saveMemoNote(diary, NOTE);
  await add('a.jpg');
  await saveMemoNote(diary, { date: TODAY, text: ' \n', icons: [] });
  expect(await memo()).toMatchObject({ text: '', photos: [{ path: 'a.jpg' }] });

  await removePhoto(diary, 'a.jpg');
  expect(await memo()).toBeNull();
});

test.each([
  ['memo', deleteMemo],
  ['day', deleteDay],
])('deleting a %s removes its photos and no others', async (_, remove) => {
  await saveMemoNote(diary, NOTE);
  await add('today.jpg');
  await add('earlier.jpg', '2027-01-01');

  await remove(diary, TODAY);

  expect(await memo()).toBeNull();
  expect(await listPhotoPaths(diary)).toEqual(['earlier.jpg']);
});

test('a photo whose row cannot be saved leaves no file', async () => {
  await expect(add('a.jpg', 'not a date')).rejects.toThrow('CHECK');

  expect(await files.list()).toEqual([]);
});

test('a file that could not be removed goes with the next change', async () => {
  jest.spyOn(files, 'remove').mockRejectedValueOnce(new Error('Busy'));
  await expect(add('a.jpg', 'not a date')).rejects.toThrow('CHECK');
  expect(await files.list()).toEqual(['a.jpg']);

  await add('b.jpg');
  expect(await files.list()).toEqual(['b.jpg']);
});

test('a path cannot lead out of the photo folder', async () => {
  await expect(add('../a.jpg')).rejects.toThrow('CHECK');
});

test('an icon that the app does not know is left out', async () => {
  await diary.run(sql`INSERT INTO memos VALUES (${TODAY}, '', '["comet", "star"]')`);

  expect((await memo()).icons).toEqual(['star']);
});
