import type { ScreenProps } from '../../app/routes';
import { goalOn } from '../../core/goals/goal';
import { useMessages } from '../../i18n/language-context';
import { ClockNotice } from '../../parts/days/clock-notice';
import { useToday } from '../../queries/device/clock';
import { useDieter } from '../../queries/setup';
import { LinkRow } from '../../ui/controls/link-row';
import { FormScreen } from '../../ui/forms/form-screen';
import { useLeave } from '../../ui/forms/use-leave';
import { Card } from '../../ui/layout/card';
import { SectionTitle } from '../../ui/lists/section-title';
import { AboutYouCard } from './about-you-card';
import { ActivityCard } from './activity-card';
import { GoalCard } from './goal-card';
import { TargetPreview } from './target-preview';
import { useProfileForm } from './use-profile-form';

export function ProfileScreen({ route }: ScreenProps<'Profile'>) {
  const t = useMessages();
  const leave = useLeave();
  const goal = goalOn(useToday(), useDieter().goals);
  const form = useProfileForm(route.params?.isNewGoal ? null : goal, leave.saved);

  return (
    <FormScreen
      title={t.profile.title}
      form={form}
      summary={
        <TargetPreview
          plan={form.output}
          isGoalRefused={form.isGoalRefused}
          currentKcal={goal.dailyTargetKcal}
        />
      }
    >
      <ClockNotice />
      <SectionTitle>{t.goal.title}</SectionTitle>
      <GoalCard form={form} />
      {!route.params?.isNewGoal && (
        <Card flush>
          <LinkRow
            icon="goal"
            title={t.goal.byHand.title}
            detail={t.goal.byHand.sources[goal.targetSource]}
            to="KcalTarget"
          />
        </Card>
      )}
      <SectionTitle>{t.profile.steps.aboutYou.title}</SectionTitle>
      <AboutYouCard form={form} />
      <SectionTitle>{t.profile.steps.activity.title}</SectionTitle>
      <ActivityCard form={form} />
    </FormScreen>
  );
}
