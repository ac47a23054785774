import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Draft } from '../../domain/draft';
import type { Food } from '../../domain/food';
import type { FoodEntry } from '../../domain/food-entry';
import { findPeriod } from '../../domain/period';
import { useMessages } from '../../i18n/language-context';
import { periodName } from '../../i18n/names';
import type { ScreenProps } from '../../routes';
import { useSetup } from '../../state/setup';
import { Chip } from '../../ui/chip';
import { ChipGroup } from '../../ui/chip-group';
import { useLeave } from '../../ui/form/use-leave';
import { Header } from '../../ui/header';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { space } from '../../ui/theme/tokens';
import { useToast } from '../../ui/toast';
import { AllFoods, MyFoods } from './food-lists';
import { LogFoodSheet } from './log-food-sheet';

const SHELVES = ['all', 'mine'] as const;

export function AddFoodScreen({ route, navigation }: ScreenProps<'AddFood'>) {
  const { date, periodId, endsOnLog, createdFood } = route.params;
  const t = useMessages();
  const toast = useToast();
  const showLog = () => navigation.popTo('Tabs', { screen: 'Log', params: {} });
  const leave = useLeave(endsOnLog ? showLog : undefined);
  const { periods } = useSetup();
  const [query, setQuery] = useState('');
  const [shelf, setShelf] = useState<(typeof SHELVES)[number]>('all');
  const [tappedFood, setTappedFood] = useState<Food>();
  const [loggedCount, setLoggedCount] = useState(0);

  const food = tappedFood ?? createdFood;
  const Foods = shelf === 'all' ? AllFoods : MyFoods;
  const nameOf = (id: number | null) => periodName(findPeriod(periods, id), t);

  const create = (name: string) =>
    navigation.navigate('CustomFood', { name, returnTo: route.params });

  function closeSheet() {
    setTappedFood(undefined);
    if (createdFood) navigation.setParams({ createdFood: undefined });
  }

  function finish(entry: Draft<FoodEntry>, wantsMore: boolean) {
    const text = t.food.logged(entry.name, nameOf(entry.periodId));

    if (wantsMore) {
      closeSheet();
      setQuery('');
      setLoggedCount(loggedCount + 1);
      toast.saved(text);
    } else {
      leave.saved(text);
    }
  }

  return (
    <Screen
      header={
        <Header
          title={periodId === undefined ? t.food.add : nameOf(periodId)}
          subtitle={t.dates.day(date)}
        />
      }
    >
      <SearchField key={loggedCount} autoFocus label={t.food.search} onChange={setQuery} />
      <Row wrap justify="space-between" style={styles.shelves}>
        <ChipGroup
          label={t.food.shelf}
          options={SHELVES.map((value) => ({ value, label: t.food.shelves[value] }))}
          value={shelf}
          onChange={setShelf}
        />
        <Chip icon="add" label={t.food.custom} onPress={() => create(query)} />
      </Row>
      <Foods query={query} onPick={setTappedFood} onCreate={create} />

      {food && (
        <LogFoodSheet
          food={food}
          date={date}
          periodId={periodId}
          onLogged={finish}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  shelves: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
