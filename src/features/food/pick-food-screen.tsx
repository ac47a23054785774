import { useRef, useState } from 'react';
import { helpingOf, type Helping } from '../../domain/food-entry';
import { kindOfSet } from '../../domain/food-set';
import type { Choice } from '../../domain/offer';
import { useMessages } from '../../i18n/language-context';
import type { ScreenProps } from '../../routes';
import { HelpingSheet } from '../../ui/form/helping-sheet';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import type { SearchFieldHandle } from '../../ui/search-field';
import { FoodBrowser } from './food-browser';

/** Finds a food for a dish or a saved meal, and hands it back to the editor. */
export function PickFoodScreen({ route, navigation }: ScreenProps<'PickFood'>) {
  const { set } = route.params;
  const t = useMessages();
  const search = useRef<SearchFieldHandle>(null);
  const [opened, setOpened] = useState<Choice>();

  function handBack(picked: readonly Helping[]) {
    if (navigation.isFocused()) navigation.popTo('FoodSet', { set, picked });
  }

  return (
    <Screen header={<Header title={t.meals[kindOfSet(set)].addFood} />}>
      <FoodBrowser
        searchRef={search}
        isFoodsOnly
        onOpen={setOpened}
        onAdd={(_, helpings) => handBack(helpings)}
        onCreate={(name) => navigation.navigate('CustomFood', { name })}
      />
      {opened?.kind === 'food' && (
        <HelpingSheet
          helping={helpingOf(opened.food, opened.serving)}
          portions={opened.food.portions}
          onDone={(helping) => handBack([helping])}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Screen>
  );
}
