import { AIMS } from '../../core/goals/goal';
import { goalDateRange } from '../../core/goals/goal-plan';
import { addDays, daysBetween } from '../../core/time/dates';
import { useMessages } from '../../i18n/language-context';
import { FigureField } from '../../parts/body/figure-field';
import { useToday } from '../../queries/device/clock';
import { Button } from '../../ui/controls/button';
import { ChipGroup } from '../../ui/controls/chip-group';
import { DateField } from '../../ui/forms/picker-fields';
import { Card } from '../../ui/layout/card';
import { Column } from '../../ui/layout/layout';
import { Subtext, Text } from '../../ui/text/text';
import { hasChoiceOfAim, hasGoalWeight } from './profile-schema';
import type { ProfileForm } from './use-profile-form';

const QUICK_GOAL_DAYS = [60, 100, 180];

function WishFields({ form }: { form: ProfileForm }) {
  const t = useMessages();
  const today = useToday();
  const date = form.field('targetDate');
  const daysAhead = daysBetween(today, date.value);
  const needsCount = daysAhead > 0 && !QUICK_GOAL_DAYS.includes(daysAhead);

  const { safeDate, startDate } = form;

  return (
    <>
      <FigureField
        label={t.goal.targetWeight}
        input={form.inputs.weight}
        {...form.field('targetWeightKg')}
      />
      {safeDate !== null && (
        <Button
          emphasis="soft"
          label={t.goal.aimFor(t.dates.dayWithYear(safeDate))}
          onPress={() => date.onChange(safeDate)}
        />
      )}
      <Column gap="xs">
        <DateField
          label={t.goal.targetDate}
          range={goalDateRange(today)}
          hint={needsCount ? t.goal.inDays(daysAhead) : undefined}
          {...date}
        />
        <ChipGroup
          label={t.goal.targetDate}
          options={QUICK_GOAL_DAYS.map((days) => ({
            value: addDays(today, days),
            label: t.goal.inDays(days),
          }))}
          {...date}
        />
      </Column>
      {startDate !== null && (
        <FigureField
          label={t.goal.startWeight}
          input={form.inputs.weight}
          hint={t.goal.startedOn(t.dates.dayWithYear(startDate))}
          {...form.field('startWeightKg')}
        />
      )}
    </>
  );
}

export function GoalCard({ form }: { form: ProfileForm }) {
  const t = useMessages();
  const today = useToday();

  if (!hasChoiceOfAim(form.values, today)) {
    return (
      <Card>
        <Text bold>{t.goal.aims.maintain}</Text>
        <Subtext>{t.goal.minorsMaintain}</Subtext>
      </Card>
    );
  }

  return (
    <Card>
      <ChipGroup
        label={t.goal.title}
        options={AIMS.map((aim) => ({ value: aim, label: t.goal.aims[aim] }))}
        {...form.field('aim')}
      />
      {hasGoalWeight(form.values, today) && <WishFields form={form} />}
    </Card>
  );
}
