import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { t } from '@/i18n';
import { radius, themedStyles } from '@/theme';

export const TAKE_WIDTH = 54;

/** It lies over the corner of a row, since one button can't hold another. */
export function TakeButton({
  number,
  onPress,
}: {
  number: string;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      aria-label={t('tickets.take.named', { ticket: number })}
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.pill}>
        <Text variant="caption" strong centered color="brand" maxFontSizeMultiplier={1.4}>
          {t('tickets.take.label')}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: {
    position: 'absolute',
    end: 0,
    bottom: 0,
    paddingEnd: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  pill: {
    width: TAKE_WIDTH,
    paddingVertical: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.brand,
  },
}));
