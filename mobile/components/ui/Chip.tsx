import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { radius, space, themedStyles } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const COUNT = new Intl.NumberFormat();

interface Props extends Pick<ViewProps, 'onLayout' | 'aria-label'> {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  count?: number;
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
}

export function Chip({
  label,
  role = 'button',
  selected = false,
  count,
  icon,
  trailingIcon,
  ...props
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const ink = selected ? 'onPrimary' : 'textSecondary';
  return (
    <Touchable
      role={role}
      aria-label={
        count === undefined ? label : t('common.labelled', { label, value: String(count) })
      }
      aria-checked={role === 'button' ? undefined : selected}
      {...props}
      style={styles.target}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Text variant="small" strong color={ink} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="small" color={selected ? 'onPrimary' : 'textMuted'}>
            {COUNT.format(count)}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={16} color={ink} />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: {
    justifyContent: 'center',
    maxWidth: 256,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.raised,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
