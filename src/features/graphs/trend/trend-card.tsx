import { goalOn } from '../../../core/goals/goal';
import { ENOUGH, type Outlook } from '../../../core/trend/outlook';
import { formatNumber, formatTenths } from '../../../i18n/format';
import { useMessages } from '../../../i18n/language-context';
import type { Messages } from '../../../i18n/translations';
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

function paceText(weeklyChangeKg: number, { trend }: Messages): string {
  if (weeklyChangeKg === 0) return trend.steady;

  return trend[weeklyChangeKg < 0 ? 'falling' : 'rising'](formatTenths(Math.abs(weeklyChangeKg)));
}

function Findings({ outlook, goalKg }: { outlook: Outlook; goalKg: number }) {
  const t = useMessages();
  const { trendKg, weeklyChangeKg, likelyDate, expenditure } = outlook;
  const kcal = expenditure && formatNumber(expenditure.kcal);
  const forecast = likelyDate
    ? [t.trend.likely(formatTenths(goalKg), t.dates.dayWithYear(likelyDate))]
    : [];

  return (
    <>
      <Speech mood="happy" text={[paceText(weeklyChangeKg, t), ...forecast].join('\n')} />
      <Row wrap justify="space-around" gap="sm">
        <Stat variant="figure" label={t.trend.weight} value={formatTenths(trendKg)} unit="kg" />
        {kcal && <Stat variant="figure" label={t.trend.expenditure} value={kcal} unit="kcal" />}
      </Row>
      <Caption>{expenditure ? t.trend.method : t.trend.needsMeals(ENOUGH.loggedDays)}</Caption>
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
              <Speech mood="curious" text={t.trend.needsWeighIns(ENOUGH.weighIns)} />
            )}
          </Card>
          <TargetOffer />
          <BackToFormula />
        </>
      )}
    </Loaded>
  );
}
