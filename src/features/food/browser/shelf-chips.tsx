import { StyleSheet } from 'react-native';
import type { Chain } from '../../../core/catalogue/chain';
import { SHELVES, type Shelf } from '../../../core/offers/offer';
import { useMessages } from '../../../i18n/language-context';
import { Chip } from '../../../ui/controls/chip';
import { ChipBar } from '../../../ui/controls/chip-bar';
import { ChipGroup } from '../../../ui/controls/chip-group';
import { Column, Row } from '../../../ui/layout/layout';
import { useAndroidBack } from '../../../ui/overlays/use-android-back';
import { Heading } from '../../../ui/text/text';
import { space } from '../../../ui/theme/tokens';

function MenuHeading({ chain, onBack }: { chain: Chain; onBack: () => void }) {
  const t = useMessages();
  useAndroidBack(onBack);

  return (
    <Row gap="md" style={styles.bar}>
      <Chip icon="previous" label={t.food.shelves.chains} onPress={onBack} />
      <Column grow>
        <Heading numberOfLines={2}>{chain.name}</Heading>
      </Column>
    </Row>
  );
}

export function ShelfChips({
  shelf,
  onChange,
}: {
  shelf: Shelf;
  onChange: (shelf: Shelf) => void;
}) {
  const t = useMessages();
  if (typeof shelf === 'object')
    return <MenuHeading chain={shelf} onBack={() => onChange('chains')} />;

  return (
    <ChipBar>
      <ChipGroup
        label={t.food.shelf}
        options={SHELVES.map((value) => ({ value, label: t.food.shelves[value] }))}
        value={shelf}
        onChange={onChange}
      />
    </ChipBar>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
