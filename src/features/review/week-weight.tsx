import type { DateKey } from '../../core/time/dates';
import type { Outlook } from '../../core/trend/outlook';
import { ENOUGH_FOR_PACE } from '../../core/trend/pace';
import { useMessages } from '../../i18n/language-context';
import { useUnitText } from '../../i18n/units-context';
import { useOutlook } from '../../queries/trend';
import { Row } from '../../ui/layout/layout';
import { Loaded } from '../../ui/status/loaded';
import { Stat } from '../../ui/text/stat';
import { Subtext } from '../../ui/text/text';
import { ReviewCard } from './review-card';

function Figures({ trendKg, weeklyChangeKg, cycleWaterKg }: Outlook) {
  const t = useMessages();
  const u = useUnitText();
  const pace = weeklyChangeKg === 0 ? { value: t.advice.steady } : u.changeParts(weeklyChangeKg);

  return (
    <>
      <Row wrap justify="space-around" gap="sm">
        <Stat variant="figure" label={t.trend.weight} {...u.weightParts(trendKg)} />
        <Stat variant="figure" label={t.advice.pace} {...pace} />
      </Row>
      {cycleWaterKg !== null && <Subtext>{t.trend.cycleWater(u.difference(cycleWaterKg))}</Subtext>}
    </>
  );
}

/** The trend as of the morning after the week, which for the latest week is today's. */
export function WeekWeight({ dayAfter }: { dayAfter: DateKey }) {
  const t = useMessages();
  const outlookQuery = useOutlook(dayAfter);

  return (
    <ReviewCard title={t.advice.weight}>
      <Loaded query={outlookQuery}>
        {(outlook) =>
          outlook ? (
            <Figures {...outlook} />
          ) : (
            <Subtext>{t.trend.needsWeighIns(ENOUGH_FOR_PACE.weighIns)}</Subtext>
          )
        }
      </Loaded>
    </ReviewCard>
  );
}
