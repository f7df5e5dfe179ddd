import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureRoot } from '@/components/gestures/GestureRoot';
import { KeyboardAvoidingView } from '@/components/layout/keyboard';
import { themedStyles } from '@/theme';
import { ToastHost } from './Toast';

interface Props {
  label: string;
  /** Called for Escape, Android's back button and a tap on the dimmed screen. */
  onClose: () => void;
  children: ReactNode;
}

/** What sheets and dialogs stand on: it dims the app, holds the focus and avoids the keyboard. */
export function Overlay({ label, onClose, children }: Props): ReactNode {
  const styles = useStyles();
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
        <ToastHost />
      </GestureRoot>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, pointerEvents: 'box-none', outlineStyle: 'solid', outlineWidth: 0 },
}));
