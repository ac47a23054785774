import { View } from 'react-native';
import { MAX_MEMO_ICONS, MEMO_ICONS, type MemoIconName } from '../../core/memos/memo';
import { useMessages } from '../../i18n/language-context';
import { MemoIcon } from '../../parts/memos/memo-icon';
import { Touchable } from '../../ui/controls/touchable';
import { Field } from '../../ui/forms/field';
import { Row } from '../../ui/layout/layout';
import { Text } from '../../ui/text/text';
import { makeStyles } from '../../ui/theme/theme-context';
import { CENTERED, radius, space, TOUCH_SIZE } from '../../ui/theme/tokens';

interface IconsFieldProps {
  chosen: readonly MemoIconName[];
  onChange: (icons: readonly MemoIconName[]) => void;
}

export function IconsField({ chosen, onChange }: IconsFieldProps) {
  const t = useMessages();
  const styles = useStyles();
  const isFull = chosen.length >= MAX_MEMO_ICONS;

  function renderIcon(icon: MemoIconName) {
    const isChosen = chosen.includes(icon);

    return (
      <Touchable
        key={icon}
        role="checkbox"
        label={t.memo.iconNames[icon]}
        checked={isChosen}
        disabled={isFull && !isChosen}
        onPress={() =>
          onChange(isChosen ? chosen.filter((each) => each !== icon) : [...chosen, icon])
        }
        style={styles.choice}
      >
        <View style={[styles.ring, isChosen && styles.chosen]}>
          <MemoIcon name={icon} size={30} />
        </View>
        <Text
          centered
          variant="micro"
          color={isChosen ? 'accentText' : 'muted'}
          bold={isChosen}
          maxFontSizeMultiplier={1.15}
        >
          {t.memo.iconNames[icon]}
        </Text>
      </Touchable>
    );
  }

  return (
    <Field
      label={`${t.memo.icons} ${chosen.length} / ${MAX_MEMO_ICONS}`}
      hint={isFull ? t.memo.iconsFull(MAX_MEMO_ICONS) : undefined}
    >
      <Row wrap align="flex-start" role="group" aria-label={t.memo.icons} style={styles.grid}>
        {MEMO_ICONS.map(renderIcon)}
      </Row>
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { marginHorizontal: -space.sm, rowGap: space.xs },
  choice: { width: '20%', alignItems: 'center' },
  ring: {
    ...CENTERED,
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.field,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
}));
