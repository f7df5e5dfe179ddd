import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '@/theme';

/** Drawn, because the web's `Switch` is an input, which may not lie inside the row's control. */
export function SwitchMark({ on }: { on: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.on]}>
      <View style={styles.knob} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { width: 46, padding: 3, borderRadius: radius.pill, backgroundColor: colors.border },
  on: { alignItems: 'flex-end', backgroundColor: colors.primary },
  knob: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.knob },
}));
