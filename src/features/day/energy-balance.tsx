import type { DaySummary } from '../../core/days/day';
import { formatNumber, joinSpoken } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { Icon } from '../../ui/icons/icon';
import { useIsTextLarge } from '../../ui/layout/large-text';
import { Column, Row } from '../../ui/layout/layout';
import { Stat, StatRow } from '../../ui/text/stat';
import { Caption, Text } from '../../ui/text/text';
import { Gauge } from './gauge';

function Remaining({ day }: { day: DaySummary }) {
  const t = useMessages();
  const label = day.isOver ? t.day[day.isExcess ? 'over' : 'beyond'] : t.day.remaining;
  const figure = formatNumber(Math.abs(day.remainingKcal));
  const variant = figure.length > 5 ? 'figure' : 'hero';
  const warning = day.isExcess ? 'overText' : undefined;

  return (
    <Gauge day={day}>
      <Column accessible role="group" aria-label={joinSpoken(label, figure, 'kcal')} align="center">
        <Row gap="xs">
          {day.isExcess && <Icon name="over" size={9} color="overText" />}
          <Text variant="caption" color={warning ?? 'muted'} maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </Row>
        <Text variant={variant} color={warning} maxFontSizeMultiplier={1}>
          {figure}
        </Text>
        <Caption maxFontSizeMultiplier={1.3}>kcal</Caption>
      </Column>
    </Gauge>
  );
}

export function EnergyBalance({ day }: { day: DaySummary }) {
  const t = useMessages();
  const isTextLarge = useIsTextLarge();

  const intake = { label: t.day.intake, value: formatNumber(day.intakeKcal) };
  const exercise = { label: t.day.exercise, value: formatNumber(day.exerciseKcal) };
  const target = { label: t.day.target, value: formatNumber(day.targetKcal) };
  const net = { label: t.day.net, value: formatNumber(day.netKcal) };

  if (isTextLarge) {
    return (
      <>
        <Row justify="center">
          <Remaining day={day} />
        </Row>
        <StatRow stats={[intake, target, exercise, net]} />
      </>
    );
  }

  return (
    <Row>
      <Column grow gap="md">
        <Stat {...intake} />
        <Stat {...exercise} />
      </Column>
      <Remaining day={day} />
      <Column grow gap="md">
        <Stat {...target} />
        <Stat {...net} />
      </Column>
    </Row>
  );
}
