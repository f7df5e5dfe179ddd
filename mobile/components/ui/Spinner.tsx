import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space, useTheme } from '@/theme';

/** With `fill`, it is large and takes the place of content that isn't there yet. */
export function Spinner({ fill }: { fill?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.primary}
      size={fill ? 'large' : 'small'}
      style={[styles.spinner, fill && styles.fill]}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: space.md },
  fill: { flexGrow: 1 },
});
