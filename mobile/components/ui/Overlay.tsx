import { createContext, use, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureRoot } from '@/components/gestures/GestureRoot';
import { KeyboardAvoidingView } from '@/components/layout/keyboard';
import { themedStyles } from '@/theme';
import { useListedAsOpen } from './openOverlays';
import { ToastHost } from './Toast';

interface Props {
  label: string;
  /** Called for Escape, a back button and a tap on the dimmed screen. */
  onClose: () => void;
  /** A dialog that opens on top. It goes here and never among the children. */
  dialog?: ReactNode;
  children: ReactNode;
}

const OnAnotherOverlay = createContext(false);

/** What sheets and dialogs stand on: it dims the app, holds the focus and avoids the keyboard. */
export function Overlay({ label, onClose, dialog, children }: Props): ReactNode {
  const styles = useStyles();
  useListedAsOpen(onClose);
  // When two nested modals close together, iOS leaves the outer one frozen over the app.
  const sharesModal = use(OnAnotherOverlay) && Platform.OS === 'ios';
  const layer = (
    <>
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.stage}>
        {/* It takes a browser's first focus. A control that is still sliding in would be scrolled to. */}
        <View tabIndex={-1} style={styles.stage}>
          {children}
        </View>
      </KeyboardAvoidingView>
      <OnAnotherOverlay value>{dialog}</OnAnotherOverlay>
    </>
  );
  if (sharesModal) {
    return (
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      >
        {layer}
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureRoot style={styles.scrim} onAccessibilityEscape={onClose}>
        {layer}
        <ToastHost />
      </GestureRoot>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, pointerEvents: 'box-none', outlineStyle: 'solid', outlineWidth: 0 },
}));
