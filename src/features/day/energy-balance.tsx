import { usedShare, type DaySummary } from '../../domain/day';
import { formatNumber, joinSpoken } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Stat } from '../../ui/stat';
import { Text } from '../../ui/text';
import { Gauge } from './gauge';

export function EnergyBalance({ day }: { day: DaySummary }) {
  const t = useMessages();
  const label = day.isOver ? t.day.over : t.day.remaining;
  const figure = formatNumber(Math.abs(day.remainingKcal));

  return (
    <Row>
      <Column grow gap="md">
        <Stat label={t.day.intake} value={formatNumber(day.intakeKcal)} />
        <Stat label={t.day.exercise} value={formatNumber(day.exerciseKcal)} />
      </Column>

      <Gauge share={usedShare(day)} isOver={day.isOver}>
        <Column
          accessible
          role="group"
          aria-label={joinSpoken(label, figure, 'kcal')}
          align="center"
        >
          <Row gap="xs">
            {day.isOver && <Icon name="over" filled size={9} color="overText" />}
            <Text
              variant="caption"
              color={day.isOver ? 'overText' : 'muted'}
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
          </Row>
          <Text
            variant={figure.length > 5 ? 'figure' : 'hero'}
            color={day.isOver ? 'overText' : 'text'}
            maxFontSizeMultiplier={1}
          >
            {figure}
          </Text>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
            kcal
          </Text>
        </Column>
      </Gauge>

      <Column grow gap="md">
        <Stat label={t.day.target} value={formatNumber(day.targetKcal)} />
        <Stat label={t.day.net} value={formatNumber(day.netKcal)} />
      </Column>
    </Row>
  );
}
