import fc from 'fast-check';
import sql from 'sql-template-tag';
import { deleteDay } from '../../../src/core/days/day-store';
import { MIGRATIONS } from '../../../src/core/db/migrate';
import { deleteFoodEntry, saveFoodEntry } from '../../../src/core/entries/food-entry-store';
import { spreadPortion } from '../../../src/core/foods/portion-store';
import { undoImport, writerFor } from '../../../src/core/import/store/ledger';
import { saveMemoNote } from '../../../src/core/memos/memo-store';
import { deleteCustomFood, saveCustomFood } from '../../../src/core/own-foods/store/custom-foods';
import { catchUpIndex } from '../../../src/core/past/store/catch-up';
import { meaningsOf } from '../../../src/core/past/terms';
import { addDays } from '../../../src/core/time/dates';
import { foodEntryOf, portionOf, TODAY } from '../../support/examples';
import { foundIn, WORDINGS } from '../../support/past';
import { onboardedDiary } from '../../support/sqlite';
import { backUp, launchedPhone, phoneWith, restoreBackup, undoRestore } from '../backup/diaries';

let diary;
beforeEach(async () => {
  diary = await onboardedDiary();
});

const log = (name, rest?) => saveFoodEntry(diary, foodEntryOf(100, { name, ...rest }));
const note = (text, daysAgo = 0, db = diary) =>
  saveMemoNote(db, { date: addDays(TODAY, -daysAgo), text, icons: [] });
const found = (text, rest?) => foundIn(diary, text, rest);

async function progressOf(wordings) {
  const shares = [];
  await catchUpIndex(diary, wordings, async (share) => void shares.push(share));
  return shares;
}

test('the index finds the memos that reading every one would', () => {
  const pieces = 'から 唐 カラ 揚げ あげ 揚 み 実 ー 𠮟 egg s ies y 1 % ! 、 " _ # 🍰'.split(' ');
  const anyText = (maxLength) =>
    fc.string({ unit: fc.constantFrom(...pieces, ' '), minLength: 1, maxLength });

  return fc.assert(
    fc.asyncProperty(
      fc.array(anyText(10), { minLength: 8, maxLength: 8 }),
      fc.array(anyText(3), { minLength: 8, maxLength: 8 }),
      async (texts, queries) => {
        for (const [daysAgo, text] of texts.entries()) await note(text, daysAgo);

        for (const query of queries) {
          const byReading = [...meaningsOf(query, [])].map(({ fold, phrases = [] }) =>
            texts.filter((text) =>
              phrases.some((phrase) => phrase.every(({ regex }) => fold(text).search(regex) >= 0)),
            ),
          );
          const expected = byReading.find((some) => some.length > 0) ?? [];
          expect(await found(query)).toEqual(expected.map((text) => text.trim()));
        }
      },
    ),
    { numRuns: 25 },
  );
});

test('it follows a memo that is rewritten or deleted, and names its icons in either language', async () => {
  await note('Rain');
  expect(await found('rain')).toEqual(['Rain']);

  await saveMemoNote(diary, { date: TODAY, text: 'Sun', icons: ['period'] });
  expect(await found('rain')).toEqual([]);
  expect(await found('sun period')).toEqual(['Sun #Period']);
  expect(await found('生理', { language: 'ja' })).toEqual(['Sun #生理']);

  await deleteDay(diary, TODAY);
  expect(await found('sun')).toEqual([]);
});

test('it follows an entry that is renamed, deleted, replaced and put back by Undo', async () => {
  const id = await log('Tea');
  expect(await found('tea')).toEqual(['Tea']);

  await log('Milk', { id });
  expect([await found('tea'), await found('milk')]).toEqual([[], ['Milk']]);

  const undo = await deleteFoodEntry(diary, id);
  await log('Cake');
  expect([await found('milk'), await found('cake')]).toEqual([[], ['Cake']]);

  await undo();
  expect(await found('milk')).toEqual(['Milk']);
});

test('it follows the reading of a food of one’s own', async () => {
  const own = { name: '祖母の一皿', reading: 'そぼの', portion: portionOf(100) };
  const id = await saveCustomFood(diary, own);
  await log(own.name, { foodId: `custom:${id}` });
  expect(await found('そぼの')).toEqual([own.name]);

  await saveCustomFood(diary, { ...own, id, reading: 'ばあば' });
  expect([await found('そぼの'), await found('ばあば')]).toEqual([[], [own.name]]);

  const undo = await deleteCustomFood(diary, id);
  expect(await found('ばあば')).toEqual([]);

  await undo();
  expect(await found('ばあば')).toEqual([own.name]);
});

test('it follows an import and its Undo', async () => {
  await note('Rain');
  await found('rain');

  await diary.transaction(async (tx) => {
    await tx.run(sql`INSERT INTO imports VALUES (1, 'diary.csv', ${TODAY}, 2)`);
    const write = writerFor(tx, 1);
    await write('memos', [{ date: TODAY, text: 'Sun', icons: [] }]);
    await write('foodEntries', [spreadPortion(foodEntryOf(1, { name: 'Sundae' }))]);
  });
  expect([await found('rain'), await found('sun')]).toEqual([[], ['Sun', 'Sundae']]);

  await undoImport(diary, 1);
  expect([await found('rain'), await found('sun')]).toEqual([['Rain'], []]);
});

test('it follows a restore and its Undo, and no backup carries it', async () => {
  const [phone, other] = [await phoneWith('old'), await phoneWith('new')];
  await note('Old hat', 0, phone.diary);
  await note('New hat', 1, other.diary);
  const both = async ({ diary: db }) => [await foundIn(db, 'old'), await foundIn(db, 'new')];
  const [before, restored] = [await both(phone), await both(other)];
  expect(restored).toEqual([[], ['new', 'New hat']]);

  const backup = await backUp(other);
  expect(backup.toString()).not.toContain('past');

  await restoreBackup(phone, backup);
  expect(await both(phone)).toEqual(restored);

  await undoRestore(phone);
  expect(await both(phone)).toEqual(before);
});

test.each(MIGRATIONS.map((_, index) => index + 1))(
  'a diary of format %i is searched whole',
  async (format) => {
    ({ diary } = await launchedPhone(format));

    expect(await found('ゴハン')).toEqual(['ごはん']);
    expect(await found('シチュー')).toEqual(['Stew']);
    expect(await found('歩いた')).toHaveLength(format === 1 ? 0 : 1);
    expect(await found('雨')).toEqual([]);
  },
);

test('foods that were indexed without the catalogue gain its words once it is there', async () => {
  await log('筑前煮', { foodId: 'list:stew' });

  expect(await found('がめに', { wordings: { ...WORDINGS, ofFoods: null } })).toEqual([]);
  expect(await found('がめに')).toEqual(['筑前煮']);
});

test('only what changed is indexed again, until another release does it all, step by step', async () => {
  for (let daysAgo = 0; daysAgo < 12; daysAgo++) await note('Rain.'.repeat(400), daysAgo);
  expect(await progressOf(WORDINGS)).toEqual([0.25, 0.5, 0.75]);

  await note('Sun');
  expect(await progressOf(WORDINGS)).toEqual([]);

  const later = { ...WORDINGS, edition: 'second' };
  await catchUpIndex(diary, later, () => Promise.reject(new Error('Killed'))).catch(() => null);
  expect(await progressOf(later)).toHaveLength(2);
  expect(await found('rain', { wordings: later })).toHaveLength(11);
});
