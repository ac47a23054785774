import { goalOn } from '../../../core/goals/goal';
import { adjust, offerAdjustment } from '../../../core/trend/adjustment';
import { formatNumber } from '../../../i18n/format';
import { useMessages } from '../../../i18n/language-context';
import { useToday } from '../../../queries/device/clock';
import { useDieter } from '../../../queries/setup';
import { useOutlook } from '../../../queries/trend';
import { Button } from '../../../ui/controls/button';
import { Card } from '../../../ui/layout/card';
import { Text } from '../../../ui/text/text';
import { useChangeTarget } from './use-change-target';

/** The target that the records suggest, when it is not the one in use. */
export function TargetOffer() {
  const t = useMessages();
  const today = useToday();
  const dieter = useDieter();
  const { currentKcal, changeTo } = useChangeTarget();
  const { data: outlook } = useOutlook(today);

  const offer = outlook && offerAdjustment(dieter, outlook, today);
  if (!offer) return null;

  const direction = offer.goal.dailyTargetKcal > currentKcal ? 'higher' : 'lower';
  const kcal = formatNumber(offer.goal.dailyTargetKcal);

  return (
    <Card>
      <Text variant="label">{t.trend.offer[direction](kcal)}</Text>
      {offer.goal.warning && (
        <Text variant="label" color="overText">
          {t.trend.offerTooFast}
        </Text>
      )}
      <Button emphasis="soft" label={t.trend.accept(kcal)} onPress={() => changeTo(offer)} />
    </Card>
  );
}

export function BackToFormula() {
  const t = useMessages();
  const today = useToday();
  const dieter = useDieter();
  const { changeTo } = useChangeTarget();
  const isByHand = goalOn(today, dieter.goals).targetSource === 'user';
  if (isByHand || !dieter.profile.adjustmentKcal) return null;

  const byFormula = adjust(dieter, 0, today);

  return (
    <Card>
      <Text variant="label">{t.trend.adjusted}</Text>
      <Button
        emphasis="neutral"
        label={t.trend.backToFormula(formatNumber(byFormula.goal.dailyTargetKcal))}
        onPress={() => changeTo(byFormula)}
      />
    </Card>
  );
}
