import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { t } from '@/i18n';
import { radius, space, themedStyles } from '@/theme';

/** It grows with the user's text size, until the tiles stand in one column. */
const LEAST_WIDTH = 120;

export interface Fact {
  label: string;
  value: string | null;
  onPress?: () => void;
}

interface Props extends Fact {
  placeholder?: string;
  /** The value as counted from now. */
  relative?: string;
  footnote?: string;
  alarming?: boolean;
  /** Drawn in place of the value's text. */
  children?: ReactNode;
}

export function FactTile({
  label,
  value,
  placeholder = t('common.none'),
  relative,
  footnote,
  alarming,
  onPress,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const text = value ?? placeholder;
  const quiet = alarming ? 'danger' : 'textMuted';
  const tile = {
    'aria-label': [label, text, relative, footnote].filter(Boolean).join(', '),
    style: [
      styles.tile,
      alarming && styles.alarming,
      { minWidth: LEAST_WIDTH * Math.min(fontScale, 2) },
    ],
    children: (
      <>
        <View style={styles.line}>
          <Text variant="caption" color={quiet} style={styles.words}>
            {label}
          </Text>
          {onPress && <Icon name="chevron-down" size={14} color={quiet} />}
        </View>
        <View style={styles.line}>
          {children ?? (
            <Text
              variant="small"
              strong={value !== null}
              color={value ? 'text' : 'textMuted'}
              numberOfLines={2}
              style={styles.words}
            >
              {text}
            </Text>
          )}
        </View>
        {relative && (
          <Text variant="caption" strong={alarming} color={quiet}>
            {relative}
          </Text>
        )}
        {footnote && (
          <Text variant="caption" color="textMuted">
            {footnote}
          </Text>
        )}
      </>
    ),
  };
  return onPress ? (
    <Touchable {...tile} role="button" onPress={onPress} />
  ) : (
    <View {...tile} accessible role="group" />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingStart: 10,
    paddingEnd: 6,
    paddingVertical: 6,
    borderRadius: radius.control,
    backgroundColor: colors.muted,
  },
  alarming: { backgroundColor: colors.dangerTint },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xxs },
  words: { flex: 1 },
}));
