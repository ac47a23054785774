import { useState } from 'react';
import type { ScreenProps } from '../../../app/routes';
import { roundTo } from '../../../core/numbers/numbers';
import { NUTRIENTS } from '../../../core/nutrients/nutrients';
import {
  BASES,
  isSameTarget,
  withOwnTarget,
  type Basis,
  type OwnTarget,
} from '../../../core/nutrition/choices';
import {
  amountPer,
  givesEnergy,
  mapEnds,
  ownTargetRange,
  targetOf,
} from '../../../core/nutrition/targets';
import { useMessages } from '../../../i18n/language-context';
import { targetText } from '../../../i18n/nutrient-text';
import { useChangeChoices, useEater, usePlainAllowance } from '../../../queries/food/nutrition';
import { Button } from '../../../ui/controls/button';
import { ChoiceField } from '../../../ui/forms/choice-field';
import { FieldPairs } from '../../../ui/forms/field-pairs';
import { FormScreen } from '../../../ui/forms/form-screen';
import { NumberField } from '../../../ui/forms/text-field';
import { useForm } from '../../../ui/forms/use-form';
import { useLeave } from '../../../ui/forms/use-leave';
import { Card } from '../../../ui/layout/card';
import { Caption, Subtext, Text } from '../../../ui/text/text';
import { targetSchema, targetValues } from './target-schema';

export function NutrientTargetScreen({ route }: ScreenProps<'NutrientTarget'>) {
  const key = route.params.nutrient;
  const t = useMessages();
  const words = t.nutrientTargets;
  const leave = useLeave();
  const eater = useEater();
  const allowance = usePlainAllowance();
  const changeChoices = useChangeChoices();

  const targetWith = (own: OwnTarget | null) =>
    targetOf(key, { ...eater, choices: withOwnTarget(eater.choices, key, own) }, allowance);
  const reference: OwnTarget = { basis: 'amount', min: null, max: null, ...targetWith(null) };

  const form = useForm({
    initialValues: targetValues(eater.choices.own[key] ?? reference),
    schema: targetSchema(key, t),
    async onSave(target) {
      // The default's own figures go on following the user's age and kcal.
      const own = isSameTarget(target, reference) ? null : target;
      await changeChoices((choices) => withOwnTarget(choices, key, own));
      leave.saved();
    },
  });
  const { values, output } = form;
  const unit = { amount: NUTRIENTS[key].unit, percent: '%', perKg: 'g/kg' }[values.basis];

  // A field keeps the text that was typed into it, so other figures need new fields.
  const [timesFilled, setTimesFilled] = useState(0);

  function fillIn(target: OwnTarget) {
    form.change(targetValues(target));
    setTimesFilled(timesFilled + 1);
  }

  function changeBasis(basis: Basis) {
    if (!output) {
      form.change({ basis });
      return;
    }

    const ratio =
      amountPer(output.basis, key, eater, allowance) / amountPer(basis, key, eater, allowance);
    const ends = mapEnds(output, (end) =>
      roundTo(end * ratio, ownTargetRange(key, basis).decimals),
    );
    fillIn({ basis, ...ends });
  }

  return (
    <FormScreen title={t.nutrients[key].short} form={form}>
      <Card>
        {givesEnergy(key) && (
          <ChoiceField
            label={words.basis}
            options={BASES.map((value) => ({ value, label: words.bases[value] }))}
            value={values.basis}
            onChange={changeBasis}
          />
        )}
        <FieldPairs key={timesFilled}>
          <NumberField label={words.min} unit={unit} {...form.field('min')} />
          <NumberField label={words.max} unit={unit} {...form.field('max')} />
        </FieldPairs>
        {output && output.basis !== 'amount' && targetWith(output) && (
          <Text role="status" bold>
            {words.comesTo(targetText(key, targetWith(output), t))}
          </Text>
        )}
        <Caption>{words.blankHint}</Caption>
      </Card>

      {!(output && isSameTarget(output, reference)) && (
        <Card>
          <Subtext>{words.reference(targetText(key, reference, t))}</Subtext>
          <Button emphasis="soft" label={words.reset} onPress={() => fillIn(reference)} />
        </Card>
      )}
    </FormScreen>
  );
}
