import { remarkOnDay } from '../../../src/core/advice/day-remark';
import { TONES } from '../../../src/core/advice/remark';
import { reviewWeek } from '../../../src/core/advice/week-review';
import { addDays } from '../../../src/core/time/dates';
import { remarkText } from '../../../src/i18n/remark-text';
import { translations } from '../../../src/i18n/translations';
import { TODAY } from '../../support/examples';
import { eaterOf } from '../../support/nutrition';
import { dayClaims, isWhole, weekClaims } from './claims';
import { BEER, logOf, RAMEN, RICE, seededDiaries } from './diaries';

const fortnightOf = (foods) =>
  Array.from({ length: 14 }, (_, index) => logOf(addDays(TODAY, index - 14), foods));

const english = (remark) => remarkText(remark, translations.en).replace(/\u00a0/g, ' ');

describe('over 200 seeded diaries', () => {
  const diaries = seededDiaries(200).map(({ logs, goal }) => {
    const eater = { ...eaterOf(), goals: [goal] };
    const weeks = [0, 3, 7].map((first) => logs.slice(first, first + 7));
    return { logs, goal, eater, weeks };
  });

  const figuresIn = (text) => text.replace('1日平均', '').match(/\d+(,\d{3})*(\.\d+)?/g) ?? [];

  /** A figure may be off by the rounding of its last digit. */
  function shows(figure, claimed) {
    const { about = claimed, within = figure.includes('.') ? 0.05 : 0.5 } = claimed;
    return Math.abs(Number(figure.replace(/,/g, '')) - about) <= within + 1e-9;
  }

  const sentences = () =>
    diaries.flatMap(({ logs, goal, eater, weeks }) => [
      ...logs.map((log) => {
        const remark = remarkOnDay(log, eater, TODAY);
        return { remark, claims: dayClaims(log, goal, remark.nutrients?.[0].key, remark.food) };
      }),
      ...weeks.flatMap((week) => {
        const review = reviewWeek(week, eater, TODAY);
        return (review ? [review.wentWell, review.toTry] : []).map((remark) => ({
          remark,
          claims: weekClaims(week, goal, remark.nutrients?.[0].key),
        }));
      }),
    ]);

  test('every sentence is true of its data in both languages, and each kind is said', () => {
    const said = sentences();
    const untrue = said.flatMap(({ remark, claims }) => {
      const claimed = claims[remark.kind]();
      const holds = (figures) =>
        figures.length === claimed.length && figures.every((each, at) => shows(each, claimed[at]));

      return Object.values(translations)
        .map((t) => remarkText(remark, t))
        .filter((text) => !claimed || !holds(figuresIn(text)));
    });

    expect(untrue).toEqual([]);
    expect([...new Set(said.map(({ remark }) => remark.kind))].sort()).toEqual(
      Object.keys(TONES).sort(),
    );
  });

  test('a day without alcohol is a whole day on which every food is known to have none', () => {
    const isDry = (log) => isWhole(log) && log.foods.every(({ portion }) => portion.alcoholG === 0);

    for (const { eater, weeks } of diaries) {
      const drinking = reviewWeek(weeks[0], eater, TODAY)?.drinking ?? [];

      expect(drinking.filter(({ alcohol }) => alcohol === 'none').map(({ date }) => date)).toEqual(
        weeks[0].filter(isDry).map(({ date }) => date),
      );
    }
  });
});

describe('a fortnight of 16.9 g of salt and three drinks a day, all within the kcal target,', () => {
  const logs = fortnightOf([RAMEN, RAMEN, BEER, BEER, BEER]);
  const daily = (eater) => logs.map((log) => english(remarkOnDay(log, eater, TODAY)));

  test('is noticed on every day, in words that vary', () => {
    const said = daily(eaterOf());

    expect(said.filter((text) => !/16\.9 g|39 g/.test(text))).toEqual([]);
    expect(said.filter((text, index) => text === said[index - 1])).toEqual([]);
    expect(new Set(said).size).toBeGreaterThan(4);
  });

  test('is the week’s one thing to try, beside something that went well', () => {
    const { wentWell, toTry, drinking } = reviewWeek(logs.slice(7), eaterOf(), TODAY);

    expect(wentWell).toMatchObject({ kind: 'onTargetDays', count: 7 });
    expect(english(toTry)).toMatch(/^Salt averaged 16\.9 g a day and alcohol 39 g/);
    expect(drinking.map(({ alcohol }) => alcohol)).toEqual(Array(7).fill('some'));
  });

  test.each([
    ['someone who shows no nutrients', eaterOf({}, { shown: [] })],
    ['a child, who has no targets', eaterOf({ birthDate: '2012-04-01' })],
  ])('is not spoken of to %s', (_, eater) => {
    expect(daily(eater).join()).not.toMatch(/salt|alcohol/i);
    expect(reviewWeek(logs.slice(7), eater, TODAY)).toMatchObject({
      toTry: { kind: 'carryOn' },
      drinking: null,
    });
  });
});

test('eating very little is met with care, and never with praise', () => {
  const logs = fortnightOf([RICE, RICE, RICE]);
  const { wentWell, toTry } = reviewWeek(logs.slice(7), eaterOf(), TODAY);

  expect(logs.map((log) => remarkOnDay(log, eaterOf(), TODAY).kind)).toEqual(
    Array(14).fill('light'),
  );
  expect([wentWell.kind, toTry.kind]).toEqual(['loggedDays', 'lightDays']);
});

test('an amount that some foods lack is given as the least that it can be', () => {
  const unknown = { ...RICE, portion: { label: 'plate', kcal: 400 } };
  const log = logOf(TODAY, [RAMEN, RAMEN, unknown]);

  expect(english(remarkOnDay(log, eaterOf(), TODAY))).toContain('at least 16.9 g');
});
