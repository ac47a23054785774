import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { bareHelping } from '../../../core/entries/food-entry';
import { useMessages } from '../../../i18n/language-context';
import { tallyText } from '../../../i18n/names';
import { IconDisc } from '../../../ui/controls/icon-button';
import { ListRow } from '../../../ui/lists/list-row';
import { Sheet } from '../../../ui/overlays/sheet';
import { MealTransferForm, TRANSFERS, type MealTransferProps } from './meal-transfer-form';

type MealMenuProps = Omit<MealTransferProps, 'transfer'> & { title: string };

/** What can be done with all of a period's entries at once. */
export function MealMenu({ title, ...meal }: MealMenuProps) {
  const { entries, onClose } = meal;
  const t = useMessages();
  const navigation = useNavigation();
  const [transfer, setTransfer] = useState<MealTransferProps['transfer']>();
  const sheet = { subtitle: tallyText(entries, t), onClose };

  function saveAsMeal() {
    onClose();
    navigation.navigate('FoodSet', {
      set: { name: '', servings: null, helpings: entries.map(bareHelping) },
    });
  }

  if (transfer) {
    return (
      <Sheet key={transfer} title={t.meals[transfer].title} {...sheet}>
        <MealTransferForm transfer={transfer} {...meal} />
      </Sheet>
    );
  }

  return (
    <Sheet title={title} {...sheet}>
      {TRANSFERS.map((each) => (
        <ListRow
          key={each}
          title={t.meals[each].title}
          leading={<IconDisc icon={each} emphasis="soft" />}
          onPress={() => setTransfer(each)}
        />
      ))}
      <ListRow
        title={t.meals.saveAs}
        leading={<IconDisc icon="meal" emphasis="soft" />}
        onPress={saveAsMeal}
      />
    </Sheet>
  );
}
