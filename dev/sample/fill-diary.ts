import { searchFoods } from '../../src/db/catalogue/foods';
import { openCatalogue } from '../../src/db/catalogue/open';
import type { Database } from '../../src/db/database';
import { readColorGroups, saveColorGroup } from '../../src/db/diary/color-groups';
import { openDiary } from '../../src/db/diary/open';
import { readPeriods } from '../../src/db/diary/periods';
import { saveProfileAndGoal } from '../../src/db/diary/profile';
import { listActivities } from '../../src/domain/activity';
import { addDays, dateKeyOf, type DateKey } from '../../src/domain/dates';
import { planGoal } from '../../src/domain/goal-plan';
import { resolveLanguage, type Language } from '../../src/domain/language';
import type { Profile } from '../../src/domain/profile';
import { MINUTES_PER_DAY, timeMinOf } from '../../src/domain/time-of-day';
import type { Services } from '../../src/services';
import { writeSampleDay } from './days';
import { GROUPS, MENUS } from './menus';

const PROFILE: Profile = {
  sex: 'female',
  birthDate: '1996-04-01',
  heightCm: 160,
  weightKg: 60,
  activity: 'light',
};

async function onboard(diary: Database, today: DateKey) {
  const { goal } = planGoal(
    PROFILE,
    { targetWeightKg: 55, targetDate: addDays(today, 100) },
    null,
    today,
  );
  if (goal) await saveProfileAndGoal(diary, PROFILE, goal);
}

async function findDishes({ catalogueFile }: Services, language: Language) {
  const catalogue = await openCatalogue(catalogueFile);
  const dishes = new Set(
    Object.values(MENUS)
      .flat()
      .flatMap((menu) => menu.dishes),
  );

  const found = await Promise.all(
    [...dishes].map(async (dish) => {
      const [food] = await searchFoods(catalogue, dish, { language, customFoods: [] });
      return [dish, food] as const;
    }),
  );
  await catalogue.close();
  return new Map(found);
}

async function fill(diary: Database, services: Services, days: number) {
  const now = services.clock.now();
  const today = dateKeyOf(now);
  const language = resolveLanguage('device', services.deviceLanguages());
  const foods = await findDishes(services, language);
  const [walk] = listActivities({ custom: [], hiddenIds: [] }, language);

  await onboard(diary, today);
  await diary.transaction(async (tx) => {
    const groupIds = new Map<string, number>();
    for (const [key, { name, color }] of Object.entries(GROUPS)) {
      groupIds.set(key, await saveColorGroup(tx, { name: name[language], color }));
    }

    const pantry = { foods, groupIds, walk, periods: await readPeriods(tx) };
    for (let daysAgo = days - 1; daysAgo >= 0; daysAgo -= 1) {
      const untilMin = daysAgo === 0 ? timeMinOf(now) : MINUTES_PER_DAY;
      await writeSampleDay(tx, pantry, addDays(today, -daysAgo), daysAgo, untilMin);
    }
  });
}

/** Fills the diary with made-up days that end today, unless that was done before. */
export async function fillSampleDiary(services: Services, days: number) {
  const diary = await openDiary(await services.openDiary());

  // The groups are written in one transaction with the days, so they show that it finished.
  if ((await readColorGroups(diary)).length === 0) await fill(diary, services, days);
  await diary.close();
}
