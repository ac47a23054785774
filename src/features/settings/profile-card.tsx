import { useNavigation } from '@react-navigation/native';
import { goalOn } from '../../domain/goal';
import { formatNumber, formatTenths } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { useToday } from '../../state/clock';
import { useDieter } from '../../state/setup';
import { Card } from '../../ui/card';
import { Character } from '../../ui/character/character';
import { ListRow } from '../../ui/list-row';

export function ProfileCard() {
  const t = useMessages();
  const navigation = useNavigation();
  const { dailyTargetKcal, targetWeightKg, targetDate } = goalOn(useToday(), useDieter().goals);

  const aim = targetDate
    ? t.settings.goalSummary(formatTenths(targetWeightKg), t.dates.dayWithYear(targetDate))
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
