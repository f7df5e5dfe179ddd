import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space, themedStyles } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  label: string;
  /** One text wraps. Several get a line each. */
  detail?: string | string[];
  icon?: IconName;
  /** In place of the icon, such as an avatar. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Says that a press leads on to something. */
  chevron?: boolean;
  /** Draws a line above the row. */
  divided?: boolean;
  danger?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  role?: 'button' | 'radio' | 'checkbox' | 'switch' | 'link';
  'aria-checked'?: boolean;
  'aria-label'?: string;
}

export function ListRow({
  label,
  detail,
  icon,
  leading,
  trailing,
  chevron,
  divided,
  danger,
  role = 'button',
  ...control
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const style = [styles.row, divided && styles.divided];
  const details = [detail ?? []].flat().filter(Boolean);
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} size={22} color={danger ? 'danger' : 'brand'} />)}
      <View style={styles.words}>
        <Text color={danger ? 'danger' : 'text'} numberOfLines={3}>
          {label}
        </Text>
        {details.map((line) => (
          <Text
            key={line}
            variant="caption"
            color="textMuted"
            numberOfLines={details.length > 1 ? 1 : 3}
          >
            {line}
          </Text>
        ))}
      </View>
      {trailing}
      {chevron && <Icon name="chevron-forward" size={18} />}
    </>
  );
  if (!control.onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable role={role} aria-label={[label, ...details].join(', ')} {...control} style={style}>
      {content}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  words: { flex: 1, paddingVertical: 10 },
}));
