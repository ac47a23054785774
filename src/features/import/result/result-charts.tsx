import { useDeferredValue } from 'react';
import { inUnits } from '../../../core/graphs/in-units';
import { overview } from '../../../core/graphs/overview';
import { entriesIn, type NewEntry } from '../../../core/import/plan/plan';
import { useMessages } from '../../../i18n/language-context';
import { PlotChart } from '../../../parts/graphs/chart/plot-chart';
import { useSetup } from '../../../queries/setup';
import { Card } from '../../../ui/layout/card';
import { Text } from '../../../ui/text/text';
import type { DayTally } from './tally';

const IN_FILE = { label: 'inFile', color: 'accent' } as const;
const IN_DIARY = { label: 'inDiary', color: 'sky' } as const;

function weightsOf(weighIns: readonly NewEntry<'body'>[]) {
  const points = weighIns.map(({ date, weightKg }) => ({ date, value: weightKg }));
  return { unit: 'kg', mark: 'reading', points } as const;
}

export interface ResultChartsProps {
  days: readonly DayTally[];
  /** The diary's own. */
  weighIns: readonly NewEntry<'body'>[];
}

/** A wrong unit, year or person shows at a glance beside the diary's own weights. */
export function ResultCharts({ days: latest, weighIns }: ResultChartsProps) {
  const words = useMessages().import;
  const { units } = useSetup().settings;
  // Years of days take long to chart, so the list and a tick are drawn first.
  const days = useDeferredValue(latest, []);

  const eaten = days.filter(({ bySubject }) => bySubject.has('food'));
  const weighed = days.flatMap(({ bySubject }) => bySubject.get('body') ?? []);
  const kcal = eaten.map(({ date, kcal: value }) => ({ date, value }));
  const intake = overview({ ...IN_FILE, unit: 'kcal', mark: 'amount', points: kcal });
  const weights = overview(
    { ...IN_FILE, ...weightsOf(entriesIn(weighed, 'body')) },
    { ...IN_DIARY, ...weightsOf(weighIns) },
  );

  const charts = [
    { title: words.weights, chart: weights, style: 'line' },
    { title: words.kcalByDay, chart: intake, style: 'bar' },
  ] as const;

  return charts.map(
    ({ title, chart, style }) =>
      chart && (
        <Card key={title}>
          <Text role="heading" bold>
            {title}
          </Text>
          <PlotChart graph={inUnits(chart.graph, units)} span={chart.span} style={style} />
        </Card>
      ),
  );
}
