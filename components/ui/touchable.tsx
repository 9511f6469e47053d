import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { TOUCH_SIZE } from '@/constants/theme';
import { vibrate } from '@/hooks/feedback';

import { pressOnSpace } from './browser-props';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  readonly onPress: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

/** The base of every control: thumb-sized, dimmed while pressed, with a haptic tick. */
export function Touchable({
  onPress,
  role = 'button',
  disabled,
  style,
  ...props
}: TouchableProps): ReactNode {
  const press = (): void => {
    vibrate('press');
    onPress();
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...(role !== 'button' && !disabled && pressOnSpace(press))}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
