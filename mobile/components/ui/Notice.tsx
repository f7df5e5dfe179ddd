import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, useTheme, type PairName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  text: string;
  detail?: string;
  tone?: PairName;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** A banner that stays for as long as what it says is true. */
export function Notice({ text, detail, tone = 'info', icon, action, style }: Props): ReactNode {
  const { fill, text: color } = useTheme().pairs[tone];
  const alarming = tone === 'danger';
  return (
    <View style={[styles.notice, { backgroundColor: fill }, style]}>
      <Icon
        name={icon ?? (alarming ? 'alert-circle-outline' : 'information-circle-outline')}
        tone={tone}
      />
      <View role={alarming ? 'alert' : 'status'} aria-live="polite" style={styles.words}>
        <Text variant="small" strong={Boolean(detail)} style={{ color }}>
          {text}
        </Text>
        {detail ? (
          <Text variant="caption" style={{ color }}>
            {detail}
          </Text>
        ) : null}
      </View>
      {action && (
        <Touchable
          role="button"
          aria-label={action.label}
          onPress={action.onPress}
          style={styles.action}
        >
          <Text variant="small" strong centered style={[styles.link, { color }]}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  words: { flex: 1, paddingVertical: 10 },
  action: { justifyContent: 'center', maxWidth: '40%' },
  link: { textDecorationLine: 'underline' },
});
