import { useState, type ComponentProps } from 'react';
import {
  BASIC_NUTRIENTS,
  NUTRIENT_KEYS,
  NUTRIENTS,
  type NutrientKey,
} from '../../core/nutrients/nutrients';
import { useMessages } from '../../i18n/language-context';
import { Button } from '../../ui/controls/button';
import { FieldPairs } from '../../ui/forms/field-pairs';
import { NumberField } from '../../ui/forms/text-field';

type FieldProps = Omit<ComponentProps<typeof NumberField>, 'label' | 'unit'>;

/** A label's four nutrients and any other that has been filled in. The rest are a tap away. */
export function NutrientFields({ field }: { field: (key: NutrientKey) => FieldProps }) {
  const t = useMessages();
  const [opened, setOpened] = useState(BASIC_NUTRIENTS);

  // Remembered, so that a field does not vanish while it is being corrected.
  const shown = NUTRIENT_KEYS.filter((key) => opened.includes(key) || field(key).value !== '');
  if (shown.length > opened.length) setOpened(shown);

  return (
    <>
      <FieldPairs>
        {shown.map((key) => (
          <NumberField
            key={key}
            label={t.nutrients[key].short}
            unit={NUTRIENTS[key].unit}
            {...field(key)}
          />
        ))}
      </FieldPairs>
      {shown.length < NUTRIENT_KEYS.length && (
        <Button
          label={t.food.moreNutrients}
          emphasis="soft"
          onPress={() => setOpened(NUTRIENT_KEYS)}
        />
      )}
    </>
  );
}
