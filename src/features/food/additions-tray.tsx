import { StyleSheet } from 'react-native';
import type { DateKey } from '../../core/time/dates';
import { joinDetails } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { tallyText } from '../../i18n/names';
import { Button } from '../../ui/controls/button';
import { Chip } from '../../ui/controls/chip';
import { BAR_TEXT } from '../../ui/layout/large-text';
import { Column, Row } from '../../ui/layout/layout';
import { useAnnouncement } from '../../ui/status/use-announcement';
import { Caption, Text } from '../../ui/text/text';
import { space } from '../../ui/theme/tokens';
import type { Addition } from './use-additions';

interface AdditionsTrayProps {
  additions: readonly Pick<Addition, 'name' | 'helpings'>[];
  /** Their day, if the screen has since moved on to another. */
  otherDay?: DateKey;
  /** Removes the latest addition. Calling it again removes the one before. */
  onUndo: () => void;
  onDone: () => void;
}

/** Stays above the keyboard, where a toast would cover the next row's ＋. */
export function AdditionsTray({ additions, otherDay, onUndo, onDone }: AdditionsTrayProps) {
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
        <Caption {...BAR_TEXT}>
          {joinDetails(otherDay && t.dates.monthAndDay(otherDay), tallyText(helpings, t))}
        </Caption>
      </Column>
      <Row gap="sm">
        <Chip label={t.common.undo} onPress={onUndo} />
        <Column style={styles.done}>
          <Button label={t.food.done} onPress={onDone} />
        </Column>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 100, paddingLeft: space.xs },
  done: { minWidth: 84 },
});
