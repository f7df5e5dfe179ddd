import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { fonts, typeScale, useTheme, type ColorName } from '@/theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  strong?: boolean;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  strong,
  centered,
  style,
  ...props
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      {...props}
      style={[
        styles[variant],
        strong && styles.strong,
        centered ? styles.centered : styles.leading,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  strong: { fontFamily: fonts.strong },
  centered: { textAlign: 'center' },
  // Stated, so that a right-to-left name lines up with its neighbours.
  leading: { textAlign: 'left' },
});
