import { useState } from 'react';
import type { DayLog } from '../../../core/days/day';
import { entriesIn, intakeKcalOf } from '../../../core/entries/food-entry';
import { wrapsMidnight, type Period } from '../../../core/periods/period';
import { formatTimeRange } from '../../../i18n/format';
import { useMessages } from '../../../i18n/language-context';
import { periodName } from '../../../i18n/names';
import { useAddFoodLink } from '../../../parts/foods/use-add-food-link';
import { useUnchangedParts } from '../../../queries/live/unchanged-parts';
import { SwatchDot } from '../../../ui/text/swatch-dot';
import { DayCard } from '../day-card';
import { FoodEntryRow } from './food-entry-row';
import { MealMenu } from './meal-menu';
import { SameAsYesterday } from './same-as-yesterday';
import { SortingOffers } from './sorting-offers';

interface PeriodCardProps {
  log: DayLog;
  /** `null` is Other. */
  period: Period | null;
  unseenIds: readonly number[];
}

export function PeriodCard({ log, period, unseenIds }: PeriodCardProps) {
  const t = useMessages();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const periodId = period?.id ?? null;
  const dayPeriod = { date: log.date, periodId };
  const name = periodName(period, t);
  const addFood = useAddFoodLink(dayPeriod);
  const menu = { label: t.meals.menu(name), onOpen: () => setIsMenuOpen(true) };

  // A save gives a new log, but changes only one card.
  const rows = useUnchangedParts(
    entriesIn(log.foods, periodId).map((entry) => ({ entry, isNew: unseenIds.includes(entry.id) })),
  );
  const entries = rows.map(({ entry }) => entry);
  const isEmpty = entries.length === 0;

  return (
    <DayCard
      mark={<SwatchDot color={period?.color ?? 'grey'} />}
      title={name}
      detail={period ? formatTimeRange(period) : undefined}
      totalKcal={isEmpty ? undefined : intakeKcalOf(entries)}
      menu={isEmpty ? undefined : menu}
      action={{ icon: 'add', label: t.day.addTo(name), ...addFood }}
    >
      {rows.map((row) => (
        <FoodEntryRow key={row.entry.id} {...row} />
      ))}
      {isEmpty && <SameAsYesterday {...dayPeriod} />}
      {(!period || wrapsMidnight(period)) && <SortingOffers date={log.date} entries={entries} />}
      {isMenuOpen && (
        <MealMenu
          title={name}
          from={dayPeriod}
          entries={entries}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </DayCard>
  );
}
