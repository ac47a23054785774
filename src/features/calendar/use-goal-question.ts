import { useNavigation } from '@react-navigation/native';
import { goalOn, type Goal } from '../../core/goals/goal';
import { maintenanceGoal } from '../../core/goals/goal-plan';
import type { GoalReview } from '../../core/goals/goal-review';
import type { DateKey } from '../../core/time/dates';
import { formatNumber } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { useUnitText } from '../../i18n/units-context';
import { useDieter, useSaveGoal } from '../../queries/setup';
import { useToast } from '../../ui/overlays/toast';

/** What a review of the goal says, and its two answers. */
export function useGoalQuestion(review: GoalReview, today: DateKey) {
  const t = useMessages();
  const u = useUnitText();
  const toast = useToast();
  const navigation = useNavigation();
  const { profile, goals, start } = useDieter();
  const saveGoal = useSaveGoal();

  const kcalOf = (goal: Goal) => formatNumber(goal.dailyTargetKcal);
  const saving = (goal: Goal, label: string) => ({
    label,
    onPress: () =>
      saveGoal(goal).then((undo) => toast.saved(t.goal.inForce(kcalOf(goal)), undo), toast.failed),
  });

  const current = goalOn(today, goals);
  const maintenance = maintenanceGoal(profile, today);
  const maintain = saving(maintenance, t.goal.maintain);

  switch (review.kind) {
    case 'notReached':
      return {
        body: t.goal.notReachedBody(u.weight(review.goal.targetWeightKg), kcalOf(review.goal)),
        other: maintain,
        main: saving(review.goal, t.common.undo),
      };
    case 'wrongStart': {
      const body = t.goal.wrongStartBody(u.weight(current.startWeightKg), u.weight(start.weightKg));
      const kept = { ...current, appliesFrom: today, startWeightKg: start.weightKg };

      return {
        body: review.goal.warning ? `${body}\n${t.goal.nowTooFast}` : body,
        other: saving(kept, t.goal.keepTarget(kcalOf(current))),
        main: saving(review.goal, t.goal.takeTarget(kcalOf(review.goal))),
      };
    }
    case 'reached':
    case 'expired':
    case 'unsuitable':
      return {
        body: t.goal.outcomeBody(kcalOf(maintenance)),
        other: {
          label: t.goal.newGoal,
          onPress: () => navigation.navigate('Profile', { isNewGoal: true }),
        },
        main: maintain,
      };
  }
}
