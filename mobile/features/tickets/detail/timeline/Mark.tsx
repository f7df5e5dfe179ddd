import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { space, type ColorName } from '@/theme';

interface Props {
  icon: IconName;
  text: string;
  color?: ColorName;
  strong?: boolean;
}

/** A small remark on a comment. */
export function Mark({ icon, text, color = 'textMuted', strong }: Props): ReactNode {
  return (
    <View style={styles.mark}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="caption" color={color} strong={strong} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  text: { flexShrink: 1 },
});
