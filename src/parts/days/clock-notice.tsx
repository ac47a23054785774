import { DIARY_RANGE, isWithin } from '../../core/time/dates';
import { useMessages } from '../../i18n/language-context';
import { useClockDoubt } from '../../queries/clock-doubt';
import { Chip } from '../../ui/controls/chip';
import { useToast } from '../../ui/overlays/toast';
import { Notice } from '../../ui/status/notice';

/** Asks about a date that is far from the diary's, until it is put right or said to be right. */
export function ClockNotice() {
  const { clock, dates } = useMessages();
  const toast = useToast();
  const doubt = useClockDoubt();
  if (!doubt) return null;

  const { today, lastOpenedOn, trust } = doubt;

  return (
    <Notice
      title={clock.isItToday(dates.dayWithYear(today))}
      body={clock.lastOpened(dates.dayWithYear(lastOpenedOn))}
    >
      {isWithin(today, DIARY_RANGE) && (
        <Chip label={clock.itIsRight} onPress={() => trust().catch(toast.failed)} />
      )}
    </Notice>
  );
}
