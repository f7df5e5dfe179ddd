import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { selectActions } from '@/features/queue/queueSlice';
import { signOut } from '@/features/session/signIn';
import { selectDraftKeys } from '@/features/unsent/unsentSelectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/types';

const selectUnsentCount = (state: RootState): number =>
  selectActions(state).length +
  selectDraftKeys(state).length +
  Object.keys(state.queue.unreadable).length;

export function SessionCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const count = useAppSelector(selectUnsentCount);
  const [warning, setWarning] = useState(false);
  const leave = (): void => void dispatch(signOut());
  return (
    <Card flush>
      <ListRow
        chevron
        icon="cloud-upload-outline"
        label={t('settings.unsent')}
        detail={t('settings.unsentCount', { count })}
        onPress={() => navigation.navigate('UnsentWork')}
      />
      <ListRow
        divided
        danger
        icon="log-out-outline"
        label={t('settings.signOut')}
        onPress={count > 0 ? () => setWarning(true) : leave}
      />
      {warning && (
        <Dialog
          danger
          icon="cloud-offline-outline"
          title={t('settings.signOutWarning.title')}
          message={t('settings.signOutWarning.message', { count })}
          confirmLabel={t('settings.signOutWarning.confirm')}
          cancelLabel={t('settings.signOutWarning.cancel')}
          onConfirm={leave}
          onClose={() => setWarning(false)}
        />
      )}
    </Card>
  );
}
