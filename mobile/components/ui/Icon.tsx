import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { useTheme, type ColorName, type PairName } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Takes the text colour of a pair instead. */
  tone?: PairName;
}

/** Decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'textMuted', tone }: Props): ReactNode {
  const { colors, pairs } = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={tone ? pairs[tone].text : colors[color]} />
  );
}
