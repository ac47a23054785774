import sql from 'sql-template-tag';
import { mendDiary } from '../../../src/core/backup/store/mend';
import { failureKindOf } from '../../../src/core/failures/failure';
import { saveMemoNote } from '../../../src/core/memos/memo-store';
import { readIsPremium } from '../../../src/core/purchases/store/purchases';
import { renewDailyCopy } from '../../../src/core/safety/store/daily-copy';
import { TODAY } from '../../support/examples';
import { foundIn } from '../../support/past';
import { diaryScript } from '../../support/sqlite';
import { damage, grantPremium, launchedPhone, phoneWith, stateOf } from './diaries';
import { simulatedPhone } from './simulated-phone';

const breakPageOf = (name) => async (phone) => {
  const { start, end } = await phone.diary.first(sql`
    SELECT (rootpage - 1) * page_size AS start, rootpage * page_size AS end
    FROM sqlite_schema, pragma_page_size WHERE name = ${name}`);
  damage(phone, 'diary.db', start, end);
};

const garble = (statement) => (phone) => phone.diary.run(statement);

/** The app has come upon the damage, and closed the diary. */
async function harmedPhone(harm) {
  const phone = await phoneWith('rice');
  await saveMemoNote(phone.diary, { date: TODAY, text: 'Rice again', icons: [] });
  await grantPremium(phone, 'order-1');
  await foundIn(phone.diary, 'rice');
  const sound = await stateOf(phone);

  await harm(phone);
  const diary = await phone.launch();
  const use = foundIn(diary, 'rice').then(() => renewDailyCopy(diary, phone));
  expect(await use.catch(failureKindOf)).toBe('damaged');
  await diary.close();

  return { phone, sound };
}

test.each([
  ['a page of the memos’ words', breakPageOf('pastMemoTokens_data')],
  ['a page of its settings', breakPageOf('pastFoodTokens_config')],
  ['a page of its foods', breakPageOf('pastFoods')],
  [
    'the bytes of its words',
    garble(sql`UPDATE pastMemoTokens_data SET block = x'0707070707070707'`),
  ],
  ['its version', garble(sql`DELETE FROM pastFoodTokens_config`)],
])('damage to the index alone, in %s, costs no record', async (_, harm) => {
  const { phone, sound } = await harmedPhone(harm);

  expect(await mendDiary(phone)).toBe(true);

  const diary = await phone.launch();
  expect(await stateOf(phone)).toEqual(sound);
  expect(await readIsPremium(diary)).toBe(true);
  expect(await foundIn(diary, 'rice')).toEqual(['Rice again', 'rice']);
});

test('damage to the index that an update comes upon costs no record', async () => {
  const phone = simulatedPhone();
  phone.file('diary.db').exec(`${diaryScript(4)}; DELETE FROM pastFoodTokens_config`);
  expect(await phone.launch()).toBeNull();

  expect(await mendDiary(phone)).toBe(true);

  await phone.launch();
  expect(await stateOf(phone)).toEqual(await stateOf(await launchedPhone(4)));
});

test('mending removes no photo', async () => {
  const { phone } = await harmedPhone(breakPageOf('pastFoods'));
  await phone.photoFiles.write('unlisted.jpg', new Uint8Array([1]));

  await mendDiary(phone);

  expect(await phone.photoFiles.list()).toContain('unlisted.jpg');
});

test.each(['memos', 'foodEntriesByName', 'purchases'])(
  'a diary with damage in %s is left as it is',
  async (name) => {
    const { phone } = await harmedPhone(breakPageOf(name));

    expect(await mendDiary(phone)).toBe(false);
    expect(await phone.diaryFiles.list()).toEqual(['diary.db']);
  },
);
