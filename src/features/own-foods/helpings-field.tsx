import { useState, type ComponentProps } from 'react';
import type { Helping } from '../../core/entries/food-entry';
import { kcalOf } from '../../core/foods/serving';
import { formatKcal } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { helpingText } from '../../i18n/names';
import { FoodPicture } from '../../parts/foods/food-picture';
import { HelpingSheet } from '../../parts/foods/helping-sheet';
import { Kcal } from '../../parts/foods/kcal';
import { usePortionsOf } from '../../queries/food/offers';
import { IconButton, IconDisc } from '../../ui/controls/icon-button';
import type { FieldBinding } from '../../ui/forms/use-form';
import { Card } from '../../ui/layout/card';
import { ListRow } from '../../ui/lists/list-row';
import { SectionTitle } from '../../ui/lists/section-title';
import { Text } from '../../ui/text/text';

function AmountSheet(props: Omit<ComponentProps<typeof HelpingSheet>, 'portions'>) {
  return <HelpingSheet {...props} {...usePortionsOf(props.helping)} />;
}

interface HelpingsFieldProps extends FieldBinding<readonly Helping[]> {
  kind: 'dish' | 'meal';
  onAdd: () => void;
  onPaste: () => void;
}

/** The foods of a dish or a meal. A tap on one changes its amount. */
export function HelpingsField({
  kind,
  value,
  error,
  onChange,
  onAdd,
  onPaste,
}: HelpingsFieldProps) {
  const t = useMessages();
  const [opened, setOpened] = useState<Helping>();
  const close = () => setOpened(undefined);

  function replaceOpened(changed: Helping) {
    onChange(value.map((helping) => (helping === opened ? changed : helping)));
    close();
  }

  function renderRow(helping: Helping, index: number) {
    const kcal = kcalOf(helping);

    return (
      <ListRow
        key={index}
        title={helping.name}
        leading={<FoodPicture food={helping} />}
        detail={helpingText(helping)}
        spoken={formatKcal(kcal)}
        figure={<Kcal variant="body" value={kcal} />}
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
      <SectionTitle>{t.meals[kind].foods}</SectionTitle>
      {error !== undefined && (
        <Text role="alert" variant="label" color="danger" centered>
          {error}
        </Text>
      )}
      <Card flush>
        {value.map(renderRow)}
        <ListRow
          title={t.meals[kind].addFood}
          leading={<IconDisc icon="add" emphasis="soft" />}
          onPress={onAdd}
        />
        {kind === 'dish' && (
          <ListRow
            title={t.meals.recipe.paste}
            leading={<IconDisc icon="paste" emphasis="soft" />}
            onPress={onPaste}
          />
        )}
      </Card>
      {opened && <AmountSheet helping={opened} onDone={replaceOpened} onClose={close} />}
    </>
  );
}
