import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '../../src/app/app';
import { TABLES } from '../../src/core/db/tables';
import { createPhoneServices } from '../../src/platform/phone-services';
import { find, findText, install, openTab, tap, type } from './phone';

const TABLE_VIEW = JSON.stringify({ id: 'intake', span: 'week', style: 'bar', isTable: true });

beforeEach(() => install(2, `INSERT INTO settings VALUES ('graphView', '${TABLE_VIEW}')`));

/** Starts the app, noting each statement sent to the diary and calling back on each commit. */
function launchWatched() {
  const watch = { statements: [], onCommit: () => undefined };
  const services = createPhoneServices();

  async function open(name) {
    const connection = await services.diaryFiles.open(name);

    function execute(sql, values) {
      watch.statements.push({ sql, values });
      return connection.execute(sql, values);
    }
    return { ...connection, execute };
  }

  render(
    <Profiler id="app" onRender={() => watch.onCommit()}>
      <App services={{ ...services, diaryFiles: { ...services.diaryFiles, open } }} />
    </Profiler>,
  );
  return watch;
}

const settle = () => act(() => jest.advanceTimersByTimeAsync(2000));

/** What was read during the steps: each table, with the first value that its statement binds. */
async function readsDuring(watch, steps) {
  await settle();
  watch.statements = [];
  await steps();
  await settle();

  return watch.statements
    .filter(({ sql }) => /^\s*(SELECT|WITH)/.test(sql))
    .map(({ sql, values }) => [TABLES.find((table) => sql.includes(`FROM ${table}`)), values[0]]);
}

/** From now on, notes for each commit whether the text is in sight. */
function lookOutFor(watch, text) {
  const sightings = [];
  watch.onCommit = () => sightings.push(screen.queryAllByText(text).length > 0);
  return sightings;
}

test('a memo’s autosave reads the memos of its month and its day again, and nothing else', async () => {
  const watch = launchWatched();
  await tap(/January 7,/);
  await tap('Write a memo');

  expect(await readsDuring(watch, () => type('Notes', 'Slept well'))).toEqual([
    ['memos', '2027-01-01'],
    ['memos', '2027-01-07'],
  ]);
});

test('logging a food reads no other month, table or covered graph, and moves no row', async () => {
  const watch = launchWatched();
  await openTab('Graphs');
  await findText(/^481/);
  await openTab('Calendar');
  await tap('Add food');
  await find('button', /^Rice, /);
  await settle();

  const rows = () => screen.getAllByLabelText(/^Add /).map(({ props }) => props.accessibilityLabel);
  const before = rows();
  const reads = await readsDuring(watch, () => tap(before[3]));

  expect(new Set(reads.map(([table]) => table))).toEqual(new Set(['foodEntries']));
  // The month, the day, the streak and the alerts.
  expect(reads).toHaveLength(4);
  expect(rows()).toEqual(before);
});

test('a food that was logged in one visit to Add Food is a recent one in the next', async () => {
  launchWatched();
  await tap('Add food');
  await type('Search foods', 'kiwi');
  await tap(/^Add Kiwi ?fruit$/);
  await tap('Done');
  await tap('Add food');

  expect(await find('button', /^Add Kiwi ?fruit$/)).toBeOnTheScreen();
});

test('Graphs never shows the old figure on return from a save', async () => {
  const watch = launchWatched();
  await openTab('Graphs');
  await findText(/^481/);
  await openTab('Log');
  await tap(/^Stew/);
  await type('Quantity', '2');
  await tap('Save');
  await settle();

  const sightings = lookOutFor(watch, /^481/);
  await openTab('Graphs');
  await findText(/^681/);

  expect(new Set(sightings)).toEqual(new Set([false]));
});

test('Search never shows the old result on return, and keeps its list mounted', async () => {
  const watch = launchWatched();
  await openTab('Search');
  await type('Search meals and memos', 'stew');
  const row = await find('button', /^Stew.*200 kcal/);
  await tap(/^Stew/);
  await find('button', 'Write a memo');
  await tap(/^Stew/);
  await type('Quantity', '2');
  await tap('Save');
  await settle();

  const sightings = lookOutFor(watch, '200');
  await tap('Back');

  expect((await find('button', /^Stew.*400 kcal.*January 7/)) === row).toBe(true);
  expect(new Set(sightings)).toEqual(new Set([false]));
});
