import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { joinSpoken } from '../../i18n/format';
import { Touchable } from '../controls/touchable';
import { Icon } from '../icons/icon';
import { useIsTextLarge } from '../layout/large-text';
import { Column } from '../layout/layout';
import { Text } from '../text/text';
import { space } from '../theme/tokens';

/** The least that a row of any list takes, in points. */
export const ROW_HEIGHT = 52;

export interface ListRowProps {
  title: string;
  /** Follows the title. */
  badge?: ReactNode;
  detail?: string;
  /** What the row shows besides its words, for a screen reader. */
  spoken?: string;
  leading?: ReactNode;
  /** Ends the row, or goes under its words when text is large. */
  figure?: ReactNode;
  /** Puts the figure under the words at any text size. */
  isCrowded?: boolean;
  /** A chevron unless this or a figure is given. */
  trailing?: ReactNode;
  /** Controls of their own, at the end of the row. */
  actions?: ReactNode;
  /** Makes the row a switch. */
  checked?: boolean;
  onPress: () => unknown;
}

export function ListRow({
  title,
  badge,
  detail,
  spoken,
  leading,
  figure,
  isCrowded,
  trailing,
  actions,
  checked,
  onPress,
}: ListRowProps) {
  const isTextLarge = useIsTextLarge();
  const isStacked = isTextLarge || isCrowded;
  const press = useLatestCallback(onPress);

  const titleText = (
    <Text numberOfLines={isTextLarge ? undefined : 3} style={styles.title}>
      {title}
    </Text>
  );
  const row = (
    <Touchable
      label={joinSpoken(title, detail, spoken)}
      role={checked === undefined ? 'button' : 'switch'}
      checked={checked}
      onPress={press}
      style={[styles.row, actions !== undefined && styles.beforeActions]}
    >
      {leading}
      <Column grow>
        {badge ? (
          <View style={styles.titleLine}>
            {titleText}
            {badge}
          </View>
        ) : (
          titleText
        )}
        {Boolean(detail) && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
        {isStacked && figure}
      </Column>
      {!isStacked && figure}
      {!figure && (trailing ?? <Icon name="next" color="muted" size={18} />)}
    </Touchable>
  );
  if (actions === undefined) return row;

  return (
    <View style={styles.withActions}>
      {row}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 7,
  },
  withActions: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  beforeActions: { flex: 1, gap: space.sm, paddingRight: space.xs },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  title: { flexShrink: 1 },
});
