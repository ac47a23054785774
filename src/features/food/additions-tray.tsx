import { StyleSheet } from 'react-native';
import { useMessages } from '../../i18n/language-context';
import { tallyText } from '../../i18n/names';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { BAR_TEXT } from '../../ui/large-text';
import { Column, Row } from '../../ui/layout';
import { DoubleTapShield } from '../../ui/overlay/double-tap-shield';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme/tokens';
import { useAnnouncement } from '../../ui/use-announcement';
import type { Addition } from './use-additions';

interface AdditionsTrayProps {
  additions: readonly Addition[];
  /** Takes the latest back, and so each of them in turn. */
  onUndo: () => void;
  onDone: () => void;
}

/** Stays above the keyboard, where a toast would cover the next row's ＋. */
export function AdditionsTray({ additions, onUndo, onDone }: AdditionsTrayProps) {
  const t = useMessages();
  const helpings = additions.flatMap((addition) => addition.helpings);
  const latest = t.food.added(additions.at(-1)?.name ?? '');
  useAnnouncement(latest);

  return (
    <Row wrap gap="sm" justify="flex-end">
      <Column role="status" style={styles.summary}>
        <Text {...BAR_TEXT} variant="label" bold numberOfLines={1}>
          {latest}
        </Text>
        <Text {...BAR_TEXT} variant="caption" color="muted">
          {tallyText(helpings, t)}
        </Text>
      </Column>
      <Chip label={t.common.undo} onPress={onUndo} />
      <Column style={styles.done}>
        <Button label={t.food.done} onPress={onDone} />
      </Column>
      <DoubleTapShield key={additions.length} />
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 100, paddingLeft: space.xs },
  done: { minWidth: 84 },
});
