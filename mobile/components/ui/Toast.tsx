import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { radius, size, space, themedStyles } from '@/theme';
import { Button } from './Button';
import { Text } from './Text';
import { useToastLift } from './toastLift';

interface Message {
  text: string;
  /** What it is about, where that may not be what is on screen. */
  about?: string;
  kind?: 'info' | 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

const BRIEF_MS = 4_000;
const TIME_TO_ACT_MS = 8_000;

let showing: Message | undefined;

export function showToast(message: Message): void {
  showing = message;
  AccessibilityInfo.announceForAccessibility(
    [message.about, message.text].filter(Boolean).join(': '),
  );
  Toast.show({
    props: message,
    visibilityTime: message.action || message.kind === 'error' ? TIME_TO_ACT_MS : BRIEF_MS,
    onHide: () => {
      if (showing === message) showing = undefined;
    },
  });
}

function ToastCard({ text, about, kind = 'info', action }: Message): ReactNode {
  const styles = useStyles();
  const marginBottom = useToastLift();
  return (
    <View role="alert" style={[styles.card, { marginBottom }]}>
      <View style={[styles.stripe, styles[kind]]} />
      <View style={styles.text}>
        {about ? (
          <Text variant="small" strong numberOfLines={1}>
            {about}
          </Text>
        ) : null}
        <Text variant="small">{text}</Text>
      </View>
      {action && (
        <Button
          variant="plain"
          compact
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const config: ToastConfig = {
  message: ({ isVisible, props }) => isVisible && <ToastCard {...props} />,
};

/** The app has one, and so has each sheet or dialog, since those cover the app's. */
export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  // A toast raised as its dialog closes moves to the host below.
  useEffect(() => {
    const earlier = showing;
    return () => {
      if (showing && showing !== earlier) showToast(showing);
    };
  }, []);
  return (
    <Toast
      config={config}
      type="message"
      position="bottom"
      bottomOffset={bottom + size.tabBar + space.md}
    />
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '92%',
    maxWidth: size.dialog,
    minHeight: 52,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
  stripe: { alignSelf: 'stretch', width: 5 },
  info: { backgroundColor: colors.primary },
  success: { backgroundColor: colors.success },
  error: { backgroundColor: colors.danger },
  text: { flex: 1, padding: space.md },
}));
