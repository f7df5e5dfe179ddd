import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGestureViews } from '@/components/gestures/GestureRoot';
import { radius, size, space, themedStyles } from '@/theme';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useDiscardGuard } from './useDiscardGuard';

interface Props {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** It has slid into view, so a field in it can take the focus. */
  onOpened?: () => void;
  /** Stays in view below the title, such as a search box. The sheet then keeps one height. */
  pinned?: ReactNode;
  /** Pads and spaces the content, for anything but rows. */
  padded?: boolean;
  /** It holds unsaved input, so closing it asks first. */
  dirty?: boolean;
  /** A dialog that opens on top of the sheet. */
  dialog?: ReactNode;
  children: ReactNode;
}

const STEADY_HEIGHT = ['80%'];
const SLIDE = { duration: 200 };

/** Shown for as long as it is mounted. It grows with its content, and then scrolls. */
export function Sheet({
  title,
  subtitle,
  onClose,
  onOpened,
  pinned,
  padded,
  dirty = false,
  dialog,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { close, question } = useDiscardGuard(dirty, onClose);
  const views = useGestureViews();
  if (!views) {
    return (
      <Overlay label={title} onClose={close}>
        <Spinner />
      </Overlay>
    );
  }
  const { BottomSheet, BottomSheetScrollView } = views;
  return (
    <Overlay label={title} onClose={close} dialog={question || dialog}>
      <BottomSheet
        enablePanDownToClose={!dirty}
        onClose={onClose}
        onChange={(index) => index === 0 && onOpened?.()}
        enableDynamicSizing={!pinned}
        snapPoints={pinned ? STEADY_HEIGHT : undefined}
        topInset={insets.top + space.xl}
        animationConfigs={SLIDE}
        overDragResistanceFactor={0}
        // By default the sheet is one "slider" to a screen reader, which hides its content.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={null}
        backgroundComponent={null}
        style={[styles.sheet, { marginHorizontal: Math.max(0, (width - size.sheet) / 2) }]}
      >
        <BottomSheetScrollView stickyHeaderIndices={[0]} keyboardShouldPersistTaps="handled">
          <View style={styles.header}>
            <View style={styles.grip} />
            <View style={styles.titleRow}>
              <View style={styles.title}>
                <Text
                  role="heading"
                  aria-level={2}
                  variant="heading"
                  color="brand"
                  numberOfLines={2}
                >
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="caption" color="textMuted" numberOfLines={2}>
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              <IconButton icon="close" label={t('common.close')} onPress={close} />
            </View>
            {pinned && <View style={styles.pinned}>{pinned}</View>}
          </View>
          <View style={[padded && styles.padded, { paddingBottom: insets.bottom + space.lg }]}>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  sheet: {
    overflow: 'hidden',
    borderTopLeftRadius: radius.band,
    borderTopRightRadius: radius.band,
    backgroundColor: colors.card,
  },
  header: { paddingTop: space.sm, backgroundColor: colors.card },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    paddingLeft: space.lg,
  },
  title: { flex: 1, paddingVertical: space.sm },
  pinned: { paddingHorizontal: space.lg, paddingBottom: space.md },
  padded: { gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.xs },
}));
