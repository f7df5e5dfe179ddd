import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space, themedStyles } from '@/theme';
import { Avatar } from './Avatar';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Overlay } from './Overlay';
import { SubmitContext } from './SubmitContext';
import { Text } from './Text';

export interface DialogProps {
  icon: IconName;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
  danger?: boolean;
  busy?: boolean;
  /** Another dialog that opens on top of this one. */
  dialog?: ReactNode;
  children?: ReactNode;
}

/** Shown for as long as it is mounted. Its buttons stay in view while its content scrolls. */
export function Dialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  danger,
  busy,
  dialog,
  children,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose} dialog={dialog}>
      <View style={[styles.centre, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <View style={styles.dialog}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <View style={styles.heading}>
              <Avatar icon={icon} size={52} tone={danger ? 'danger' : 'info'} />
              <Text role="heading" aria-level={2} variant="title" centered style={styles.words}>
                {title}
              </Text>
              {message ? (
                <Text variant="small" color="textSecondary" centered style={styles.words}>
                  {message}
                </Text>
              ) : null}
            </View>
            <SubmitContext value={busy ? undefined : onConfirm}>{children}</SubmitContext>
          </ScrollView>
          <View style={styles.buttons}>
            <Button label={confirmLabel} danger={danger} busy={busy} onPress={onConfirm} />
            <Button
              variant="outlined"
              label={cancelLabel ?? t('common.cancel')}
              onPress={onClose}
            />
          </View>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.dialog,
    borderRadius: radius.panel,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  content: { gap: space.lg, padding: 20, paddingBottom: space.xs },
  heading: { alignItems: 'center', gap: space.sm },
  words: { alignSelf: 'stretch' },
  buttons: { gap: space.sm, padding: 20, paddingTop: space.lg },
}));
