import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { retryAction } from '@/features/queue/manageQueue';
import { blockerOf } from '@/features/queue/ordering';
import type { PendingAction } from '@/features/queue/pendingAction';
import { selectActionsOf } from '@/features/queue/queueSlice';
import { useAttempt } from '@/hooks/useAttempt';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme';
import { describeSetback } from './describeAction';
import { FailedActionButtons } from './FailedActionButtons';

/** Where an unsent action stands, and what the user can do about it. */
export function ActionState({ action }: { action: PendingAction }): ReactNode {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const blocked = useAppSelector((state) =>
    Boolean(blockerOf(action, selectActionsOf(state, action.ticketId))),
  );
  const wayOut = action.kind === 'attach' && t('unsent.savePhotos', { count: 1 });

  if (action.failure) {
    const details = [
      action.kind === 'attach' && action.payload.photo.fileName,
      action.failure.cause === 'attempts' && t('unsent.state.attempts', { count: action.attempts }),
      action.failure.cause === 'refused' && wayOut,
    ];
    return (
      <View style={styles.state}>
        <Notice
          tone="danger"
          text={describeSetback(action)}
          detail={details.filter(Boolean).join(' · ')}
        />
        <FailedActionButtons key={action.id} action={action} />
      </View>
    );
  }

  return (
    <View style={styles.state}>
      <View style={styles.line}>
        <Badge tone="warning" icon="cloud-upload-outline" label={t('unsent.state.pending')} />
        {blocked && (
          <Text variant="caption" color="textMuted" style={styles.reason}>
            {t('unsent.state.blocked')} {wayOut}
          </Text>
        )}
      </View>
      {action.attempts > 0 && (
        <Notice
          tone="warning"
          icon="alert-circle-outline"
          text={describeSetback(action)}
          action={{
            label: t('unsent.state.tryNow'),
            onPress: () => attempt(retryAction(action.id)),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignSelf: 'stretch', gap: space.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  reason: { flexShrink: 1 },
});
