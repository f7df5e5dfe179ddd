import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import mark from '@/assets/icons/notification.png';
import { KeyboardAwareScrollView } from '@/components/layout/keyboard';
import { Text } from '@/components/ui/Text';
import { useIsWide } from '@/hooks/useIsWide';
import { radius, space, themedStyles, useTheme } from '@/theme';

interface Props {
  title: string;
  intro: string;
  children: ReactNode;
}

const ROOM_FOR_ERROR_AND_BUTTON = 120;
const MARK_FROM_HEIGHT = 660;

/** The frame of every step before the user is signed in. */
export function Welcome({ title, intro, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const { height } = useWindowDimensions();
  return (
    <View style={[styles.behindStatusBar, { paddingTop: insets.top }]}>
      <KeyboardAwareScrollView
        bottomOffset={ROOM_FOR_ERROR_AND_BUTTON}
        keyboardShouldPersistTaps="handled"
        bounces={false}
        style={styles.page}
        contentContainerStyle={wide && styles.sideBySide}
      >
        <View style={[styles.brand, wide ? styles.half : styles.band]}>
          {height >= MARK_FROM_HEIGHT && (
            <Image aria-hidden source={mark} tintColor={colors.onBand} style={styles.mark} />
          )}
          <Text variant="display" color="onBand" centered maxFontSizeMultiplier={1.3}>
            {t('common.appName')}
          </Text>
          <Text variant="small" color="onBandMuted" centered>
            {t('signIn.tagline')}
          </Text>
        </View>
        <View style={[wide && styles.half, { paddingBottom: insets.bottom }]}>
          <View style={styles.form}>
            <View style={styles.heading}>
              <Text role="heading" variant="title" color="brand">
                {title}
              </Text>
              <Text variant="small" color="textSecondary">
                {intro}
              </Text>
            </View>
            {children}
          </View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  behindStatusBar: { flex: 1, backgroundColor: colors.band },
  page: { backgroundColor: colors.page },
  sideBySide: { flexGrow: 1, flexDirection: 'row' },
  half: { flex: 1, justifyContent: 'center' },
  brand: {
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
    backgroundColor: colors.band,
  },
  band: { borderBottomLeftRadius: radius.band, borderBottomRightRadius: radius.band },
  mark: { width: 72, height: 72, marginBottom: space.sm },
  form: { alignSelf: 'center', width: '100%', maxWidth: 440, gap: space.lg, padding: space.xl },
  heading: { gap: space.xs },
}));
