import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GraphsRehearsal } from '../../features/graphs/graphs-rehearsal';
import { SearchScreen } from '../../features/past-search/search-screen';
import { Rehearsal, useIdleSteps } from '../../ui/layout/rehearsal';

/**
 * Running its code for the first time is most of the wait for a tab's first visit. This does that
 * unseen, one short step at each idle moment after a launch, and then leaves nothing mounted.
 */
export function Rehearsals() {
  const [tab, setTab] = useState<'Graphs' | 'Search' | null>('Graphs');
  if (useIdleSteps(1) === 0) return null;

  // What fails here fails again on its own screen, which says so.
  return (
    <ErrorBoundary fallback={null}>
      {tab === 'Graphs' && <GraphsRehearsal onDone={() => setTab('Search')} />}
      {tab === 'Search' && (
        <Rehearsal onDone={() => setTab(null)}>
          <SearchScreen />
        </Rehearsal>
      )}
    </ErrorBoundary>
  );
}
