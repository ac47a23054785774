import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import type { Activity } from '../../core/exercise/activity';
import { ACTIVITY_CATEGORIES } from '../../core/exercise/built-in-activities';
import { splitDuration } from '../../core/exercise/duration';
import type { ExerciseEntry } from '../../core/exercise/exercise';
import { prepareSearch, searchActivities } from '../../core/exercise/search-activities';
import { stepsIn } from '../../core/measures/typed-steps';
import { pausingToDraw } from '../../core/tasks/progress';
import { useMessages } from '../../i18n/language-context';
import { Button } from '../../ui/controls/button';
import { SearchField } from '../../ui/controls/search-field';
import { useUnfinishedWork } from '../../ui/forms/unfinished-work';
import { AfterFirstFrame } from '../../ui/layout/after-first-frame';
import { Column } from '../../ui/layout/layout';
import { CardList } from '../../ui/lists/card-list';
import { EmptyState } from '../../ui/status/empty-state';

const SECTIONS = ['recent', 'custom', ...ACTIVITY_CATEGORIES] as const;
const MAX_RECENT = 5;

interface ActivityBrowserProps {
  activities: readonly Activity[];
  /** Newest first. Their activities head the list, and stand in their categories too. */
  recentEntries?: readonly ExerciseEntry[];
  /** @param minutes Those typed in the query. */
  renderRow: (activity: Activity, minutes: number | null) => ReactElement;
  /** Heads the list when the query is about steps. */
  renderSteps?: (count: number | null) => ReactElement;
}

function SearchPreparer({ activities }: Pick<ActivityBrowserProps, 'activities'>) {
  useEffect(() => void prepareSearch(activities, pausingToDraw()), [activities]);
  return null;
}

/** Activities by category, with a search over them. */
export function ActivityBrowser({
  activities,
  recentEntries,
  renderRow,
  renderSteps,
}: ActivityBrowserProps) {
  const t = useMessages();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const { words, minutes } = splitDuration(query);
  useUnfinishedWork(query !== '');

  const recent = [...new Set(recentEntries?.map((entry) => entry.activityId))]
    .flatMap((id) => activities.find((activity) => activity.id === id) ?? [])
    .slice(0, MAX_RECENT);
  const categories = SECTIONS.map((key) => ({
    title: t.exercise.sections[key],
    data: key === 'recent' ? recent : activities.filter(({ category }) => category === key),
  }));

  const steps = stepsIn(query);
  const stepsRow = steps ? renderSteps?.(steps.count) : undefined;

  const notFound = (
    <EmptyState mood="curious" title={t.exercise.notFound} body={t.exercise.notFoundBody}>
      <Button
        icon="add"
        emphasis="soft"
        label={t.exercise.createActivity}
        onPress={() => navigation.navigate('Activity', { name: words })}
      />
    </EmptyState>
  );

  return (
    <Column grow gap="sm">
      <SearchField label={t.exercise.search} onChange={setQuery} />
      <CardList
        sections={query === '' ? categories : [{ data: searchActivities(activities, query) }]}
        page={query}
        renderRow={(activity) => renderRow(activity, minutes)}
        header={stepsRow}
        empty={stepsRow ? undefined : notFound}
      />
      <AfterFirstFrame>
        <SearchPreparer activities={activities} />
      </AfterFirstFrame>
    </Column>
  );
}
