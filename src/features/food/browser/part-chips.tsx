import { StyleSheet } from 'react-native';
import type { SectionTitle } from '../../../core/offers/offer';
import { useMessages } from '../../../i18n/language-context';
import { ChipBar } from '../../../ui/controls/chip-bar';
import { ChipGroup } from '../../../ui/controls/chip-group';
import { Column } from '../../../ui/layout/layout';
import { space } from '../../../ui/theme/tokens';

interface PartChipsProps {
  parts: readonly SectionTitle[];
  value: SectionTitle | null;
  onChange: (part: SectionTitle | null) => void;
}

/** Narrows the list of shops, or a long menu, to one of its parts. */
export function PartChips({ parts, ...choice }: PartChipsProps) {
  const t = useMessages();

  return (
    <Column style={styles.bar}>
      <ChipBar>
        <ChipGroup
          label={t.food.part}
          options={[
            { value: null, label: t.food.everyPart },
            ...parts.map((value) => ({ value, label: t.sections[value] })),
          ]}
          {...choice}
        />
      </ChipBar>
    </Column>
  );
}

// The chips scroll to the screen's edge, past the list's padding.
const styles = StyleSheet.create({ bar: { marginHorizontal: -space.md } });
