import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Path, Text } from 'react-native-svg';
import { find, findText, openTab, start, tap, type } from './phone';

/** Jest lays nothing out, so the chart is told its width. */
async function layOutChart() {
  const chart = await find('img', /^Graph/);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 342 } } });
  return chart;
}

const textsOf = (chart) => chart.findAllByType(Text).map(({ props }) => props.children);

/** The colours of the marks. A path that only clips is black. */
const fillsOf = (chart) =>
  chart
    .findAllByType(Path)
    .map(({ props }) => props.fill)
    .filter((fill) => !['none', '#000'].includes(fill));

async function pickGraph(name) {
  await tap(/Choose a graph/);
  await userEvent.press(await find('radio', name));
}

test('the phone’s renderer draws a bar, a weigh-in and a labelled goal', async () => {
  await start();
  await openTab('Log');
  await tap('Add exercise');
  await tap(/^Walking to work/);
  await tap('Save');
  await tap('Log weight');
  await type('Weight', '59.5');
  await tap('Save');
  await findText('Weight saved');

  await openTab('Graphs');
  await pickGraph('Exercise kcal');
  const chart = await layOutChart();
  await waitFor(() => expect(textsOf(chart)).toEqual(expect.arrayContaining(['150', 'Thu'])));
  const barFills = fillsOf(chart);
  expect(barFills).toHaveLength(1);

  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 10, locationY: 99 } });
  expect(screen.getByRole('button', { name: /^Fri, Jan 1,/ })).toBeOnTheScreen();

  await pickGraph('Weight vs goal line');
  await waitFor(() => expect(textsOf(chart)).toEqual(expect.arrayContaining(['Goal', '55.0'])));
  expect(fillsOf(chart)).toHaveLength(1);
  expect(fillsOf(chart)).not.toEqual(barFills);

  const goalLabel = chart.findAllByType(Text).find(({ props }) => props.children === 'Goal');
  expect(goalLabel.props).toMatchObject({ fontFamily: 'ZenMaruGothic-Bold', fontWeight: 'bold' });
});
