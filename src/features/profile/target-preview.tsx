import { StyleSheet } from 'react-native';
import { weeklyLossKg } from '../../domain/target';
import { formatNumber } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import type { Messages } from '../../i18n/translations';
import { Card } from '../../ui/card';
import { Figure } from '../../ui/figure';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme/tokens';
import type { ProfileForm } from './use-profile-form';

function captionOf(output: ProfileForm['output'], currentKcal: number | undefined, t: Messages) {
  if (!output) return t.goal.targetPending;

  const { dailyTargetKcal, startDate, targetDate } = output.goal;
  if (currentKcal !== undefined && currentKcal !== dailyTargetKcal) {
    return t.goal.targetNow(formatNumber(currentKcal));
  }
  if (targetDate === null) return t.goal.steady;

  return t.goal.pace(formatNumber(weeklyLossKg(output.profile, dailyTargetKcal, startDate), 2));
}

interface TargetPreviewProps {
  form: ProfileForm;
  /** The target in force, named when saving would change it. */
  currentKcal?: number;
}

/** The target that saving would set, following every keystroke. */
export function TargetPreview({ form: { output }, currentKcal }: TargetPreviewProps) {
  const t = useMessages();

  return (
    <Card role="group" aria-label={t.goal.dailyTarget} aria-live="polite" style={styles.card}>
      <Row gap="sm">
        <Column grow>
          <Text bold>{t.goal.dailyTarget}</Text>
          <Text variant="caption" color="muted">
            {captionOf(output, currentKcal, t)}
          </Text>
        </Column>
        <Figure
          variant="hero"
          color={output?.goal.warning ? 'overText' : 'accentText'}
          value={output && formatNumber(output.goal.dailyTargetKcal)}
          unit="kcal"
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.sm } });
