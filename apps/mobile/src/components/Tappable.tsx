import { MIN_TOUCH_TARGET } from '@milkmark/theme';
import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** For a button that shows whether it is the chosen one of several. */
  isSelected?: boolean;
}

export function Tappable({
  role = 'button',
  style,
  isSelected,
  ...props
}: TappableProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
