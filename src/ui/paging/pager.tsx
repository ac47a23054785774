import { StyleSheet } from 'react-native';
import { joinSpoken } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import type { Messages } from '../../i18n/translations';
import { IconButton } from '../controls/icon-button';
import { Touchable } from '../controls/touchable';
import { Icon } from '../icons/icon';
import { BAR_TEXT, useIsTextLarge } from '../layout/large-text';
import { Column, Row } from '../layout/layout';
import { Text } from '../text/text';
import { TOUCH_SIZE } from '../theme/tokens';

export type Direction = -1 | 1;

interface PagerProps {
  unit: keyof Messages['dates']['next'];
  title: string;
  subtitle?: string;
  /** For a pager that is not the screen's title. */
  isSmall?: boolean;
  canStep: (direction: Direction) => boolean;
  onStep: (direction: Direction) => void;
  onTitlePress?: () => void;
}

/** Japanese may break anywhere, so a word joiner holds each number to its unit. */
const unbroken = (title: string) => title.replace(/\d(?=[年月日])/g, '$&\u2060');

/** A title between "previous" and "next". */
export function Pager({
  unit,
  title,
  subtitle,
  isSmall,
  canStep,
  onStep,
  onTitlePress,
}: PagerProps) {
  const t = useMessages();
  const isTextLarge = useIsTextLarge();

  const heading = (
    <Column align="center">
      <Row gap="xs" style={styles.line}>
        <Text
          {...BAR_TEXT}
          variant="title"
          centered
          style={[styles.title, isSmall && styles.small]}
        >
          {unbroken(title)}
        </Text>
        {onTitlePress && !isTextLarge && <Icon name="down" size={14} color="muted" />}
      </Row>
      {subtitle ? (
        <Text {...BAR_TEXT} centered variant="caption" color="muted" style={styles.line}>
          {subtitle}
        </Text>
      ) : null}
    </Column>
  );

  return (
    <Row style={styles.pager}>
      <IconButton
        repeatable
        icon="previous"
        label={t.dates.previous[unit]}
        disabled={!canStep(-1)}
        onPress={() => onStep(-1)}
      />
      <Column grow>
        {onTitlePress ? (
          <Touchable
            label={joinSpoken(title, subtitle)}
            onPress={onTitlePress}
            style={styles.target}
          >
            {heading}
          </Touchable>
        ) : (
          heading
        )}
      </Column>
      <IconButton
        repeatable
        icon="next"
        label={t.dates.next[unit]}
        disabled={!canStep(1)}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  pager: { alignSelf: 'stretch' },
  target: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
  line: { maxWidth: '100%' },
  // A size down, so that the longest date fits between the arrows at 320 pt.
  title: { flexShrink: 1, fontSize: 18 },
  small: { fontSize: 15, lineHeight: 20 },
});
