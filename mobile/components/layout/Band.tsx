import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { radius, size, space, themedStyles } from '@/theme';

export interface BandProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** A cross in place of the back arrow, for a pane or a mode. */
  onClose?: () => void;
  /** Icon buttons of the `band` variant. */
  actions?: ReactNode;
}

export function Band({ title, subtitle, onBack, onClose, actions }: BandProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.band, { paddingTop: top }]}>
      <View style={styles.row}>
        {onBack && (
          <IconButton variant="band" icon="arrow-back" label={t('common.back')} onPress={onBack} />
        )}
        {onClose && (
          <IconButton variant="band" icon="close" label={t('common.close')} onPress={onClose} />
        )}
        <View style={styles.words}>
          <Text
            role="heading"
            variant="title"
            color="onBand"
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="caption"
              color="onBandMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions && <View style={styles.actions}>{actions}</View>}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  band: {
    alignItems: 'center',
    borderBottomLeftRadius: radius.band,
    borderBottomRightRadius: radius.band,
    backgroundColor: colors.band,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    width: '100%',
    maxWidth: size.content,
    minHeight: 68,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
  actions: { flexDirection: 'row', gap: space.sm },
}));
