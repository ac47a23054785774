import { useState } from 'react';
import { useMessages } from '../../i18n/language-context';
import { Speech } from '../../ui/characters/speech';
import { Button } from '../../ui/controls/button';
import { FormLayout } from '../../ui/forms/form-layout';
import { SubmitButton } from '../../ui/forms/submit-button';
import { Text } from '../../ui/text/text';
import { AboutYouCard } from './about-you-card';
import { ActivityCard } from './activity-card';
import { GoalCard } from './goal-card';
import { StepHeader } from './step-header';
import { TargetPreview } from './target-preview';
import { useProfileForm } from './use-profile-form';
import { Welcome } from './welcome';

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
      <TargetPreview form={form} />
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
      <Text role="heading" variant="figure" centered>
        {title}
      </Text>
      <Speech mood={step.mood} text={prompt} />
      <step.Fields form={form} />
    </FormLayout>
  );
}
