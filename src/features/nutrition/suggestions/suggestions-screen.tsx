import { useState } from 'react';
import type { ScreenProps } from '../../../app/routes';
import { entryOf } from '../../../core/entries/food-entry';
import { BY_THE_CLOCK } from '../../../core/periods/aim';
import { findPeriod } from '../../../core/periods/period';
import type { PlateSource } from '../../../core/suggestions/plates';
import type { Plate } from '../../../core/suggestions/suggest';
import { joinDetails } from '../../../i18n/format';
import { useMessages } from '../../../i18n/language-context';
import { periodName } from '../../../i18n/names';
import { useDayName } from '../../../parts/days/use-day-name';
import { useDay } from '../../../queries/days';
import { useAiming } from '../../../queries/food/aims';
import { useAddFoodEntries } from '../../../queries/food/food-entries';
import { useSetup } from '../../../queries/setup';
import { ChipBar } from '../../../ui/controls/chip-bar';
import { ChipGroup } from '../../../ui/controls/chip-group';
import { useOnceAtATime } from '../../../ui/controls/use-once-at-a-time';
import { Header } from '../../../ui/layout/header';
import { TypingScreen } from '../../../ui/layout/screen';
import { useToast } from '../../../ui/overlays/toast';
import { Loaded } from '../../../ui/status/loaded';
import { ChainPicker } from './chain-picker';
import { PlateList } from './plate-list';

const SHELVES = ['everyday', 'usual', 'chains'] as const;

export function SuggestionsScreen({ route, navigation }: ScreenProps<'Suggestions'>) {
  const t = useMessages();
  const toast = useToast();
  const once = useOnceAtATime();
  const addEntries = useAddFoodEntries();
  const { mealtime } = useAiming(route.params.aim ?? BY_THE_CLOCK, (aim) =>
    navigation.setParams({ aim }),
  );
  const dayQuery = useDay(mealtime.date);
  const dayName = useDayName(mealtime.date);
  const period = periodName(findPeriod(useSetup().periods, mealtime.periodId), t);
  const [source, setSource] = useState<PlateSource | 'chains'>('everyday');

  const log = (name: string, plate: Plate) =>
    once('plate', () =>
      addEntries(plate.map((helping) => entryOf(helping, mealtime))).then(
        (undo) => toast.saved(t.food.logged(name, period), undo),
        toast.failed,
      ),
    );

  return (
    <TypingScreen
      header={<Header title={t.suggestions.title} subtitle={joinDetails(dayName, period)} />}
    >
      <ChipBar>
        <ChipGroup
          label={t.suggestions.from}
          options={SHELVES.map((value) => ({ value, label: t.suggestions.sources[value] }))}
          value={typeof source === 'object' ? 'chains' : source}
          onChange={setSource}
        />
      </ChipBar>
      {source === 'chains' ? (
        <ChainPicker onPick={setSource} />
      ) : (
        <Loaded query={dayQuery}>
          {(day) => <PlateList source={source} day={day} onLog={log} />}
        </Loaded>
      )}
    </TypingScreen>
  );
}
