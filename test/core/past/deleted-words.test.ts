import { Buffer } from 'buffer';
import sql from 'sql-template-tag';
import { deleteDay } from '../../../src/core/days/day-store';
import { saveFoodEntry } from '../../../src/core/entries/food-entry-store';
import { saveMemoNote } from '../../../src/core/memos/memo-store';
import { takeCopy } from '../../../src/core/safety/store/copies';
import { addDays } from '../../../src/core/time/dates';
import { foodEntryOf, TODAY } from '../../support/examples';
import { foundIn } from '../../support/past';
import { phoneWith } from '../backup/diaries';

/** The index stores only what a word does not share with the one before it. */
const SECRETS = ['uarrel', 'ealousy', 'abaglione'];

const countChanges = (diary) => diary.value(sql`SELECT total_changes()`);

const secretsIn = (phone, name) =>
  SECRETS.filter((secret) => Buffer.from(phone.file(name).bytes()).includes(secret));

test.each([
  ['before', async () => undefined],
  ['after', (diary) => foundIn(diary, 'calm')],
])('a copy taken %s the index catches up leaves no deleted word in any file', async (_, search) => {
  const phone = await phoneWith('rice');
  const { diary } = phone;
  const yesterday = addDays(TODAY, -1);
  await saveMemoNote(diary, { date: yesterday, text: 'Quarrel', icons: [] });
  await saveFoodEntry(diary, foodEntryOf(100, { date: yesterday, name: 'Zabaglione' }));
  await saveMemoNote(diary, { date: TODAY, text: 'Jealousy', icons: [] });
  await foundIn(diary, 'quarrel');
  expect(secretsIn(phone, await takeCopy(diary, phone, 'daily'))).toEqual(SECRETS);

  await deleteDay(diary, yesterday);
  await saveMemoNote(diary, { date: TODAY, text: 'Calm', icons: [] });
  await search(diary);

  expect(secretsIn(phone, await takeCopy(diary, phone, 'daily'))).toEqual([]);
  expect(secretsIn(phone, 'diary.db')).toEqual([]);
  expect([await foundIn(diary, 'calm'), await foundIn(diary, 'rice')]).toEqual([
    ['Calm'],
    ['rice'],
  ]);
});

test('a copy writes nothing to a diary from which nothing was deleted', async () => {
  const phone = await phoneWith('rice');
  await saveMemoNote(phone.diary, { date: TODAY, text: 'Calm', icons: [] });
  await foundIn(phone.diary, 'calm');
  const changes = await countChanges(phone.diary);

  await takeCopy(phone.diary, phone, 'daily');

  expect(await countChanges(phone.diary)).toBe(changes);
});
