import { act, screen, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { EntryGlow } from '../../src/features/day/meals/entry-glow';
import { find, findText, install, launch, openTab, start, tap, type } from './phone';

const WINDOW = Dimensions.get('window');

beforeEach(() => Dimensions.set({ window: WINDOW }));

test('with large text, only the date stands between a day’s arrows', async () => {
  Dimensions.set({ window: { ...WINDOW, width: 320, fontScale: 2 } });
  jest.setSystemTime(new Date('2027-09-20T08:30+09:00'));
  await start();
  await openTab('Log');

  expect(await find('button', 'Sep 20')).toHaveTextContent('Sep 20');
  expect(await findText('Monday · Today · Respect for the Aged Day')).toBeOnTheScreen();
});

test('a new entry is pointed out once, even if its day is left at once', async () => {
  await start();
  await openTab('Log');
  await tap('Add food');
  await type('Search foods', '300');
  await tap(/^Add 300 kcal/);
  await find('button', /^Calories only/);
  await act(() => jest.advanceTimersByTimeAsync(300));
  expect(screen.UNSAFE_queryAllByType(EntryGlow)).toHaveLength(1);

  await tap('Previous day');
  await findText(/Nothing logged yet/);
  await tap('Today');
  await find('button', /^Calories only/);
  expect(screen.UNSAFE_queryAllByType(EntryGlow)).toHaveLength(0);
});

test('where a passed limit leaves nothing to suggest, it is named, and eating is still fine', async () => {
  install(3, 'UPDATE foodEntries SET saltG = 9, fatG = 90');
  launch();
  await openTab('Log');
  await tap(/^Nutrient balance/);
  await tap('What can I still eat?');
  await userEvent.press(await find('radio', 'My usuals'));

  expect(
    await findText(/had your fat and salt for the day\.\sIf you are hungry, do eat/),
  ).toBeOnTheScreen();
});
