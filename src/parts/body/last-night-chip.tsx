import type { Slot } from '../../core/body/body';
import type { DateKey } from '../../core/time/dates';
import { useMessages } from '../../i18n/language-context';
import { useLastNight } from '../../queries/device/clock';
import { Chip } from '../../ui/controls/chip';
import { Row } from '../../ui/layout/layout';

interface LastNightChipProps {
  date: DateKey;
  pickDate: (date: DateKey) => void;
  pickSlot: (slot: Slot) => void;
}

/** In the small hours, takes a form to the evening before. */
export function LastNightChip({ date, pickDate, pickSlot }: LastNightChipProps) {
  const t = useMessages();
  const lastNight = useLastNight(date);
  if (!lastNight) return null;

  return (
    <Row wrap justify="center">
      <Chip
        icon="night"
        label={t.periods.logOnLastNight(t.dates.monthAndDay(lastNight))}
        onPress={() => {
          pickDate(lastNight);
          pickSlot('evening');
        }}
      />
    </Row>
  );
}
