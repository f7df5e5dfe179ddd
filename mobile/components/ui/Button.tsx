import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, size, space, useTheme, type ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'tinted' | 'outlined' | 'plain';
  danger?: boolean;
  /** Smaller text and padding, for a button in a row. */
  compact?: boolean;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

type Palette = Record<'ink' | 'fill' | 'onFill' | 'tint', ColorName>;
const BRAND: Palette = { ink: 'brand', fill: 'primary', onFill: 'onPrimary', tint: 'brandTint' };
const DANGER: Palette = { ink: 'danger', fill: 'danger', onFill: 'onDanger', tint: 'dangerTint' };

export function Button({
  label,
  variant = 'filled',
  danger,
  compact,
  icon,
  busy,
  disabled,
  style,
  ...props
}: Props): ReactNode {
  const { colors } = useTheme();
  const palette = danger ? DANGER : BRAND;
  const ink = variant === 'filled' ? palette.onFill : palette.ink;
  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      {...props}
      style={[
        styles.button,
        !compact && styles.roomy,
        variant === 'filled' && { backgroundColor: colors[palette.fill] },
        variant === 'tinted' && { backgroundColor: colors[palette.tint] },
        variant === 'outlined' && { borderWidth: 1, borderColor: colors[ink] },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} size={compact ? 18 : 20} />
      )}
      <Text variant={compact ? 'small' : 'body'} strong centered color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  roomy: { minHeight: size.control, gap: space.sm, paddingHorizontal: space.lg },
  label: { flexShrink: 1 },
});
