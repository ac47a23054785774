import { render, screen } from '@testing-library/react-native';
import { ErrorBoundary } from 'react-error-boundary';
import { Text } from 'react-native';
import { Chart } from '../../src/platform/chart/phone-chart';

test('an error in drawing a chart reaches the boundary around it', async () => {
  function formatter() {
    throw new Error('No label');
  }
  const option = {
    xAxis: { type: 'category', data: ['a'] },
    yAxis: { axisLabel: { formatter } },
    series: { type: 'bar', data: [1] },
  };
  // React logs what a boundary catches.
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);

  render(
    <ErrorBoundary fallbackRender={({ error }) => <Text>{error.message}</Text>}>
      <Chart option={option} width={300} height={200} />
    </ErrorBoundary>,
  );

  expect(await screen.findByText('No label')).toBeOnTheScreen();
});
