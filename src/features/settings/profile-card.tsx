import { useNavigation } from '@react-navigation/native';
import { goalOn } from '../../core/goals/goal';
import { formatNumber } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { useUnitText } from '../../i18n/units-context';
import { useToday } from '../../queries/device/clock';
import { useDieter } from '../../queries/setup';
import { Character } from '../../ui/characters/character';
import { Card } from '../../ui/layout/card';
import { ListRow } from '../../ui/lists/list-row';

export function ProfileCard() {
  const t = useMessages();
  const u = useUnitText();
  const navigation = useNavigation();
  const { dailyTargetKcal, targetWeightKg, targetDate } = goalOn(useToday(), useDieter().goals);

  const aim = targetDate
    ? t.settings.goalSummary(u.weight(targetWeightKg), t.dates.dayWithYear(targetDate))
    : t.goal.aims.maintain;

  return (
    <Card flush>
      <ListRow
        title={t.profile.title}
        detail={`${t.settings.targetSummary(formatNumber(dailyTargetKcal))}\n${aim}`}
        leading={<Character mood="happy" size={52} />}
        onPress={() => navigation.navigate('Profile')}
      />
    </Card>
  );
}
