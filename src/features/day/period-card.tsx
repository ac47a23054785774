import { useNavigation } from '@react-navigation/native';
import type { DayLog } from '../../domain/day';
import { intakeKcalOf, type FoodEntry } from '../../domain/food-entry';
import type { Period } from '../../domain/period';
import { nutrientsOf } from '../../domain/serving';
import {
  formatKcal,
  formatTime,
  formatTimeRange,
  joinDetails,
  joinSpoken,
} from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { periodName, servingText } from '../../i18n/names';
import { useSetup } from '../../state/setup';
import { ListRow } from '../../ui/list-row';
import { SwatchDot } from '../../ui/swatch-dot';
import { Tag } from '../../ui/tag';
import { EntriesCard, EntryKcal } from './entries-card';

function FoodEntryRow({ entry }: { entry: FoodEntry }) {
  const navigation = useNavigation();
  const group = useSetup().groups.find(({ id }) => id === entry.groupId);
  const { kcal } = nutrientsOf(entry);

  return (
    <ListRow
      title={entry.name}
      badge={group && <Tag label={group.name} color={group.color} />}
      // Other has no range in its heading, so its entries tell their own time.
      detail={joinDetails(
        entry.periodId === null && formatTime(entry.timeMin),
        entry.brand,
        servingText(entry),
      )}
      spoken={joinSpoken(group?.name, formatKcal(kcal))}
      trailing={<EntryKcal kcal={kcal} />}
      onPress={() => navigation.navigate('EditFood', { entry })}
    />
  );
}

/** A `period` of `null` is Other. */
export function PeriodCard({ log, period }: { log: DayLog; period: Period | null }) {
  const t = useMessages();
  const navigation = useNavigation();

  const periodId = period?.id ?? null;
  const name = periodName(period, t);
  const entries = log.foods.filter((entry) => entry.periodId === periodId);

  return (
    <EntriesCard
      mark={<SwatchDot color={period?.color ?? 'grey'} />}
      title={name}
      detail={period ? formatTimeRange(period) : undefined}
      totalKcal={entries.length > 0 ? intakeKcalOf(entries) : null}
      addLabel={t.day.addTo(name)}
      onAdd={() => navigation.navigate('AddFood', { date: log.date, periodId })}
    >
      {entries.map((entry) => (
        <FoodEntryRow key={entry.id} entry={entry} />
      ))}
    </EntriesCard>
  );
}
