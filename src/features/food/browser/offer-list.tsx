import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { splitAmount } from '../../../core/amounts/typed-amount';
import type { OfferRequest, OfferSection } from '../../../core/offers/offer';
import { useMessages } from '../../../i18n/language-context';
import { Button } from '../../../ui/controls/button';
import { Chip } from '../../../ui/controls/chip';
import { Column, Row } from '../../../ui/layout/layout';
import { CardList } from '../../../ui/lists/card-list';
import { EmptyState } from '../../../ui/status/empty-state';
import { Caption } from '../../../ui/text/text';
import { space } from '../../../ui/theme/tokens';
import { OfferRow, type OfferHandlers } from './offer-row';
import { OnlineLookup } from './online-lookup';

export interface OfferListProps extends OfferHandlers {
  offers: OfferRequest & { sections: readonly OfferSection[] };
  onCreate: () => void;
}

const NEW_SET_SERVINGS = { dish: 2, meal: null };

function ListHeader({ offers: { shelf, query, isFoodsOnly }, onCreate }: OfferListProps) {
  const t = useMessages();
  const navigation = useNavigation();

  function renderMaker(kind: 'dish' | 'meal') {
    const set = { name: query, servings: NEW_SET_SERVINGS[kind], helpings: [] };
    const create = () => navigation.navigate('FoodSet', { set });

    return <Chip icon="add" label={t.meals[kind].name} onPress={create} />;
  }

  if (shelf === 'mine') {
    return (
      <Row wrap style={styles.makers}>
        <Chip icon="add" label={t.food.custom} onPress={onCreate} />
        {!isFoodsOnly && renderMaker('dish')}
        {!isFoodsOnly && renderMaker('meal')}
      </Row>
    );
  }
  if (shelf !== 'all' || query !== '') return null;

  return (
    <Caption style={styles.tips}>
      {t.food.amountTip}
      {!isFoodsOnly && `\n${t.food.kcalTip}`}
    </Caption>
  );
}

/** What to try when the food is not in the list. */
function ListFooter({ offers: { shelf, query }, onCreate, onBrowse }: OfferListProps) {
  const t = useMessages();
  const { words } = splitAmount(query);
  // A lookup starts afresh with each query, which can wait until the rows are drawn.
  const lookupKey = useDeferredValue(words);
  if (query === '' && shelf !== 'all') return null;

  return (
    <Column gap="sm" style={styles.footer}>
      {shelf === 'all' && query !== '' && <OnlineLookup key={lookupKey} words={words} />}
      {shelf !== 'all' && (
        <Button
          emphasis="soft"
          icon="search"
          label={t.food.searchAll}
          onPress={() => onBrowse('all')}
        />
      )}
      <Button emphasis="soft" icon="add" label={t.food.createCustom} onPress={onCreate} />
    </Column>
  );
}

export function OfferList(props: OfferListProps) {
  const { offers, onAdd, onOpen, onBrowse } = props;
  const { shelf, query, sections } = offers;
  const t = useMessages();
  const shelfId = typeof shelf === 'object' ? shelf.id : shelf;
  const isOwnShelf = query === '' && (shelf === 'mine' || shelf === 'favourites');

  return (
    <CardList
      sections={sections.map((section) => ({
        title: section.title && t.food.sections[section.title],
        data: section.offers,
      }))}
      page={`${shelfId} ${query}`}
      renderRow={(offer) => (
        <OfferRow offer={offer} onAdd={onAdd} onOpen={onOpen} onBrowse={onBrowse} />
      )}
      header={<ListHeader {...props} />}
      footer={<ListFooter {...props} />}
      empty={
        <EmptyState mood="curious" {...(isOwnShelf ? t.food.empty[shelf] : t.food.notFound)} />
      }
    />
  );
}

const styles = StyleSheet.create({
  makers: { columnGap: 6, paddingBottom: space.xs },
  tips: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  footer: { paddingBottom: space.md },
});
