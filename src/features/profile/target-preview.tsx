import { plannedLossKgAWeek } from '../../core/goals/course';
import type { Goal } from '../../core/goals/goal';
import type { Profile } from '../../core/goals/profile';
import { FLOOR_KCAL } from '../../core/goals/target';
import { roundTo } from '../../core/numbers/numbers';
import { formatNumber, joinDetails } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { useUnitText } from '../../i18n/units-context';
import { Card } from '../../ui/layout/card';
import { BAR_TEXT, useIsTextLarge } from '../../ui/layout/large-text';
import { Column, Row } from '../../ui/layout/layout';
import { useAnnouncement } from '../../ui/status/use-announcement';
import { Figure } from '../../ui/text/figure';
import { Caption, Text } from '../../ui/text/text';
import { makeStyles } from '../../ui/theme/theme-context';
import { space } from '../../ui/theme/tokens';

interface TargetPreviewProps {
  /** `null` while the form cannot be saved. */
  plan: { profile: Profile; goal: Goal } | null;
  isGoalRefused?: boolean;
  /** The target in force, named when saving would change it. */
  currentKcal?: number;
}

function useCaption({ plan, isGoalRefused, currentKcal }: TargetPreviewProps) {
  const t = useMessages().goal;
  const u = useUnitText();
  if (!plan) return isGoalRefused ? t.lookAgain : t.targetPending;

  const { profile, goal } = plan;
  const lossKg = roundTo(plannedLossKgAWeek(goal, profile), 2);
  const pace =
    lossKg === 0 ? t.steady : t.pace[lossKg > 0 ? 'lose' : 'gain'](u.difference(lossKg, 2));
  const isFloored =
    goal.targetSource === 'formula' && goal.dailyTargetKcal === FLOOR_KCAL[profile.sex];
  if (goal.warning && isFloored) return t.floored(u.difference(lossKg, 2));

  const isChanged = currentKcal !== undefined && currentKcal !== goal.dailyTargetKcal;
  return joinDetails(pace, isChanged && t.targetNow(formatNumber(currentKcal)));
}

/** The target that saving would set, following every keystroke. */
export function TargetPreview(props: TargetPreviewProps) {
  const t = useMessages();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const caption = useCaption(props);

  const { plan } = props;
  const isTooFast = plan?.goal.warning === 'tooFast';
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
          <Caption {...BAR_TEXT}>{caption}</Caption>
        </Column>
        <Figure
          variant={isTextLarge ? 'body' : 'hero'}
          color={isTooFast ? 'overText' : 'accentText'}
          value={plan && formatNumber(plan.goal.dailyTargetKcal)}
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
