import { intakeKcalOf } from '../../../core/entries/food-entry';
import type { Graph } from '../../../core/graphs/graph';
import { inUnits } from '../../../core/graphs/in-units';
import { overview, type Point } from '../../../core/graphs/overview';
import { entriesIn, type ImportPlan, type NewEntry } from '../../../core/import/plan/plan';
import { groupBy } from '../../../core/numbers/group-by';
import { useMessages } from '../../../i18n/language-context';
import { PlotChart } from '../../../parts/graphs/chart/plot-chart';
import { useSetup } from '../../../queries/setup';
import { Card } from '../../../ui/layout/card';
import { Text } from '../../../ui/text/text';

const weightsOf = (weighIns: readonly NewEntry<'body'>[]): Point[] =>
  weighIns.map(({ date, weightKg }) => ({ date, value: weightKg }));

/** A wrong unit, year or person shows at a glance beside the diary's own weights. */
export function ResultCharts({ plan }: { plan: ImportPlan }) {
  const words = useMessages().import;
  const { units } = useSetup().settings;

  const days = groupBy(entriesIn(plan.additions, 'food'), ({ date }) => date);
  const kcal = [...days].map(([date, foods]) => ({ date, value: intakeKcalOf(foods) }));
  const ofFile = { label: 'inFile', color: 'accent' } as const;
  const ofDiary = { label: 'inDiary', color: 'sky' } as const;

  const charts = [
    {
      title: words.weights,
      chart: overview(
        {
          ...ofFile,
          unit: 'kg',
          mark: 'reading',
          points: weightsOf(entriesIn(plan.additions, 'body')),
        },
        { ...ofDiary, unit: 'kg', mark: 'reading', points: weightsOf(plan.loggedWeighIns) },
      ),
    },
    {
      title: words.kcalByDay,
      chart: overview({ ...ofFile, unit: 'kcal', mark: 'amount', points: kcal }),
    },
  ];
  const styleOf = ({ series }: Graph) => (series[0].mark === 'amount' ? 'bar' : 'line');

  return charts.map(
    ({ title, chart }) =>
      chart && (
        <Card key={title}>
          <Text role="heading" bold>
            {title}
          </Text>
          <PlotChart
            graph={inUnits(chart.graph, units)}
            span={chart.span}
            style={styleOf(chart.graph)}
          />
        </Card>
      ),
  );
}
