import { foodsById } from '../../../src/core/catalogue/store/foods';
import { openDiary } from '../../../src/core/db/open';
import { saveFoodEntry } from '../../../src/core/entries/food-entry-store';
import { readHabits } from '../../../src/core/entries/habit-store';
import { lastServing } from '../../../src/core/entries/habits';
import { findPortion, portionChoices, userFood } from '../../../src/core/foods/food';
import { servingAgain } from '../../../src/core/foods/serving';
import { foodOfCustom } from '../../../src/core/own-foods/custom-food';
import { readCustomFoods } from '../../../src/core/own-foods/store/custom-foods';
import { catalogueFood, catalogueOf } from '../../support/catalogue';
import { foodEntryOf, portionOf } from '../../support/examples';
import { diaryScript, onboardedDiary, sqliteFile } from '../../support/sqlite';

const [COFFEE, LATTE, TEA] = ['menu:coffee', 'menu:latte', 'menu:tea'];
const SIZES = [
  { ja: 'ショート', en: 'Short' },
  { ja: 'トール', en: 'Tall' },
  { ja: 'グランデ', en: 'Grande' },
];
const drink = (id, name, kcals) =>
  catalogueFood(id, name, {
    portions: SIZES.map((label, index) => ({ label, grams: null, kcal: kcals[index] })),
  });

const catalogue = catalogueOf([
  drink(COFFEE, 'コーヒー', [5, 5, 5]),
  drink(LATTE, 'ラテ', [130, 220, 290]),
  catalogueFood(TEA, '紅茶', {
    portions: [160, 250].map((kcal) => ({ label: SIZES[0], grams: null, kcal })),
  }),
]);
const foodIn = async (language, id) => (await foodsById(catalogue, [id], language))[0];

function diaryOfFormat2(script = '') {
  const file = sqliteFile();
  file.exec(diaryScript(2) + script);
  return openDiary(file.connect());
}

test('an entry of black coffee can be changed to its other sizes, in either language', async () => {
  const [, tall] = (await foodIn('ja', COFFEE)).portions;
  const choicesIn = async (language) =>
    portionChoices(await foodIn(language, COFFEE), tall).map(({ label }) => label);

  expect(await choicesIn('ja')).toEqual(['トール', 'ショート', 'グランデ']);
  expect(await choicesIn('en')).toEqual(['トール', 'Short', 'Grande']);
});

test('the size last used is found after a change of language', async () => {
  const diary = await onboardedDiary();
  const [, , portion] = (await foodIn('en', COFFEE)).portions;
  await saveFoodEntry(diary, foodEntryOf(0, { foodId: COFFEE, portion, quantity: 2 }));

  expect(lastServing(await foodIn('ja', COFFEE), await readHabits(diary))).toMatchObject({
    portion: { label: 'グランデ' },
    quantity: 2,
  });
});

test.each([
  [COFFEE, 'トール', 5, 'ja', 'トール'],
  [COFFEE, 'トール', 5, 'en', 'Tall'],
  [COFFEE, 'Tall', 5, 'en', 'Tall'],
  [LATTE, 'Tall', 220, 'ja', 'トール'],
])(
  '%s logged in format 2 as %s of %i kcal is offered in %s as %s',
  async (id, logged, kcal, language, label) => {
    const diary = await diaryOfFormat2(`
    INSERT INTO foodEntries (date, timeMin, foodId, name, portionLabel, kcal, unit, quantity)
    VALUES ('2027-01-07', 600, '${id}', 'Drink', '${logged}', ${kcal}, 'portion', 2)`);

    expect(lastServing(await foodIn(language, id), await readHabits(diary))).toMatchObject({
      portion: { label },
      quantity: 2,
    });
  },
);

test('a custom food of format 2 keeps its portion when label and figures are both edited', async () => {
  const diary = await diaryOfFormat2('UPDATE foodEntries SET quantity = 3');
  const [stew] = await readCustomFoods(diary);
  const portion = { ...stew.portion, label: '1 bowl', kcal: 260 };

  expect(lastServing(foodOfCustom({ ...stew, portion }), await readHabits(diary))).toEqual({
    portion,
    unit: 'portion',
    quantity: 3,
  });
});

test('the grams last used are kept when 100 g has given way to a spoonful', () => {
  const spoonful = portionOf(36, { id: '大さじ1', label: '大さじ1', grams: 18 });
  const earlier = portionOf(200, { id: '100 g', label: '100 g', grams: 100 });
  const miso = userFood('jan:4900000000016', 'みそ', spoonful);

  expect(servingAgain(miso, { portion: earlier, unit: 'gram', quantity: 12 })).toEqual({
    portion: spoonful,
    unit: 'gram',
    quantity: 12,
  });
});

test('a size that is gone is not taken for one of several with its figures', async () => {
  expect(findPortion(await foodIn('en', COFFEE), portionOf(5, { label: 'Venti' }))).toBeUndefined();
});

test('sizes that share a label are told apart, also by an entry of format 2', async () => {
  const tea = await foodIn('ja', TEA);
  const [plain, sweet] = tea.portions;

  expect(sweet.id).not.toBe(plain.id);
  expect(findPortion(tea, sweet)).toBe(sweet);
  expect(findPortion(tea, portionOf(250, { label: 'ショート' }))).toBe(sweet);
});
