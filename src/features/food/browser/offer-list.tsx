import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { OfferRequest, OfferSection, SectionTitle } from '../../../core/offers/offer';
import { useMessages } from '../../../i18n/language-context';
import { Button } from '../../../ui/controls/button';
import { Column } from '../../../ui/layout/layout';
import { CardList } from '../../../ui/lists/card-list';
import { EmptyState } from '../../../ui/status/empty-state';
import { space } from '../../../ui/theme/tokens';
import { CatalogueNotice } from './catalogue-notice';
import { ListHeader, type ListHeaderProps } from './list-header';
import { OfferRow, type OfferHandlers } from './offer-row';
import { PartChips } from './part-chips';

export interface OfferListProps extends OfferHandlers, Pick<ListHeaderProps, 'onFound'> {
  offers: OfferRequest & { sections: readonly OfferSection[]; hasCatalogue: boolean };
  /** Another answer to the query, above the rows. */
  lead?: ReactNode;
}

/** What to try when the food is not in the list. */
function ListFooter({ offers: { shelf, query, sections }, onCreate, onBrowse }: OfferListProps) {
  const t = useMessages();
  // The row of a code or of typed figures leads to a new food itself.
  const isAnswered = ['barcode', 'figures'].includes(sections[0]?.offers[0]?.kind ?? '');
  if (isAnswered || (query === '' && shelf !== 'all')) return null;

  return (
    <Column gap="sm" style={styles.footer}>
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
  const { offers, lead, onAdd, onOpen, onBrowse, onCreate, onAttach, onFound } = props;
  const { shelf, query, sections, hasCatalogue } = offers;
  const t = useMessages();
  const page = `${typeof shelf === 'object' ? shelf.id : shelf} ${query}`;
  const isOwnShelf = query === '' && (shelf === 'mine' || shelf === 'favourites');
  const isLeadAlone = Boolean(lead) && sections.length === 0;

  const [chosen, setChosen] = useState<{ page: string; part: SectionTitle | null }>();
  const part = chosen?.page === page ? chosen.part : null;
  const parts = sections.flatMap(({ title, offers: rows }) =>
    title && rows.length > 0 ? title : [],
  );
  const isDivided = (shelf === 'chains' || typeof shelf === 'object') && parts.length > 2;

  return (
    <CardList
      sections={sections
        .filter(({ title }) => part === null || title === part)
        .map((section) => ({
          title: section.title && t.sections[section.title],
          data: section.offers,
        }))}
      page={page}
      renderRow={(offer) => (
        <OfferRow offer={offer} {...{ onAdd, onOpen, onBrowse, onCreate, onAttach }} />
      )}
      header={
        <>
          {!hasCatalogue && <CatalogueNotice />}
          {lead}
          {isDivided && (
            <PartChips
              parts={parts}
              value={part}
              onChange={(next) => setChosen({ page, part: next })}
            />
          )}
          {!isLeadAlone && <ListHeader request={offers} onCreate={onCreate} onFound={onFound} />}
        </>
      }
      footer={isLeadAlone ? undefined : <ListFooter {...props} />}
      empty={
        !lead && (isOwnShelf || hasCatalogue) ? (
          <EmptyState mood="curious" {...(isOwnShelf ? t.food.empty[shelf] : t.food.notFound)} />
        ) : undefined
      }
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingBottom: space.md } });
