import { useState } from 'react';
import type { Chain } from '../../../core/catalogue/chain';
import type { Offer } from '../../../core/offers/offer';
import { useMessages } from '../../../i18n/language-context';
import { useShopSections } from '../../../queries/food/suggestions';
import { SearchField } from '../../../ui/controls/search-field';
import { CardList } from '../../../ui/lists/card-list';
import { ListRow } from '../../../ui/lists/list-row';
import { EmptyState } from '../../../ui/status/empty-state';
import { Loaded } from '../../../ui/status/loaded';

const shopIn = (offer: Offer) =>
  offer.kind === 'chain' && offer.chain.kind !== 'maker' ? offer.chain : [];

export function ChainPicker({ onPick }: { onPick: (chain: Chain) => void }) {
  const t = useMessages();
  const [query, setQuery] = useState('');
  const sectionsQuery = useShopSections(query);

  return (
    <>
      <SearchField label={t.suggestions.searchChains} onChange={setQuery} />
      <Loaded query={sectionsQuery}>
        {(sections) => (
          <CardList
            page={query}
            sections={sections.map(({ title, offers }) => ({
              title: title && t.sections[title],
              data: offers.flatMap(shopIn),
            }))}
            renderRow={(chain) => <ListRow title={chain.name} onPress={() => onPick(chain)} />}
            empty={
              <EmptyState
                mood="curious"
                title={t.suggestions.noChain}
                body={t.suggestions.noChainBody}
              />
            }
          />
        )}
      </Loaded>
    </>
  );
}
