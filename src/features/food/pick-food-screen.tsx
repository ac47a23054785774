import { CommonActions } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { ScreenProps } from '../../app/routes';
import { helpingOf, type Helping } from '../../core/entries/food-entry';
import type { Choice } from '../../core/offers/offer';
import { useMessages } from '../../i18n/language-context';
import { HelpingSheet } from '../../parts/foods/helping-sheet';
import type { SearchFieldHandle } from '../../ui/controls/search-field';
import { Header } from '../../ui/layout/header';
import { TypingScreen } from '../../ui/layout/screen';
import { AdditionsTray } from './additions-tray';
import { FoodBrowser } from './browser/food-browser';

/** Finds the foods of a dish or a saved meal, one after another. */
export function PickFoodScreen({ route, navigation }: ScreenProps<'PickFood'>) {
  const { kind, editorKey } = route.params;
  const t = useMessages();
  const search = useRef<SearchFieldHandle>(null);
  const [opened, setOpened] = useState<Choice>();
  const [picked, setPicked] = useState<readonly Helping[]>([]);

  // The editor is told at once, so that it has them however this screen is left.
  function change(helpings: readonly Helping[]) {
    setPicked(helpings);
    navigation.dispatch({ ...CommonActions.setParams({ picked: helpings }), source: editorKey });
  }

  function add(helpings: readonly Helping[]) {
    change([...picked, ...helpings]);
    setOpened(undefined);
    if (search.current?.query) search.current.clear();
  }

  return (
    <TypingScreen
      header={<Header title={t.meals[kind].addFood} />}
      footer={
        picked.length > 0 ? (
          <AdditionsTray
            additions={picked.map((helping) => ({ name: helping.name, helpings: [helping] }))}
            onUndo={() => change(picked.slice(0, -1))}
            onDone={() => navigation.goBack()}
          />
        ) : undefined
      }
    >
      <FoodBrowser
        searchRef={search}
        isFoodsOnly
        onOpen={setOpened}
        onAdd={(_, helpings) => add(helpings)}
        onCreate={(name) => navigation.navigate('CustomFood', { name })}
      />
      {opened?.kind === 'food' && (
        <HelpingSheet
          helping={helpingOf(opened.food, opened.serving)}
          portions={opened.food.portions}
          food={opened.food}
          onDone={(helping) => add([helping])}
          onClose={() => setOpened(undefined)}
        />
      )}
    </TypingScreen>
  );
}
