import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { markRepeatable } from './double-taps';
import { useTabIndex } from './reach';

type TabProps = Pick<
  PressableProps,
  'aria-selected' | 'accessibilityShowsLargeContentViewer' | 'accessibilityLargeContentTitle'
>;

interface TouchableProps extends TabProps {
  /** What a screen reader says. No control can be written without it. */
  label: string;
  role?: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab';
  checked?: boolean;
  disabled?: boolean;
  /** `false` keeps a touch that a draggable parent would take at the slightest movement. */
  cancelable?: boolean;
  /** Every tap counts, however quick. Elsewhere a double tap counts once. */
  repeatable?: boolean;
  onPressIn?: () => void;
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Has react-native-web show a press as a phone does: at once, and for long enough to be seen. */
const PRESS_TIMING = { delayPressIn: 0, delayPressOut: 100 };

export function Touchable({
  label,
  role = 'button',
  checked,
  disabled,
  repeatable,
  onPress,
  style,
  ...pressable
}: TouchableProps) {
  const tabIndex = useTabIndex();
  // A stable handler, so that a new `onPress` alone does not redraw the control.
  const press = useLatestCallback(() => onPress());

  return (
    <Pressable
      {...pressable}
      ref={repeatable ? markRepeatable : undefined}
      role={role}
      aria-label={label}
      aria-checked={checked}
      tabIndex={tabIndex}
      disabled={disabled}
      {...PRESS_TIMING}
      onPress={press}
      // Without it, VoiceOver presses by making a touch.
      onAccessibilityTap={disabled ? undefined : press}
      style={({ pressed }) => [
        style,
        repeatable && styles.oneTarget,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // A touch then names the control as its target, and not the icon inside.
  oneTarget: { pointerEvents: 'box-only' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.3 },
});
