import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { foodOfCustom } from '../../domain/custom-food';
import type { Food } from '../../domain/food';
import { searchCustomFoods } from '../../domain/search/custom-foods';
import { useMessages } from '../../i18n/language-context';
import { useCustomFoods, useFoodOffers, type FoodOffers } from '../../state/foods';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card-list';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { space } from '../../ui/theme/tokens';
import { FoodRow } from './food-row';

interface FoodListProps {
  query: string;
  onPick: (food: Food) => void;
  onCreate: (name: string) => void;
}

function NoFoods({ query, onCreate }: Omit<FoodListProps, 'onPick'>) {
  const t = useMessages();
  const { title, body } = query === '' ? t.food.noneOfMine : t.food.notFound;

  return (
    <EmptyState mood="curious" title={title} body={body}>
      <Button icon="add" label={t.food.createCustom} onPress={() => onCreate(query)} />
    </EmptyState>
  );
}

function OfferedFoods({ query, groups, onPick, onCreate }: FoodListProps & FoodOffers) {
  const t = useMessages();

  return (
    <CardList
      sections={groups.map(({ kind, foods }) => ({
        title: kind === 'results' ? undefined : t.food[kind],
        data: foods,
      }))}
      query={query}
      renderRow={(food) => <FoodRow food={food} onPick={onPick} />}
      empty={<NoFoods query={query} onCreate={onCreate} />}
    />
  );
}

/** The list takes its query from the results, so it is drawn once a keystroke and not twice. */
export function AllFoods({ query, onPick, onCreate }: FoodListProps) {
  return (
    <Loaded query={useFoodOffers(query)}>
      {(offers) => <OfferedFoods {...offers} onPick={onPick} onCreate={onCreate} />}
    </Loaded>
  );
}

export function MyFoods({ query, onPick, onCreate }: FoodListProps) {
  const t = useMessages();
  const navigation = useNavigation();

  return (
    <Loaded query={useCustomFoods()}>
      {(foods) => (
        <CardList
          sections={[{ data: searchCustomFoods(foods, query) }]}
          query={query}
          renderRow={(food) => (
            <Row style={styles.editableRow}>
              <Column grow>
                <FoodRow food={foodOfCustom(food)} onPick={onPick} />
              </Column>
              <IconButton
                icon="edit"
                emphasis="neutral"
                label={t.common.edit(food.name)}
                onPress={() => navigation.navigate('CustomFood', { food })}
              />
            </Row>
          )}
          empty={<NoFoods query={query} onCreate={onCreate} />}
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({ editableRow: { paddingRight: space.sm } });
