import {
  ACTIVITY_CATEGORIES,
  BUILT_IN_ACTIVITIES,
} from '../../../src/core/exercise/built-in-activities';
import { LANGUAGES } from '../../../src/core/text/language';

const KANJI = /\p{Script=Han}/u;
const JAPANESE = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u;
const HIRAGANA_WORD = /^[\p{Script=Hiragana}ー]+$/u;

const codesWhere = (matches: (activity) => boolean) =>
  BUILT_IN_ACTIVITIES.filter(matches).map(({ code }) => code);

const repeated = (values: readonly string[]) =>
  values.filter((value, index) => values.indexOf(value) !== index);

describe('the built-in activities', () => {
  it('number at least 100', () => {
    expect(BUILT_IN_ACTIVITIES.length).toBeGreaterThanOrEqual(100);
  });

  it('start with an ordinary walk', () => {
    expect(BUILT_IN_ACTIVITIES[0]?.name).toEqual({ ja: 'ウォーキング', en: 'Walking' });
  });

  it('are grouped by category, with none empty', () => {
    const groups = BUILT_IN_ACTIVITIES.map(({ category }) => category).filter(
      (category, index, all) => category !== all[index - 1],
    );
    expect(groups).toEqual(ACTIVITY_CATEGORIES);
  });

  it('each have their own five-digit code', () => {
    expect(codesWhere(({ code }) => !/^\d{5}$/.test(code))).toEqual([]);
    expect(repeated(BUILT_IN_ACTIVITIES.map(({ code }) => code))).toEqual([]);
  });

  it("have METs above rest and up to the Compendium's highest", () => {
    expect(codesWhere(({ met }) => !(met > 1 && met <= 23))).toEqual([]);
  });

  it('are named in Japanese and in English', () => {
    expect(codesWhere(({ name }) => !JAPANESE.test(name.ja))).toEqual([]);
    expect(codesWhere(({ name }) => !/^[A-Z]/.test(name.en) || JAPANESE.test(name.en))).toEqual([]);
  });

  it.each(LANGUAGES)('each have their own name in %s', (language) => {
    expect(repeated(BUILT_IN_ACTIVITIES.map(({ name }) => name[language]))).toEqual([]);
  });

  it('have a kana keyword when the name has kanji', () => {
    const lacksReading = ({ name, keywords }) =>
      KANJI.test(name.ja) && !keywords.some((keyword) => HIRAGANA_WORD.test(keyword));
    expect(codesWhere(lacksReading)).toEqual([]);
  });

  it('have no empty or repeated keyword', () => {
    expect(codesWhere(({ keywords }) => keywords.includes(''))).toEqual([]);
    expect(codesWhere(({ keywords }) => repeated(keywords).length > 0)).toEqual([]);
  });

  it.each([
    ['さんぽ', '17160'],
    ['きんとれ', '02054'],
    ['チャリ', '01010'],
    ['bike', '01010'],
    ['ラジオ体操', '02030'],
  ])('list the everyday word %s under %s', (word, code) => {
    expect(codesWhere(({ keywords }) => keywords.includes(word))).toContain(code);
  });

  it.each([
    ['Walking', '17190', 3.8],
    ['Walking to work or school', '17270', 4.0],
    ['Jogging', '12020', 7.5],
    ['Easy cycling', '01010', 4.0],
    ['Yoga', '02175', 2.3],
    ['Judo', '15433', 11.3],
    ['Cooking', '05050', 2.0],
  ])("give %s the Compendium's code %s and MET %d", (english, code, met) => {
    expect(BUILT_IN_ACTIVITIES.find(({ name }) => name.en === english)).toMatchObject({
      code,
      met,
    });
  });
});
