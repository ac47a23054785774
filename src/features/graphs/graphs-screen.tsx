import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useEffect, useEffectEvent, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { DETAILS } from '../../core/graphs/graph-types';
import { chartStyleOf, zoomedInto, type GraphView } from '../../core/graphs/view';
import type { DateRange } from '../../core/time/dates';
import { GraphControls } from '../../parts/graphs/graph-controls';
import { useGraphPages } from '../../parts/graphs/use-graph-pages';
import { useChartModule } from '../../queries/device/chart';
import { useToday } from '../../queries/device/clock';
import { useGraphLogs, useGraphView } from '../../queries/graphs';
import { TodayButton } from '../../ui/controls/today-button';
import { HeaderBar } from '../../ui/layout/header';
import { Screen } from '../../ui/layout/screen';
import { useToast } from '../../ui/overlays/toast';
import { LoadedInPlace } from '../../ui/status/loaded';
import { GraphPage } from './graph-page';
import { GraphTitle } from './graph-title';

/** Saves each view once it has been drawn. A component of its own, so that this redraws nothing. */
function Remember({ view, save }: { view: GraphView | null; save: () => Promise<unknown> }) {
  const toast = useToast();
  const drawn = useDeferredValue(view);
  const onDrawn = useEffectEvent(() => void save().catch(toast.failed));

  useEffect(() => {
    if (drawn) onDrawn();
  }, [drawn]);
  return null;
}

export function GraphsScreen() {
  const navigation = useNavigation();
  const { view, change, remember } = useGraphView();

  const pages = useGraphPages(view.span);
  const { range } = pages;
  const today = useToday();
  const logsQuery = useGraphLogs({ range, span: view.span, today, detail: DETAILS[view.id] });

  // The last graph stays whole until the days of the next have been read.
  const [shownId, setShownId] = useState(view.id);
  if (shownId !== view.id && !logsQuery.isPlaceholderData) setShownId(view.id);

  // Loads while the days are read, rather than after them.
  useChartModule();

  // Stable, so that the last graph is not drawn again while the next is read.
  const open = useLatestCallback((dates: DateRange) => {
    if (dates.from === dates.to) {
      navigation.navigate('Day', { date: dates.to });
    } else {
      change(zoomedInto(dates, view.id));
      pages.endOn(dates.to);
    }
  });

  const header = (
    <HeaderBar trailing={pages.isPast && <TodayButton onPress={pages.endToday} />}>
      <GraphTitle id={shownId} onPick={(id) => change({ id })} />
    </HeaderBar>
  );

  return (
    <Screen header={header}>
      <GraphControls view={view} pages={pages} onChange={change} />
      <LoadedInPlace query={logsQuery}>
        {(logs) => (
          <GraphPage
            id={shownId}
            style={chartStyleOf({ ...view, id: shownId })}
            isTable={view.isTable}
            logs={logs}
            onChange={change}
            onOpen={open}
          />
        )}
      </LoadedInPlace>
      <Remember view={logsQuery.isPlaceholderData ? null : view} save={remember} />
    </Screen>
  );
}
