import type { DateKey } from '../../domain/dates';
import { goalOn } from '../../domain/goal';
import { adjust, offerAdjustment } from '../../domain/trend/adjustment';
import type { Expenditure } from '../../domain/trend/outlook';
import { formatNumber } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { useDieter, useSaveProfileAndGoal } from '../../state/setup';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useConfirm } from '../../ui/overlay/confirm';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';

/** Offers the target that the records suggest or, once one is in use, the way back to the formula. */
export function TargetOffer({ estimate, today }: { estimate: Expenditure | null; today: DateKey }) {
  const t = useMessages();
  const toast = useToast();
  const confirm = useConfirm();
  const dieter = useDieter();
  const save = useSaveProfileAndGoal();

  const offer = estimate && offerAdjustment(dieter, estimate, today);
  if (!offer && !dieter.profile.adjustmentKcal) return null;

  const { profile, goal } = offer ?? adjust(dieter, 0, today);
  const currentKcal = goalOn(today, dieter.goals).dailyTargetKcal;
  const direction = goal.dailyTargetKcal > currentKcal ? 'higher' : 'lower';
  const kcal = formatNumber(goal.dailyTargetKcal);

  async function change() {
    const isConfirmed = await confirm({
      title: t.trend.changeTitle,
      body: t.trend.changeBody(formatNumber(currentKcal), kcal),
      confirmLabel: t.trend.change,
    });
    if (!isConfirmed) return;

    await save(profile, goal);
    toast.saved(t.trend.changed(kcal));
  }

  return (
    <Card>
      <Text variant="label">{offer ? t.trend.offer[direction](kcal) : t.trend.adjusted}</Text>
      <Button
        emphasis={offer ? 'soft' : 'neutral'}
        label={offer ? t.trend.accept(kcal) : t.trend.backToFormula(kcal)}
        onPress={() => change().catch(toast.failed)}
      />
    </Card>
  );
}
