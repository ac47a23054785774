import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays, format, subHours } from 'date-fns';
import fc from 'fast-check';
import { notificationCentre } from '../support/modules/notifications';
import { device } from '../support/modules/op-sqlite';
import { findText, install, launch, setAppState } from './phone';

const PERIODS = ['Other', 'Breakfast', 'Lunch', 'Snack', 'Dinner'];
const DAY = /[A-Z]\w\w, [A-Z]\w\w \d+/;
const PATIENCE = { timeout: 5000 };

const dayName = (date) => format(date, 'EEE, MMM d');
const labelled = async (label) => (await screen.findAllByLabelText(label, {}, PATIENCE)).at(-1);
const labelOf = async (label) => (await labelled(label)).props.accessibilityLabel;
const textOf = async (text) => [(await findText(text)).props.children].flat().join('');
const dayOnShow = async () => DAY.exec(await labelOf(new RegExp(`^${DAY.source}`)))[0];
const placeIn = (text) => `${DAY.exec(text)[0]} ${PERIODS.find((name) => text.includes(name))}`;

async function press(label) {
  const control = await labelled(label);
  await act(async () => fireEvent.press(control));
}

async function type(label, text) {
  const field = await labelled(label);
  await act(async () => fireEvent.changeText(field, text));
}

async function openTab(name) {
  const tab = (await screen.findAllByText(name, {}, PATIENCE)).at(-1);
  await act(async () => fireEvent.press(tab, { preventDefault: () => undefined }));
}

const rowsOf = (table) =>
  device.file('diary.db').connect().execute(`SELECT * FROM ${table} ORDER BY id`, []);
const dayOf = ({ date }) => dayName(`${date}T12:00`);
const placeOf = (row) => `${dayOf(row)} ${PERIODS[row.periodId ?? 0]}`;
const weighIns = async () =>
  (await rowsOf('bodyEntries')).map((row) => ({ day: dayOf(row), weightKg: row.weightKg }));

/** Knows only what the screens have said, and what time it is. Each visit starts and ends on a day. */
class User {
  dayEndHour = 0;
  timesWeighed = 0;
  foods = [];
  exercises = [];

  today = () => dayName(subHours(Date.now(), this.dayEndHour));

  async beAway(minutes) {
    if (minutes === 0) return;

    await setAppState('background');
    jest.setSystemTime(Date.now() + minutes * 60_000);
    await setAppState('active');
  }

  async logFood({ from, choice, awayMin, isInSheet, edit }) {
    const opened = await dayOnShow();
    const wasToday = opened === this.today();
    const kcal = 101 + this.foods.length;

    if (from === 'alert') {
      const data = { periodId: 2, date: format(addDays(Date.now(), -1), 'y-MM-dd') };
      await act(async () => notificationCentre.tap({ content: { data } }));
    } else await press(from);

    if (choice) for (const label of [/^Period,/, ...choice]) await press(label);
    await type(/^Search/, isInSheet ? 'natto' : `${kcal}`);
    if (isInSheet) await press(/^Natto, 1 /);
    await this.beAway(awayMin);

    const named = placeIn(await (isInSheet ? textOf(DAY) : labelOf(/^Period,/)));
    if (from === 'Add food' && !choice)
      expect(named).toContain(`${wasToday ? this.today() : opened} `);

    await press(isInSheet ? 'Save' : new RegExp(`^Add ${kcal} kcal`));
    this.foods.push(named);
    await this.expectToBeOn(named);
    if (edit && !isInSheet) await this.editLast(kcal, edit);
  }

  async editLast(kcal, { period, awayMin }) {
    await press(new RegExp(`^Calories only.*${kcal} kcal`));
    await press(period);
    await this.beAway(awayMin);
    await press('Save');
    this.foods.push(placeIn(`${DAY.exec(this.foods.pop())} ${period}`));
  }

  /** Opens a form, leaves it for a while and saves it. Gives the day that it named. */
  async saveLater(awayMin, open) {
    const opened = await dayOnShow();
    const wasToday = opened === this.today();
    await open();
    await this.beAway(awayMin);

    const [named] = DAY.exec(await textOf(DAY));
    expect(named).toBe(wasToday ? this.today() : opened);

    await press('Save');
    await this.expectToBeOn(named);
    return named;
  }

  async logExercise({ awayMin }) {
    const open = () => press('Add exercise').then(() => press(/^Walking to work or school/));
    this.exercises.push(await this.saveLater(awayMin, open));
  }

  async weighIn({ awayMin }) {
    if (screen.queryAllByLabelText('Log weight').length === 0) return;

    const before = await weighIns();
    const weightKg = (600 + (this.timesWeighed += 1)) / 10;
    const day = await this.saveLater(awayMin, () =>
      press('Log weight').then(() => type('Weight', `${weightKg}`)),
    );

    const untouched = before.filter((weighIn) => weighIn.day !== day);
    expect(await weighIns()).toEqual(expect.arrayContaining([...untouched, { day, weightKg }]));
  }

  async giveUp({ from, awayMin }) {
    await press(from);
    await this.beAway(awayMin);
    await press('Back');
  }

  turnDay = ({ arrow }) => press(arrow);

  async endDayAt({ hour }) {
    await openTab('Settings');
    await press(/^My day ends at,/);
    await press(hour === 0 ? 'Midnight' : `0${hour}:00`);
    await openTab('Log');
    this.dayEndHour = hour;
  }

  async restart({ awayMin }) {
    screen.unmount();
    jest.setSystemTime(Date.now() + awayMin * 60_000);
    launch();
    await openTab('Log');
  }

  async expectToBeOn(named) {
    await labelled('Write a memo');
    expect(await dayOnShow()).toBe(DAY.exec(named)[0]);
  }
}

const awayMin = fc.oneof(
  fc.constant(0),
  fc.integer({ min: -6, max: 30 }).map((steps) => steps * 47),
);
const from = fc.constantFrom('Add food', 'Add food', 'Add to Breakfast', 'Add to Dinner');
const period = fc.constantFrom(...PERIODS);
const maybe = (arbitrary) => fc.option(arbitrary, { freq: 2 });
const visit = (name, weight, fields) => ({
  weight,
  arbitrary: fc.record({ name: fc.constant(name), ...fields }),
});

const anyVisit = fc.oneof(
  visit('logFood', 6, {
    from: fc.oneof({ weight: 4, arbitrary: from }, fc.constant('alert')),
    choice: maybe(
      fc.oneof(
        fc.tuple(period),
        fc.tuple(fc.constantFrom('Yesterday', 'Today'), fc.constant('Done')),
      ),
    ),
    awayMin,
    isInSheet: fc.boolean(),
    edit: maybe(fc.record({ period, awayMin })),
  }),
  visit('logExercise', 2, { awayMin }),
  visit('weighIn', 2, { awayMin }),
  visit('giveUp', 1, { from, awayMin }),
  visit('turnDay', 2, { arrow: fc.constantFrom('Previous day', 'Next day') }),
  visit('endDayAt', 2, { hour: fc.constantFrom(0, 3, 5) }),
  visit('restart', 1, { awayMin }),
);

test('in any order of logging, editing, leaving and moving the clock, every entry is where the screen said', () =>
  fc.assert(
    fc.asyncProperty(fc.array(anyVisit, { minLength: 15, maxLength: 15 }), async (visits) => {
      const user = new User();
      jest.setSystemTime(new Date('2027-01-07T22:40+09:00'));
      device.reset();
      install(
        2,
        'DELETE FROM foodEntries',
        'DELETE FROM exerciseEntries',
        'DELETE FROM periods WHERE id > 4',
      );
      launch();
      await openTab('Log');

      for (const { name, ...details } of visits) {
        await user[name](details);
        await labelled('Write a memo');
        await waitFor(async () =>
          expect((await rowsOf('foodEntries')).map(placeOf)).toEqual(user.foods),
        );
        expect((await rowsOf('exerciseEntries')).map(dayOf)).toEqual(user.exercises);
      }
      screen.unmount();
    }),
    { seed: 20270107, numRuns: 3, endOnFailure: true, unbiased: true },
  ));
