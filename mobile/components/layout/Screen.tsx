import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode, type Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastsAbove } from '@/components/ui/toastLift';
import { size, space, themedStyles } from '@/theme';
import { Band, type BandProps } from './Band';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from './keyboard';

interface Props extends BandProps {
  /**
   * `plain` is unpadded, for a list that scrolls itself. `scroll` pads and spaces its children.
   * `form` does too, and keeps the focused field above the keyboard.
   */
  body?: 'plain' | 'scroll' | 'form';
  /** Stays below the band. It is padded at the sides and brings its own top margin. */
  banner?: ReactNode;
  /** Stays at the bottom, and rides on the keyboard. Padded, except in a plain body. */
  footer?: ReactNode;
  /** The scroll view of a form. */
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children?: ReactNode;
}

export function Screen({
  body = 'scroll',
  banner,
  footer,
  scrollRef,
  children,
  ...band
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  const [footerHeight, setFooterHeight] = useState(0);
  // A tab bar below the screen already clears the home bar.
  const homeBar = tabBarHeight > 0 ? 0 : insets.bottom;
  const clearance = footer ? 0 : homeBar;
  const isForm = body === 'form';
  const scrolling = {
    keyboardShouldPersistTaps: 'handled' as const,
    contentContainerStyle: [styles.column, styles.content, { paddingBottom: space.lg + clearance }],
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!isForm}
      keyboardVerticalOffset={-homeBar}
      style={styles.page}
    >
      <Band {...band} />
      {banner && <View style={[styles.column, styles.banner]}>{banner}</View>}
      {body === 'plain' && (
        <View style={[styles.column, styles.plain, { paddingBottom: clearance }]}>{children}</View>
      )}
      {body === 'scroll' && <ScrollView {...scrolling}>{children}</ScrollView>}
      {isForm && (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + space.xxl}
          {...scrolling}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {footer && (
        <KeyboardStickyView enabled={isForm} offset={{ opened: tabBarHeight + homeBar }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: homeBar }]}
          >
            <View style={[styles.column, body !== 'plain' && styles.footerPadding]}>{footer}</View>
          </View>
          <ToastsAbove height={tabBarHeight + footerHeight} />
        </KeyboardStickyView>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { alignSelf: 'center', width: '100%', maxWidth: size.content },
  banner: { paddingHorizontal: space.lg },
  plain: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg },
  footer: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.card },
  footerPadding: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
