import { useState } from 'react';
import type { ScreenProps } from '../../app/routes';
import { SLOTS } from '../../core/body/body';
import type { Span } from '../../core/graphs/spans';
import { measureGraph } from '../../core/graphs/types/measure';
import { isBuiltIn } from '../../core/measures/measure';
import type { DateRange } from '../../core/time/dates';
import { useMessages } from '../../i18n/language-context';
import { measureName, measureUnit } from '../../i18n/measure-text';
import { useUnits } from '../../i18n/units-context';
import { GraphBody } from '../../parts/graphs/graph-body';
import { GraphControls } from '../../parts/graphs/graph-controls';
import { useGraphPages } from '../../parts/graphs/use-graph-pages';
import { useToday } from '../../queries/device/clock';
import { useMeasureLogs } from '../../queries/measures';
import { useSetup } from '../../queries/setup';
import { Button } from '../../ui/controls/button';
import { ButtonRow } from '../../ui/controls/button-row';
import { TodayButton } from '../../ui/controls/today-button';
import { Header } from '../../ui/layout/header';
import { Screen } from '../../ui/layout/screen';
import { Loaded } from '../../ui/status/loaded';

export function MeasureGraphScreen({ route, navigation }: ScreenProps<'MeasureGraph'>) {
  const { id } = route.params;
  const t = useMessages();
  const units = useUnits();
  const today = useToday();
  const [view, setView] = useState({ span: 'month' as Span, isTable: false });
  const pages = useGraphPages(view.span);
  const logsQuery = useMeasureLogs(id, { span: view.span, range: pages.range });

  const measure = useSetup().measures.find((each) => each.id === id);
  if (!measure) return null;

  const open = ({ from, to }: DateRange) => {
    if (from === to) {
      const entry = logsQuery.data?.entries.find(({ date }) => date === to);
      const slot = SLOTS.find((each) => each === entry?.slot);
      navigation.navigate('MeasureEntry', { measure, date: to, slot, entry });
    } else {
      setView({ ...view, span: 'week' });
      pages.endOn(to);
    }
  };

  const footer = (
    <ButtonRow>
      <Button
        emphasis="soft"
        label={isBuiltIn(id) ? t.measures.setGoal : t.measures.edit}
        onPress={() => navigation.navigate('Measure', { measure })}
      />
      <Button
        label={t.measures.log}
        onPress={() => navigation.navigate('MeasureEntry', { measure })}
      />
    </ButtonRow>
  );

  return (
    <Screen
      header={
        <Header
          title={measureName(measure, t)}
          trailing={pages.isPast && <TodayButton onPress={pages.endToday} />}
        />
      }
      footer={footer}
    >
      <GraphControls
        view={view}
        pages={pages}
        onChange={(changes) => setView({ ...view, ...changes })}
      />
      <Loaded query={logsQuery}>
        {(logs) => (
          <GraphBody
            id={id}
            graph={measureGraph(measure, logs, measureUnit(measure, t, units), today)}
            span={logs.span}
            style={measure.isTotal ? 'bar' : 'line'}
            isTable={view.isTable}
            empty={{ title: t.graphs.empty, body: t.measures.empty }}
            onOpen={open}
          />
        )}
      </Loaded>
    </Screen>
  );
}
