import { TOUCH } from '@Constants/sizes';
import type { FC, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { pressHandlers } from './pressHandlers';

interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** What a screen reader says and voice control listens for. It contains the visible text. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export const Tappable: FC<TappableProps> = ({
  label,
  role = 'button',
  onPress,
  style,
  ...rest
}) => (
  <Pressable
    {...rest}
    {...pressHandlers(role, onPress)}
    role={role}
    aria-label={label}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH, maxWidth: '100%' },
  pressed: { opacity: 0.6 },
});
