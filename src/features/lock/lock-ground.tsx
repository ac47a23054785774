import { use, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { LockDesign } from '../../core/lock/design';
import { CharacterContext } from '../../ui/characters/character';
import { ThemeContext } from '../../ui/theme/theme-context';
import { LOCK_THEMES } from './lock-themes';

interface LockGroundProps {
  design: LockDesign;
  /** It fills its parent unless given. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Dresses what it holds in a design's colour and character. */
export function LockGround({ design, style, children }: LockGroundProps) {
  const companion = use(CharacterContext);
  const theme = LOCK_THEMES[design.color];

  return (
    <ThemeContext value={theme}>
      <CharacterContext value={design.character ?? companion}>
        <View style={[style ?? StyleSheet.absoluteFill, { backgroundColor: theme.colors.page }]}>
          {children}
        </View>
      </CharacterContext>
    </ThemeContext>
  );
}
