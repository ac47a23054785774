import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { FoodEntry } from '../../../core/entries/food-entry';
import { kcalOf } from '../../../core/foods/serving';
import { findPeriod, includesTime } from '../../../core/periods/period';
import { formatKcal, formatTime, joinDetails, joinSpoken } from '../../../i18n/format';
import { helpingText } from '../../../i18n/names';
import { FoodPicture } from '../../../parts/foods/food-picture';
import { useSetup } from '../../../queries/setup';
import { ListRow } from '../../../ui/lists/list-row';
import { Tag } from '../../../ui/text/tag';
import { EntryKcal } from '../day-card';
import { EntryGlow } from './entry-glow';

export function FoodEntryRow({ entry, isNew }: { entry: FoodEntry; isNew: boolean }) {
  const navigation = useNavigation();
  const { groups, periods } = useSetup();
  const { name, brand } = entry;
  const period = findPeriod(periods, entry.periodId);
  const group = groups.find(({ id }) => id === entry.groupId);
  const kcal = kcalOf(entry);
  // An entry tells its own time where the range in its heading does not.
  const time = !(period && includesTime(period, entry.timeMin)) && formatTime(entry.timeMin);

  return (
    <View>
      {isNew && <EntryGlow entryId={entry.id} />}
      <ListRow
        title={name}
        leading={<FoodPicture food={{ name, brand }} />}
        badge={group && <Tag label={group.name} color={group.color} />}
        detail={joinDetails(time, helpingText(entry))}
        spoken={joinSpoken(group?.name, formatKcal(kcal))}
        figure={<EntryKcal kcal={kcal} />}
        onPress={() => navigation.navigate('EditFood', { entry })}
      />
    </View>
  );
}
