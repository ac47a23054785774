import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { chartRows, hasValue } from '../../core/graphs/graph';
import { rangeEndingOn, SPANS, type Span } from '../../core/graphs/spans';
import type { NutrientKey } from '../../core/nutrients/nutrients';
import type { TalliedDay } from '../../core/nutrition/balance';
import { nutrientGraph } from '../../core/nutrition/nutrient-graph';
import type { DateKey, DateRange } from '../../core/time/dates';
import { useMessages } from '../../i18n/language-context';
import { PlotChart } from '../../parts/graphs/chart/plot-chart';
import { Headline } from '../../parts/graphs/key-figures';
import type { OpenDates } from '../../parts/graphs/row-link';
import { useToday } from '../../queries/device/clock';
import { useEater, useNutrientDays } from '../../queries/food/nutrition';
import { ChipGroup } from '../../ui/controls/chip-group';
import { AfterFirstFrame } from '../../ui/layout/after-first-frame';
import { Card } from '../../ui/layout/card';
import { SectionTitle } from '../../ui/lists/section-title';
import { Loaded } from '../../ui/status/loaded';
import { Caption, Subtext } from '../../ui/text/text';
import { space } from '../../ui/theme/tokens';

interface PlotProps {
  nutrient: NutrientKey;
  logs: { days: readonly TalliedDay[]; span: Span };
  onOpen: OpenDates;
}

function Plot({ nutrient, logs, onOpen }: PlotProps) {
  const t = useMessages();
  const graph = nutrientGraph(nutrient, logs, useEater(), useToday());
  if (!chartRows(graph).some(hasValue)) return <Subtext>{t.nutrition.noChart}</Subtext>;

  return (
    <>
      {graph.headline.value !== null && <Headline {...graph.headline} />}
      <PlotChart graph={graph} span={logs.span} style="bar" onOpen={onOpen} />
      {typeof graph.note === 'object' && (
        <Caption>{t.nutrition.known(graph.note.knownPercent)}</Caption>
      )}
    </>
  );
}

interface NutrientChartProps {
  nutrient: NutrientKey;
  date: DateKey;
  /** What goes under the chart, and is drawn after it. */
  children: ReactNode;
}

/** The weeks or months up to a day. */
export function NutrientChart({ nutrient, date, children }: NutrientChartProps) {
  const t = useMessages();
  const navigation = useNavigation();
  const [{ span, end }, setView] = useState<{ span: Span; end: DateKey }>({
    span: 'week',
    end: date,
  });
  const logsQuery = useNutrientDays(nutrient, rangeEndingOn(end, span), span);

  function open({ from, to }: DateRange) {
    if (from === to) navigation.navigate('Day', { date: to });
    else setView({ span: 'week', end: to });
  }

  return (
    <>
      <SectionTitle>{t.nutrition.overTime}</SectionTitle>
      <Card style={styles.card}>
        <ChipGroup
          label={t.graphs.range}
          options={SPANS.map((value) => ({ value, label: t.graphs.spans[value] }))}
          value={span}
          onChange={(next) => setView({ span: next, end: date })}
        />
        <Loaded query={logsQuery}>
          {(logs) => <Plot nutrient={nutrient} logs={logs} onOpen={open} />}
        </Loaded>
      </Card>
      {(logsQuery.data ?? logsQuery.error) && <AfterFirstFrame>{children}</AfterFirstFrame>}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm, padding: space.md } });
