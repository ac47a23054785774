import { View } from 'react-native';
import { isThemeLocked, type ThemeName } from '../../core/appearance/appearance';
import { joinSpoken } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { useSetup } from '../../queries/setup';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icons/icon';
import { Row } from '../../ui/layout/layout';
import { Text } from '../../ui/text/text';
import { makeStyles, ThemeContext } from '../../ui/theme/theme-context';
import { THEMES } from '../../ui/theme/themes';
import { radius, space } from '../../ui/theme/tokens';
import { ChoicesCard } from './choices-card';
import { ThemePreview } from './theme-preview';

interface TileProps {
  name: ThemeName;
  isChosen: boolean;
  onPress: () => unknown;
}

function Tile({ name, isChosen, onPress }: TileProps) {
  const t = useMessages().appearance;
  const styles = useStyles();
  const isLocked = isThemeLocked(name, useSetup().isPremium);

  return (
    <Touchable
      role="radio"
      label={joinSpoken(t.themes[name], isLocked && t.locked)}
      checked={isChosen}
      onPress={onPress}
      style={[styles.ring, isChosen && styles.chosen]}
    >
      <View style={styles.tile}>
        <ThemePreview name={name} />
        <Row wrap gap="xs" justify="center" style={styles.caption}>
          <Icon name={name} size={17} color="accentText" />
          <Text
            variant="label"
            color="accentText"
            bold
            centered
            maxFontSizeMultiplier={1.5}
            style={styles.name}
          >
            {t.themes[name]}
          </Text>
        </Row>
      </View>
      {(isLocked || isChosen) && (
        <View style={styles.badge}>
          <Icon name={isLocked ? 'lock' : 'check'} size={13} color="onAccent" />
        </View>
      )}
    </Touchable>
  );
}

interface ThemeGridProps {
  title: string;
  names: readonly ThemeName[];
  value: ThemeName;
  onChange: (name: ThemeName) => unknown;
}

/** Themes to choose from, each drawn in its own colours. */
export function ThemeGrid({ title, names, value, onChange }: ThemeGridProps) {
  return (
    <ChoicesCard title={title}>
      <Row wrap align="stretch" role="radiogroup" aria-label={title}>
        {names.map((name) => (
          <ThemeContext key={name} value={THEMES[name]}>
            <Tile name={name} isChosen={name === value} onPress={() => onChange(name)} />
          </ThemeContext>
        ))}
      </Row>
    </ChoicesCard>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ring: {
    width: '50%',
    padding: 2,
    borderWidth: 3,
    borderColor: 'transparent',
    borderRadius: radius.card,
  },
  chosen: { borderColor: colors.accent },
  tile: {
    flexGrow: 1,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.field,
    backgroundColor: colors.page,
  },
  caption: { flexGrow: 1, paddingHorizontal: space.xs, paddingBottom: space.sm },
  name: { flexShrink: 1 },
  badge: {
    position: 'absolute',
    top: -2,
    left: -2,
    padding: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
