import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme, type PairName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { initialsOf } from './initials';
import { Text } from './Text';

interface Props {
  name?: string | null;
  /** Shown where there are no initials. */
  icon?: IconName;
  size?: number;
  tone?: PairName;
}

/** A tinted disc with initials or an icon. Screen readers skip it, so name the person nearby. */
export function Avatar({
  name,
  icon = 'person-outline',
  size = 40,
  tone = 'info',
}: Props): ReactNode {
  const { fill, text } = useTheme().pairs[tone];
  const initials = initialsOf(name ?? '');
  return (
    <View
      testID="avatar"
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: fill }]}
    >
      {initials ? (
        <Text
          strong
          allowFontScaling={false}
          style={{ color: text, fontSize: Math.max(11, size * 0.36), lineHeight: size }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name={icon} size={Math.round(size * 0.52)} tone={tone} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
  },
});
