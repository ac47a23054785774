import { intakeKcalOf } from '../../../core/entries/food-entry';
import { inUnits } from '../../../core/graphs/in-units';
import { overview } from '../../../core/graphs/overview';
import { entriesIn, type ImportPlan, type NewEntry } from '../../../core/import/plan/plan';
import { groupBy } from '../../../core/numbers/group-by';
import { useMessages } from '../../../i18n/language-context';
import { PlotChart } from '../../../parts/graphs/chart/plot-chart';
import { useSetup } from '../../../queries/setup';
import { Card } from '../../../ui/layout/card';
import { Text } from '../../../ui/text/text';

const IN_FILE = { label: 'inFile', color: 'accent' } as const;
const IN_DIARY = { label: 'inDiary', color: 'sky' } as const;

function weightsOf(weighIns: readonly NewEntry<'body'>[]) {
  const points = weighIns.map(({ date, weightKg }) => ({ date, value: weightKg }));
  return { unit: 'kg', mark: 'reading', points } as const;
}

/** A wrong unit, year or person shows at a glance beside the diary's own weights. */
export function ResultCharts({ plan }: { plan: ImportPlan }) {
  const words = useMessages().import;
  const { units } = useSetup().settings;

  const days = groupBy(entriesIn(plan.additions, 'food'), ({ date }) => date);
  const kcal = [...days].map(([date, foods]) => ({ date, value: intakeKcalOf(foods) }));
  const intake = overview({ ...IN_FILE, unit: 'kcal', mark: 'amount', points: kcal });
  const weights = overview(
    { ...IN_FILE, ...weightsOf(entriesIn(plan.additions, 'body')) },
    { ...IN_DIARY, ...weightsOf(plan.loggedWeighIns) },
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
