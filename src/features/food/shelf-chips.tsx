import { StyleSheet } from 'react-native';
import type { Chain } from '../../domain/chain';
import { SHELVES, type Shelf } from '../../domain/offer';
import { useMessages } from '../../i18n/language-context';
import { Chip } from '../../ui/chip';
import { ChipBar } from '../../ui/chip-bar';
import { ChipGroup } from '../../ui/chip-group';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme/tokens';
import { useAndroidBack } from '../../ui/use-android-back';

function MenuHeading({ chain, onBack }: { chain: Chain; onBack: () => void }) {
  const t = useMessages();
  useAndroidBack(onBack);

  return (
    <Row gap="md" style={styles.bar}>
      <Chip icon="previous" label={t.food.shelves.chains} onPress={onBack} />
      <Column grow>
        <Text role="heading" variant="heading" numberOfLines={2}>
          {chain.name}
        </Text>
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
