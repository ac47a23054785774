import { useRef, useState } from 'react';
import type { ScreenProps } from '../../app/routes';
import { helpingOf, type Helping } from '../../core/entries/food-entry';
import type { Choice } from '../../core/offers/offer';
import { kindOfSet } from '../../core/own-foods/food-set';
import { useMessages } from '../../i18n/language-context';
import { HelpingSheet } from '../../parts/foods/helping-sheet';
import type { SearchFieldHandle } from '../../ui/controls/search-field';
import { Header } from '../../ui/layout/header';
import { Screen } from '../../ui/layout/screen';
import { FoodBrowser } from './browser/food-browser';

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
