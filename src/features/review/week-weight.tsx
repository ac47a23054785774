import type { Outlook } from '../../core/trend/outlook';
import { ENOUGH_FOR_PACE } from '../../core/trend/pace';
import { useMessages } from '../../i18n/language-context';
import { useUnitText } from '../../i18n/units-context';
import type { OutlookQuery } from '../../queries/trend';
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

export function WeekWeight({ outlookQuery }: { outlookQuery: OutlookQuery }) {
  const t = useMessages();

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
