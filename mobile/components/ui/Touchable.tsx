import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { size } from '@/theme';
import { pressOnSpace } from './pressOnSpace';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  role: Role;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control: it has a role, is large enough for a thumb, and shows a press. */
export function Touchable({ style, onPress, ...props }: Props): ReactNode {
  return (
    <Pressable
      {...(props.role !== 'button' && !props.disabled && pressOnSpace(onPress))}
      {...props}
      onPress={() => onPress?.()}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        styles.target,
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        props.disabled && !props['aria-busy'] && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.target, minHeight: size.target },
  hovered: { filter: 'brightness(0.97)' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
