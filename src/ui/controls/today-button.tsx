import { View } from 'react-native';
import { useMessages } from '../../i18n/language-context';
import { Text } from '../text/text';
import { makeStyles } from '../theme/theme-context';
import { radius, TOUCH_SIZE } from '../theme/tokens';
import { Touchable } from './touchable';

/** Exactly as wide as a header's side, so that the arrows do not move when it appears. */
export function TodayButton({ onPress }: { onPress: () => void }) {
  const t = useMessages();
  const styles = useStyles();

  return (
    <Touchable label={t.dates.today} onPress={onPress} style={styles.target}>
      <View style={styles.pill}>
        <Text variant="caption" color="accentText" bold centered maxFontSizeMultiplier={1.15}>
          {t.dates.today}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { width: TOUCH_SIZE, height: TOUCH_SIZE, justifyContent: 'center' },
  pill: { paddingVertical: 6, borderRadius: radius.cell, backgroundColor: colors.accentSoft },
}));
