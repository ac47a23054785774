import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';
import { DoubleTapGuard } from '../../src/ui/controls/double-taps';
import { Touchable } from '../../src/ui/controls/touchable';

let pressed;
let nowMs = 0;

beforeEach(() => {
  pressed = [];
  nowMs += 10_000;
  jest.useFakeTimers();

  render(
    <DoubleTapGuard>
      {['Save', 'Search', '1'].map((label) => (
        <Touchable
          key={label}
          label={label}
          repeatable={label === '1'}
          onPress={() => pressed.push(label)}
        >
          {null}
        </Touchable>
      ))}
      <TextInput aria-label="Name" />
    </DoubleTapGuard>,
  );
});

/** An event names its view as a `ref` does. */
const eventOn = (label, point = {}) => ({
  target: screen.getByLabelText(label).parent.instance,
  timeStamp: nowMs,
  nativeEvent: { changedTouches: [point] },
});

/** Testing Library does not offer a touch to a view's ancestors first, as React Native does. */
async function touch(label, { afterMs = 0, y = 700, endY = y } = {}) {
  const { onStartShouldSetResponderCapture, onTouchEndCapture } = screen.root.props;

  nowMs += afterMs;
  const isClaimed = onStartShouldSetResponderCapture(eventOn(label, { pageX: 200, pageY: y }));
  nowMs += 80;
  if (!isClaimed && endY === y) await userEvent.press(screen.getByLabelText(label));
  onTouchEndCapture(eventOn(label, { pageX: 200, pageY: endY }));
}

test.each([
  [{ afterMs: 120 }, ['Save']],
  [{ afterMs: 250, y: 715 }, ['Save']],
  [{ afterMs: 300 }, ['Save', 'Search']],
  [{ afterMs: 10, y: 656 }, ['Save', 'Search']],
])('a second tap %j presses %j, however late it is heard of', async (second, expected) => {
  await touch('Save');
  jest.advanceTimersByTime(2000);
  await touch('Search', second);

  expect(pressed).toEqual(expected);
});

test('a key counts every tap, but what takes its place does not', async () => {
  for (const label of ['1', '1', '1', '1', 'Search']) await touch(label, { afterMs: 100 });

  expect(pressed).toEqual(['1', '1', '1', '1']);
});

test('a key that has come under the finger is not pressed', async () => {
  for (const label of ['Save', '1']) await touch(label, { afterMs: 100 });

  expect(pressed).toEqual(['Save']);
});

test('a drag is not the first half of a double tap', async () => {
  await touch('Save', { endY: 500 });
  await touch('Search', { afterMs: 100, y: 500 });

  expect(pressed).toEqual(['Search']);
});

test('a screen reader presses at any time', async () => {
  for (const label of ['Save', 'Search']) await touch(label);
  fireEvent(screen.getByLabelText('Search'), 'accessibilityTap');

  expect(pressed).toEqual(['Save', 'Search']);
});

test.each([
  ['Save', 1],
  ['Name', 0],
])('after a tap on %s, one on a field puts the keyboard away %i times', async (first, times) => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await touch(first);
  await touch('Name', { afterMs: 120 });
  screen.root.props.onFocus(eventOn('Name'));

  expect(dismiss).toHaveBeenCalledTimes(times);
});
