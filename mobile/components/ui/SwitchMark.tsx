import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { useTheme } from '@/theme';

export function SwitchMark({ on }: { on: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden pointerEvents="none">
      <Switch
        value={on}
        thumbColor={colors.knob}
        trackColor={{ true: colors.primary, false: colors.border }}
      />
    </View>
  );
}
