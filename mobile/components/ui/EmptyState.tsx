import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  text: string;
  /** What to do next. */
  hint?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, text, hint, action }: Props): ReactNode {
  return (
    <View style={styles.empty}>
      <Icon name={icon} size={48} color="border" />
      <Text strong centered color="textSecondary" style={styles.words}>
        {text}
      </Text>
      {hint ? (
        <Text variant="small" centered color="textMuted" style={styles.words}>
          {hint}
        </Text>
      ) : null}
      {action && <Button variant="tinted" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xxl,
  },
  words: { width: '100%', maxWidth: size.dialog },
  action: { marginTop: space.sm },
});
