import { goalOn } from '../../domain/goal';
import { ENOUGH, type Outlook } from '../../domain/trend/outlook';
import { formatNumber, formatTenths } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { useToday } from '../../state/clock';
import { useDieter } from '../../state/setup';
import { useOutlook } from '../../state/trend';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Stat } from '../../ui/stat';
import { Text } from '../../ui/text';
import { TargetOffer } from './target-offer';

function Findings({ outlook, goalKg }: { outlook: Outlook; goalKg: number }) {
  const t = useMessages();
  const { trendKg, weeklyChangeKg, likelyDate, expenditure } = outlook;
  const describePace = weeklyChangeKg < 0 ? t.trend.falling : t.trend.rising;

  return (
    <>
      <Row>
        <Stat
          grow
          variant="figure"
          label={t.trend.weight}
          value={formatTenths(trendKg)}
          unit="kg"
        />
        <Stat
          grow
          variant="figure"
          label={t.trend.expenditure}
          value={expenditure && formatNumber(expenditure.kcal)}
          unit="kcal"
        />
      </Row>
      <Column>
        <Text bold>
          {weeklyChangeKg === 0
            ? t.trend.steady
            : describePace(formatTenths(Math.abs(weeklyChangeKg)))}
        </Text>
        {likelyDate !== null && (
          <Text variant="label">
            {t.trend.likely(formatTenths(goalKg), t.dates.dayWithYear(likelyDate))}
          </Text>
        )}
      </Column>
      <Text variant="caption" color="muted">
        {expenditure ? t.trend.method : t.trend.needsMeals(ENOUGH.loggedDays)}
      </Text>
    </>
  );
}

export function TrendCard() {
  const t = useMessages();
  const today = useToday();
  const { goals } = useDieter();
  const { data: outlook } = useOutlook(today);
  if (outlook === undefined) return null;

  return (
    <Card>
      <Text role="heading" variant="heading">
        {t.trend.title}
      </Text>
      {outlook ? (
        <Findings outlook={outlook} goalKg={goalOn(today, goals).targetWeightKg} />
      ) : (
        <Text variant="label" color="muted">
          {t.trend.needsWeighIns(ENOUGH.weighIns)}
        </Text>
      )}
      <TargetOffer estimate={outlook?.expenditure ?? null} today={today} />
    </Card>
  );
}
