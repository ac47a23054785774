import { isBareWeight, type Portion } from '../../domain/food';
import { inGrams, nutrientsOf, oneOf, QUANTITY, type Serving } from '../../domain/serving';
import { formatNumber } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { portionText } from '../../i18n/names';
import { Chip } from '../../ui/chip';
import { ChipGroup } from '../../ui/chip-group';
import { Figure } from '../../ui/figure';
import { numberText } from '../../ui/form/schemas';
import { StepperField } from '../../ui/form/stepper-field';
import { NutrientTotals } from '../../ui/nutrient-totals';
import type { EntryForm } from './use-entry-form';

const STEP = { portion: 0.5, gram: 10 };

interface ServingFieldsProps {
  form: EntryForm;
  portions: readonly Portion[];
}

/** Which portion and how many, or how many grams, with what that comes to. */
export function ServingFields({ form, portions }: ServingFieldsProps) {
  const t = useMessages();
  const { unit, portion } = form.values;
  const entry = form.output;

  const serve = ({ portion, unit, quantity }: Serving) =>
    form.change({ portion, unit, quantity: numberText(quantity) });

  function choosePortion(chosen: Portion) {
    if (unit === 'portion') form.change({ portion: chosen });
    else serve(oneOf(chosen));
  }

  return (
    <>
      <ChipGroup
        label={t.food.portion}
        options={portions
          .filter((each) => !isBareWeight(each))
          .map((each) => ({ value: each, label: portionText(each) }))}
        value={portions.find(({ label }) => unit === 'portion' && label === portion.label) ?? null}
        onChange={choosePortion}
      >
        {portion.grams !== null && (
          <Chip
            label={t.food.inGrams}
            selected={unit === 'gram'}
            onPress={() => serve(inGrams(entry ?? oneOf(portion)))}
          />
        )}
      </ChipGroup>

      <StepperField
        label={t.food.quantity}
        unit={unit === 'gram' ? 'g' : undefined}
        range={QUANTITY[unit]}
        step={STEP[unit]}
        result={
          <Figure
            variant="figure"
            value={entry && formatNumber(nutrientsOf(entry).kcal)}
            unit="kcal"
          />
        }
        {...form.field('quantity')}
      />
      <NutrientTotals servings={entry ? [entry] : []} />
    </>
  );
}
