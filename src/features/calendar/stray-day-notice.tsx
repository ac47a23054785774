import { useNavigation } from '@react-navigation/native';
import { useMessages } from '../../i18n/language-context';
import { useStrayDate } from '../../queries/clock-doubt';
import { useToday } from '../../queries/device/clock';
import { Chip } from '../../ui/controls/chip';
import { Notice } from '../../ui/status/notice';

/** Leads to what a wrong clock has put beyond the calendar, until that is moved or deleted. */
export function StrayDayNotice() {
  const { clock, dates } = useMessages();
  const navigation = useNavigation();
  const today = useToday();
  const date = useStrayDate();
  if (!date || date === today) return null;

  return (
    <Notice title={clock.stray(dates.dayWithYear(date))} body={clock.strayHint}>
      <Chip label={clock.openStray} onPress={() => navigation.navigate('Day', { date })} />
    </Notice>
  );
}
