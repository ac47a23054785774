import { useState } from 'react';
import { View } from 'react-native';
import { useMessages } from '../../i18n/language-context';
import { Speech } from '../../ui/characters/speech';
import { Button } from '../../ui/controls/button';
import { IconButton } from '../../ui/controls/icon-button';
import { FormLayout } from '../../ui/forms/form-layout';
import { SubmitButton } from '../../ui/forms/submit-button';
import { HeaderBar } from '../../ui/layout/header';
import { Row } from '../../ui/layout/layout';
import { useAndroidBack } from '../../ui/overlays/use-android-back';
import { Heading } from '../../ui/text/text';
import { makeStyles } from '../../ui/theme/theme-context';
import { radius } from '../../ui/theme/tokens';
import { AboutYouCard } from './about-you-card';
import { ActivityCard } from './activity-card';
import { GoalCard } from './goal-card';
import { TargetPreview } from './target-preview';
import { useProfileForm } from './use-profile-form';
import { Welcome } from './welcome';

interface StepHeaderProps {
  /** Counted from 1. */
  step: number;
  steps: number;
  onBack: () => void;
}

function StepHeader({ step, steps, onBack }: StepHeaderProps) {
  const t = useMessages();
  const styles = useStyles();
  useAndroidBack(onBack);

  return (
    <HeaderBar leading={<IconButton icon="back" label={t.common.back} onPress={onBack} />}>
      <Row accessible role="img" aria-label={t.profile.step(step, steps)} gap="sm">
        {Array.from({ length: steps }, (_, index) => (
          <View key={index} style={[styles.mark, index < step && styles.reached]} />
        ))}
      </Row>
    </HeaderBar>
  );
}

const STEPS = [
  {
    name: 'aboutYou',
    mood: 'happy',
    Fields: AboutYouCard,
    asks: ['sex', 'birthDate', 'heightCm', 'weightKg'],
  },
  { name: 'activity', mood: 'curious', Fields: ActivityCard, asks: ['activity'] },
  { name: 'goal', mood: 'cheering', Fields: GoalCard, asks: ['targetWeightKg', 'targetDate'] },
] as const;

export function OnboardingScreen() {
  const t = useMessages();
  const form = useProfileForm(null);
  const [stepNumber, setStepNumber] = useState(0);

  const step = STEPS[stepNumber - 1];
  if (!step) return <Welcome onStart={() => setStepNumber(1)} />;

  const isLast = stepNumber === STEPS.length;
  const { title, prompt } = t.profile.steps[step.name];

  const footer = isLast ? (
    <>
      <TargetPreview plan={form.output} isGoalRefused={form.isGoalRefused} />
      <SubmitButton form={form} label={t.profile.finish} />
    </>
  ) : (
    <Button
      label={t.common.next}
      onPress={() => form.check(step.asks) && setStepNumber(stepNumber + 1)}
    />
  );

  return (
    <FormLayout
      key={step.name}
      header={
        <StepHeader
          step={stepNumber}
          steps={STEPS.length}
          onBack={() => setStepNumber(stepNumber - 1)}
        />
      }
      footer={footer}
    >
      <Heading variant="figure" centered>
        {title}
      </Heading>
      <Speech mood={step.mood} text={prompt} />
      <step.Fields form={form} />
    </FormLayout>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  mark: { width: 36, height: 8, borderRadius: radius.pill, backgroundColor: colors.accentSoft },
  reached: { backgroundColor: colors.accent },
}));
