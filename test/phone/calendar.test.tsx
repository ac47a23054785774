import { act, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { find, install, launch, openTab, tap } from './phone';

beforeEach(() => install(2));

test('a screen reader finds only the month in view', async () => {
  launch();
  await screen.findByLabelText(/February 1, 2027/, { includeHiddenElements: true });
  expect(screen.queryByLabelText(/February 1, 2027/)).toBeNull();

  await tap('Next month');

  expect(await find('button', /February 1, 2027/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/January 1, 2027/)).toBeNull();
});

test('swipes of the month and the day run on the UI thread', async () => {
  launch();
  await openTab('Log');
  await find('button', 'Next day');

  const swipes = screen.UNSAFE_getAllByType(GestureDetector).map(({ props }) => props.gesture);
  expect(swipes.map(({ handlers }) => handlers.isWorklet.filter(Boolean).length)).toEqual([2, 2]);
});

test('two swipes before the next drawing turn two months', async () => {
  launch();
  await find('button', /January 1, 2027/);
  const { onEnd } = screen.UNSAFE_getByType(GestureDetector).props.gesture.handlers;

  await act(async () => {
    onEnd({ translationX: -200, velocityX: 0 }, true);
    onEnd({ translationX: -200, velocityX: 0 }, true);
  });

  expect(await find('button', /March 1, 2027/)).toBeOnTheScreen();
});
