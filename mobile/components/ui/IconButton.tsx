import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, useTheme, type ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Variant = 'plain' | 'tinted' | 'filled' | 'band' | 'photo';

const VARIANTS: Record<Variant, { ink: ColorName; fill?: ColorName }> = {
  plain: { ink: 'textMuted' },
  tinted: { ink: 'brand', fill: 'brandTint' },
  filled: { ink: 'onPrimary', fill: 'primary' },
  band: { ink: 'onBand', fill: 'bandButton' },
  photo: { ink: 'onPhoto', fill: 'photoScrim' },
};

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: Variant;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  busy,
  disabled,
  style,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { ink, fill } = VARIANTS[variant];
  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.round, fill && { backgroundColor: colors[fill] }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        <Icon name={icon} size={22} color={ink} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
