import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps {
  /** What a screen reader says. No control can be written without it. */
  label: string;
  role?: 'button' | 'checkbox' | 'radio' | 'switch';
  checked?: boolean;
  disabled?: boolean;
  /** `false` keeps a touch that a draggable parent would take at the slightest movement. */
  cancelable?: boolean;
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Touchable({
  label,
  role = 'button',
  checked,
  disabled,
  cancelable,
  onPress,
  style,
  children,
}: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      cancelable={cancelable}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.3 },
});
