import { openCountOf, type User } from '@rovedesk/core';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/Toast';
import { RequestDialog } from '@/features/settings/RequestDialog';
import { syncNow } from '@/features/sync/pullChanges';
import { selectWorkload } from '@/features/tickets/data/listSelectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { changeUser } from './teamRequests';

interface Props {
  user: User;
  onClose: () => void;
}

export function DeactivateDialog({
  user: { id, name },
  onClose,
  onDone,
}: Props & { onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const count = useAppSelector((state) => openCountOf(selectWorkload(state), id));
  // The admin decides on this count, so it must be fresh.
  useEffect(() => void dispatch(syncNow()), [dispatch]);
  return (
    <RequestDialog
      danger
      icon="person-remove-outline"
      title={t('team.deactivateTitle', { name })}
      message={t('team.deactivateMessage', { count })}
      confirmLabel={t('team.deactivate')}
      request={changeUser(id, { active: false })}
      onClose={onClose}
      onDone={() => {
        showToast({ kind: 'success', text: t('team.deactivated', { name }) });
        onDone();
      }}
    />
  );
}

export function ReactivateDialog({ user: { id, name }, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <RequestDialog
      icon="person-add-outline"
      title={t('team.reactivateTitle', { name })}
      message={t('team.reactivateMessage')}
      confirmLabel={t('team.reactivate')}
      request={changeUser(id, { active: true })}
      onClose={onClose}
      onDone={() => {
        showToast({ kind: 'success', text: t('team.reactivated', { name }) });
        onClose();
      }}
    />
  );
}
