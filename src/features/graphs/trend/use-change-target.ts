import { goalOn } from '../../../core/goals/goal';
import type { Adjustment } from '../../../core/trend/adjustment';
import { formatNumber } from '../../../i18n/format';
import { useMessages } from '../../../i18n/language-context';
import { useToday } from '../../../queries/device/clock';
import { useDieter, useSaveProfileAndGoal } from '../../../queries/setup';
import { useConfirm } from '../../../ui/overlays/confirm';
import { useToast } from '../../../ui/overlays/toast';

/** Asks first, and changes the target from today on. */
export function useChangeTarget() {
  const t = useMessages();
  const toast = useToast();
  const confirm = useConfirm();
  const save = useSaveProfileAndGoal();
  const currentKcal = goalOn(useToday(), useDieter().goals).dailyTargetKcal;

  async function change({ profile, goal }: Adjustment) {
    const kcal = formatNumber(goal.dailyTargetKcal);
    const body = t.trend.changeBody(formatNumber(currentKcal), kcal);
    const isConfirmed = await confirm({
      title: t.trend.changeTitle,
      body: goal.warning ? `${t.trend.offerTooFast}\n${body}` : body,
      confirmLabel: t.trend.change,
    });
    if (!isConfirmed) return;

    await save(profile, goal);
    toast.saved(t.trend.changed(kcal));
  }

  return { currentKcal, changeTo: (next: Adjustment) => change(next).catch(toast.failed) };
}
