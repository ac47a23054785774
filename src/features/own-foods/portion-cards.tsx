import { Fragment, useState, type ReactNode } from 'react';
import { labelAndWeight } from '../../core/labels/measure';
import type { LabelReading } from '../../core/labels/read-label';
import { useMessages } from '../../i18n/language-context';
import { FieldPairs } from '../../ui/forms/field-pairs';
import { numberText } from '../../ui/forms/schemas';
import { NumberField, TextField } from '../../ui/forms/text-field';
import type { FieldBinding } from '../../ui/forms/use-form';
import { Card } from '../../ui/layout/card';
import { SectionTitle } from '../../ui/lists/section-title';
import { Caption } from '../../ui/text/text';
import { LabelField } from './label-field';
import { NutrientFields } from './nutrient-fields';
import { valuesOfReading, type PortionValues } from './portion-schema';

interface PortionCardsProps {
  form: {
    field: (name: keyof PortionValues) => FieldBinding<string>;
    change: (changes: Partial<PortionValues>) => void;
  };
  /** Names the food, above its energy. */
  heading: ReactNode;
  /** One more field, beside the weight. */
  extra?: ReactNode;
}

/** The figures of one portion, typed or read from a label's text. */
export function PortionCards({ form: { field, change }, heading, extra }: PortionCardsProps) {
  const t = useMessages();
  // A field keeps its own text, so it is made anew to show what was read.
  const [readings, setReadings] = useState(0);

  function fill(reading: LabelReading) {
    change(valuesOfReading(reading));
    setReadings(readings + 1);
  }

  return (
    <>
      <Card>
        {heading}
        <LabelField onRead={fill} />
        <FieldPairs key={readings}>
          <NumberField label={t.food.energy} unit="kcal" {...field('kcal')} />
          <TextField label={t.food.portion} placeholder={t.food.oneServing} {...field('label')} />
        </FieldPairs>
      </Card>

      <SectionTitle>{t.food.details}</SectionTitle>
      <Card>
        <Caption>{t.food.detailsHint}</Caption>
        <Fragment key={readings}>
          <NutrientFields field={field} />
          <FieldPairs>
            <NumberField
              label={t.food.portionWeight}
              unit="g"
              placeholder={numberText(labelAndWeight(field('label').value).grams)}
              {...field('grams')}
            />
            {extra}
          </FieldPairs>
        </Fragment>
      </Card>
    </>
  );
}
