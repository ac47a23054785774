import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Food } from '../../domain/food';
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
import { AllFoods, MyFoods } from './food-lists';
import { LogFoodSheet } from './log-food-sheet';

const SHELVES = ['all', 'mine'] as const;

export function AddFoodScreen({ route, navigation }: ScreenProps<'AddFood'>) {
  const { date, periodId, endsOnLog, createdFood } = route.params;
  const t = useMessages();
  const showLog = () => navigation.popTo('Tabs', { screen: 'Log', params: {} });
  const leave = useLeave(endsOnLog ? showLog : undefined);
  const { periods } = useSetup();
  const [query, setQuery] = useState('');
  const [shelf, setShelf] = useState<(typeof SHELVES)[number]>('all');
  const [tappedFood, setTappedFood] = useState<Food>();

  const food = tappedFood ?? createdFood;
  const Foods = shelf === 'all' ? AllFoods : MyFoods;
  const nameOf = (id: number | null) => periodName(findPeriod(periods, id), t);

  const create = (name: string) =>
    navigation.navigate('CustomFood', { name, returnTo: route.params });

  function closeSheet() {
    setTappedFood(undefined);
    if (createdFood) navigation.setParams({ createdFood: undefined });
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
      <SearchField autoFocus label={t.food.search} onChange={setQuery} />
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
          onLogged={(entry) => leave.saved(t.food.logged(entry.name, nameOf(entry.periodId)))}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  shelves: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
