import { use, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { LockDesign } from '../../core/lock/design';
import { CharacterContext } from '../../ui/characters/character';
import { ThemeContext } from '../../ui/theme/theme-context';
import { LOCK_THEMES } from './lock-themes';

interface LockGroundProps {
  design: LockDesign;
  /** By default it fills its parent. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Gives its children the colour and character of a lock design. */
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
