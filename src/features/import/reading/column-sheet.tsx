import { Fragment, useState } from 'react';
import { COLUMNS, isTimed, type Meaning } from '../../../core/import/reading/meanings';
import type { Column } from '../../../core/import/reading/reading';
import { BUILT_IN_MEASURE_IDS } from '../../../core/measures/measure';
import { NUTRIENT_KEYS } from '../../../core/nutrients/nutrients';
import { meaningName, unitName } from '../../../i18n/import-text';
import { useMessages } from '../../../i18n/language-context';
import { Button } from '../../../ui/controls/button';
import { ChipBar } from '../../../ui/controls/chip-bar';
import { ChipGroup } from '../../../ui/controls/chip-group';
import { Segments } from '../../../ui/controls/segments';
import { SectionTitle } from '../../../ui/lists/section-title';
import { Sheet, SheetBody } from '../../../ui/overlays/sheet';

const MEASURES = [...BUILT_IN_MEASURE_IDS, 'diastolic', 'ownMeasure'] as const;

/** The rest are found only in the diary's own export, which is always understood. */
const OFFERED = [
  ['row', [null, 'date', 'time', 'year', 'month', 'memo', 'person', 'utcOffset', 'deleted']],
  ['body', ['weight', 'bodyFat', 'fatMass', ...MEASURES, 'cycle', 'metric']],
  ['food', ['name', 'kcal', 'meal', 'amount', 'unit', 'brand', 'group', 'outline']],
  ['exercise', ['exercise', 'minutes', 'burned', 'met']],
  ['nutrients', [...NUTRIENT_KEYS, 'sodium']],
] as const;

const MEALS = ['breakfast', 'lunch', 'snack', 'dinner'] as const;

interface ColumnSheetProps {
  column: Column;
  title: string;
  detail: string;
  onApply: (column: Column) => void;
  onClose: () => void;
}

export function ColumnSheet({ column, title, detail, onApply, onClose }: ColumnSheetProps) {
  const t = useMessages();
  const [draft, setDraft] = useState(column);
  const { meaning } = draft;
  // An amount is in grams only where the file says so.
  const units = meaning && meaning !== 'amount' ? COLUMNS[meaning].units : [];
  const unit = units.find((each) => each === draft.unit) ?? units[0];
  const hasMeal = meaning !== null && isTimed(meaning);

  // These stay in view, since a chosen meaning can be far down the list.
  const footer = (
    <>
      {units.length > 1 && (
        <Segments
          label={t.import.unit}
          options={units.map((value) => ({ value, label: unitName(value, t) }))}
          value={unit}
          onChange={(chosen) => setDraft({ ...draft, unit: chosen })}
        />
      )}
      {hasMeal && (
        <ChipBar>
          <ChipGroup<string | undefined>
            label={t.import.whichMeal}
            options={[undefined, ...MEALS].map((value) => ({
              value,
              label: t.import.meals[value ?? 'any'],
            }))}
            value={draft.meal}
            onChange={(meal) => setDraft({ ...draft, meal })}
          />
        </ChipBar>
      )}
      <Button
        label={t.import.apply}
        onPress={() => onApply({ ...draft, unit, meal: hasMeal ? draft.meal : undefined })}
      />
    </>
  );

  return (
    <Sheet title={title} subtitle={detail} onClose={onClose}>
      <SheetBody footer={footer}>
        {OFFERED.map(([kind, meanings]) => (
          <Fragment key={kind}>
            <SectionTitle>{t.import.kinds[kind]}</SectionTitle>
            <ChipGroup<Meaning | null>
              label={t.import.kinds[kind]}
              options={meanings.map((value) => ({ value, label: meaningName(value, t) }))}
              value={meaning}
              onChange={(chosen) => setDraft({ ...draft, meaning: chosen })}
            />
          </Fragment>
        ))}
      </SheetBody>
    </Sheet>
  );
}
