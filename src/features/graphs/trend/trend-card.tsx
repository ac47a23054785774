import { goalOn } from '../../../core/goals/goal';
import { ENOUGH_LOGGED_DAYS, type Outlook } from '../../../core/trend/outlook';
import { ENOUGH_FOR_PACE } from '../../../core/trend/pace';
import { formatNumber } from '../../../i18n/format';
import { useMessages } from '../../../i18n/language-context';
import { outlookText } from '../../../i18n/outlook-text';
import type { Messages } from '../../../i18n/translations';
import { useUnitText } from '../../../i18n/units-context';
import { useToday } from '../../../queries/device/clock';
import { useDieter } from '../../../queries/setup';
import { useOutlook } from '../../../queries/trend';
import { Speech } from '../../../ui/characters/speech';
import { Card } from '../../../ui/layout/card';
import { Row } from '../../../ui/layout/layout';
import { Loaded } from '../../../ui/status/loaded';
import { Stat } from '../../../ui/text/stat';
import { Caption, Heading } from '../../../ui/text/text';
import { BackToFormula, TargetOffer } from './target-offer';

function captionOf({ expenditure, isFoodMissing }: Outlook, { trend }: Messages) {
  if (isFoodMissing) return trend.foodMissing;

  return expenditure ? trend.method : trend.needsMeals(ENOUGH_LOGGED_DAYS);
}

function Findings({ outlook, goalKg }: { outlook: Outlook; goalKg: number }) {
  const t = useMessages();
  const u = useUnitText();
  const kcal = outlook.expenditure && formatNumber(outlook.expenditure.kcal);

  return (
    <>
      <Speech mood="happy" text={outlookText(outlook, goalKg, t, u)} />
      <Row wrap justify="space-around" gap="sm">
        <Stat variant="figure" label={t.trend.weight} {...u.weightParts(outlook.trendKg)} />
        {kcal && <Stat variant="figure" label={t.trend.expenditure} value={kcal} unit="kcal" />}
      </Row>
      <Caption>{captionOf(outlook, t)}</Caption>
    </>
  );
}

export function TrendCard() {
  const t = useMessages();
  const today = useToday();
  const { goals } = useDieter();
  const outlookQuery = useOutlook(today);

  return (
    <Loaded query={outlookQuery}>
      {(outlook) => (
        <>
          <Card role="region" aria-label={t.trend.title}>
            <Heading>{t.trend.title}</Heading>
            {outlook ? (
              <Findings outlook={outlook} goalKg={goalOn(today, goals).targetWeightKg} />
            ) : (
              <Speech mood="curious" text={t.trend.needsWeighIns(ENOUGH_FOR_PACE.weighIns)} />
            )}
          </Card>
          <TargetOffer />
          <BackToFormula />
        </>
      )}
    </Loaded>
  );
}
