import { weeklyLossKg } from '../../core/goals/target';
import { formatNumber } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import type { Messages } from '../../i18n/translations';
import { Card } from '../../ui/layout/card';
import { BAR_TEXT, useIsTextLarge } from '../../ui/layout/large-text';
import { Column, Row } from '../../ui/layout/layout';
import { useAnnouncement } from '../../ui/status/use-announcement';
import { Figure } from '../../ui/text/figure';
import { Caption, Text } from '../../ui/text/text';
import { makeStyles } from '../../ui/theme/theme-context';
import { space } from '../../ui/theme/tokens';
import type { ProfileForm } from './use-profile-form';

function captionOf(output: ProfileForm['output'], currentKcal: number | undefined, t: Messages) {
  if (!output) return t.goal.targetPending;

  const { dailyTargetKcal, appliesFrom, targetDate, warning } = output.goal;
  if (warning === 'tooFast') return t.goal.floored;
  if (currentKcal !== undefined && currentKcal !== dailyTargetKcal) {
    return t.goal.targetNow(formatNumber(currentKcal));
  }
  if (targetDate === null) return t.goal.steady;

  return t.goal.pace(formatNumber(weeklyLossKg(output.profile, dailyTargetKcal, appliesFrom), 2));
}

interface TargetPreviewProps {
  form: ProfileForm;
  /** The target in force, named when saving would change it. */
  currentKcal?: number;
}

/** The target that saving would set, following every keystroke. */
export function TargetPreview({ form, currentKcal }: TargetPreviewProps) {
  const t = useMessages();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();

  const { output } = form;
  const isTooFast = output?.goal.warning === 'tooFast';
  useAnnouncement(isTooFast ? t.goal.tooFast : null);

  return (
    <Card
      role="group"
      aria-label={t.goal.dailyTarget}
      style={[styles.card, isTooFast && styles.warning]}
    >
      <Row gap="sm">
        <Column grow>
          <Text {...BAR_TEXT} bold color={isTooFast ? 'overText' : 'text'}>
            {isTooFast ? t.goal.tooFast : t.goal.dailyTarget}
          </Text>
          <Caption {...BAR_TEXT}>{captionOf(output, currentKcal, t)}</Caption>
        </Column>
        <Figure
          variant={isTextLarge ? 'body' : 'hero'}
          color={isTooFast ? 'overText' : 'accentText'}
          value={output && formatNumber(output.goal.dailyTargetKcal)}
          unit="kcal"
        />
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { paddingVertical: space.sm },
  warning: { backgroundColor: colors.overSoft },
}));
