import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, themedStyles } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  title?: string;
  icon?: IconName;
  /** A control at the end of the heading. */
  action?: ReactNode;
  tinted?: boolean;
  /** For rows, which pad themselves. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, icon, action, tinted, flush, style, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.card, tinted ? styles.tinted : styles.raised, !flush && styles.padded, style]}
    >
      {title !== undefined && (
        <View style={[styles.heading, flush && styles.flushHeading]}>
          {icon && <Icon name={icon} color="brand" />}
          <Text role="heading" aria-level={2} variant="heading" color="brand" style={styles.title}>
            {title}
          </Text>
          {action && <View style={styles.action}>{action}</View>}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  card: { borderRadius: radius.panel },
  raised: { backgroundColor: colors.card, boxShadow: shadows.card },
  tinted: { backgroundColor: colors.brandTint },
  padded: { padding: space.lg, gap: space.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  flushHeading: { padding: space.lg, paddingBottom: space.md },
  title: { flex: 1 },
  action: { marginVertical: -10, marginEnd: -space.sm },
}));
