import { ScrollView, StyleSheet } from 'react-native';
import type { Chain } from '../../domain/chain';
import { SHELVES, type Shelf } from '../../domain/offer';
import { useMessages } from '../../i18n/language-context';
import { Chip } from '../../ui/chip';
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

  // One line however narrow the screen, since the keyboard leaves little room for rows.
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.line}
      contentContainerStyle={styles.bar}
    >
      <ChipGroup
        label={t.food.shelf}
        options={SHELVES.map((value) => ({ value, label: t.food.shelves[value] }))}
        value={shelf}
        onChange={onChange}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 0, flexShrink: 0 },
  bar: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
