import type { Period } from '../../core/periods/period';
import { formatTimeRange } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { periodName } from '../../i18n/names';
import { useToday } from '../../queries/device/clock';
import { useWidenPeriod } from '../../queries/food/food-entries';
import { Chip } from '../../ui/controls/chip';
import { useToast } from '../../ui/overlays/toast';

/** Saves a period that was widened for a meal which it just missed. */
export function WidenChip({ widened }: { widened: Period }) {
  const t = useMessages();
  const toast = useToast();
  const today = useToday();
  const widenPeriod = useWidenPeriod();
  const name = periodName(widened, t);

  const widen = () =>
    widenPeriod(widened, today).then(
      (undo) => toast.saved(t.periods.widened(name, formatTimeRange(widened)), undo),
      toast.failed,
    );

  return <Chip icon="clock" label={t.periods.fromNowOn(name)} onPress={widen} />;
}
