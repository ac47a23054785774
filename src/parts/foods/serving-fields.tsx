import { z } from 'zod';
import { withPortion } from '../../core/amounts/change-portion';
import { partsOf, withParts } from '../../core/foods/dish-parts';
import { isBareWeight, type Food, type Portion } from '../../core/foods/food';
import {
  inGrams,
  kcalOf,
  oneOf,
  QUANTITY,
  type AmountUnit,
  type Serving,
} from '../../core/foods/serving';
import { oncePerItem } from '../../core/text/lazy';
import { useMessages } from '../../i18n/language-context';
import { portionText } from '../../i18n/names';
import type { Messages } from '../../i18n/translations';
import { Chip } from '../../ui/controls/chip';
import { ChipGroup } from '../../ui/controls/chip-group';
import { numberText, requiredNumber } from '../../ui/forms/schemas';
import { StepperField } from '../../ui/forms/stepper-field';
import type { FieldBinding } from '../../ui/forms/use-form';
import { DishPartChips } from './dish-part-chips';
import { Kcal } from './kcal';
import { NutrientTotals } from './nutrient-totals';

const STEP = { portion: 0.5, gram: 10 };

export const servingValues = ({ portion, unit, quantity }: Serving) => ({
  portion,
  unit,
  quantity: numberText(quantity),
});

type ServingValues = ReturnType<typeof servingValues>;

/** The quantity's limits depend on its unit. It is built once, and not each time that a sheet opens. */
export const servingSchema = oncePerItem((t: Messages) => {
  const countedIn = (unit: AmountUnit) =>
    z.object({
      unit: z.literal(unit),
      quantity: requiredNumber(QUANTITY[unit], t),
      portion: z.custom<Portion>(),
    });

  return z.discriminatedUnion('unit', [countedIn('portion'), countedIn('gram')]);
});

interface ServingFieldsProps {
  form: {
    values: ServingValues;
    output: Serving | null;
    field: (name: 'quantity') => FieldBinding<string>;
    change: (changes: Partial<ServingValues>) => void;
  };
  portions: readonly Portion[];
  /** For the parts of a dish. An entry's food may be gone. */
  food?: Food | null;
  autoFocus?: boolean;
}

/** Which portion and how many, or how many grams, with what that comes to. */
export function ServingFields({ form, portions, food, autoFocus }: ServingFieldsProps) {
  const t = useMessages();
  const { values, output: serving, change } = form;
  const { unit, portion } = values;

  const serve = (next: Serving) => change(servingValues(next));

  const parted = food && unit === 'portion' ? partsOf(food, portion) : null;
  const listed = (wanted?: Portion) => portions.find(({ id }) => id === wanted?.id);

  function choosePortion(chosen: Portion) {
    const next = withPortion(serving ?? oneOf(portion), chosen);
    const keepsParts =
      food && parted && chosen.id !== parted.whole.id && food.portions.includes(chosen);
    serve(keepsParts ? { ...next, portion: withParts(food, chosen, parted.choices) } : next);
  }

  return (
    <>
      <ChipGroup
        label={t.food.portion}
        options={portions
          .filter((each) => !isBareWeight(each))
          .map((each) => ({ value: each, label: portionText(each) }))}
        value={unit === 'gram' ? null : (listed(portion) ?? listed(parted?.whole) ?? null)}
        onChange={choosePortion}
      >
        {portion.grams !== null && (
          <Chip
            label={t.food.inGrams}
            selected={unit === 'gram'}
            onPress={() => serve(inGrams(serving ?? oneOf(portion)))}
          />
        )}
      </ChipGroup>
      {food && parted && (
        <DishPartChips
          food={food}
          choices={parted.choices}
          onChange={(choices) => change({ portion: withParts(food, parted.whole, choices) })}
        />
      )}

      <StepperField
        autoFocus={autoFocus}
        label={t.food.quantity}
        unit={unit === 'gram' ? 'g' : undefined}
        range={QUANTITY[unit]}
        step={STEP[unit]}
        result={<Kcal variant="figure" value={serving && kcalOf(serving)} />}
        {...form.field('quantity')}
      />
      <NutrientTotals servings={serving ? [serving] : []} />
    </>
  );
}
