import { useState } from 'react';
import type { Helping } from '../../core/entries/food-entry';
import { kcalOf } from '../../core/foods/serving';
import { formatKcal, formatNumber } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { helpingText } from '../../i18n/names';
import { HelpingSheet } from '../../parts/foods/helping-sheet';
import { usePortionsOf } from '../../queries/offers';
import { IconButton, IconDisc } from '../../ui/controls/icon-button';
import type { FieldBinding } from '../../ui/forms/use-form';
import { Card } from '../../ui/layout/card';
import { ListRow } from '../../ui/lists/list-row';
import { SectionTitle } from '../../ui/lists/section-title';
import { Figure } from '../../ui/text/figure';
import { Text } from '../../ui/text/text';

interface AmountSheetProps {
  helping: Helping;
  onDone: (helping: Helping) => void;
}

function AmountSheet({ helping, onDone }: AmountSheetProps) {
  const portions = usePortionsOf(helping);

  return (
    <HelpingSheet
      helping={helping}
      portions={portions}
      onDone={onDone}
      onClose={() => onDone(helping)}
    />
  );
}

interface HelpingsFieldProps extends FieldBinding<readonly Helping[]> {
  label: string;
  addLabel: string;
  onAdd: () => void;
}

/** The foods of a dish or a meal. A tap on one changes its amount. */
export function HelpingsField({
  label,
  addLabel,
  value,
  error,
  onChange,
  onAdd,
}: HelpingsFieldProps) {
  const t = useMessages();
  const [opened, setOpened] = useState<Helping>();

  function replaceOpened(changed: Helping) {
    onChange(value.map((helping) => (helping === opened ? changed : helping)));
    setOpened(undefined);
  }

  function renderRow(helping: Helping, index: number) {
    const kcal = kcalOf(helping);

    return (
      <ListRow
        key={index}
        title={helping.name}
        detail={helpingText(helping)}
        spoken={formatKcal(kcal)}
        figure={<Figure variant="body" value={formatNumber(kcal)} unit="kcal" />}
        onPress={() => setOpened(helping)}
        actions={
          <IconButton
            icon="close"
            emphasis="neutral"
            size={30}
            label={t.meals.remove(helping.name)}
            onPress={() => onChange(value.filter((each) => each !== helping))}
          />
        }
      />
    );
  }

  return (
    <>
      <SectionTitle>{label}</SectionTitle>
      {error !== undefined && (
        <Text role="alert" variant="label" color="danger" centered>
          {error}
        </Text>
      )}
      <Card flush>
        {value.map(renderRow)}
        <ListRow
          title={addLabel}
          leading={<IconDisc icon="add" emphasis="soft" />}
          onPress={onAdd}
        />
      </Card>
      {opened && <AmountSheet helping={opened} onDone={replaceOpened} />}
    </>
  );
}
