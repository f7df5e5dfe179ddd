import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { retryAction } from '@/features/queue/manageQueue';
import type { PendingAction } from '@/features/queue/pendingAction';
import { useAttempt } from '@/hooks/useAttempt';
import { rewordingOf, typedText } from './actionText';
import { ButtonRow } from './ButtonRow';
import { CopyButton } from './CopyButton';
import { DiscardActionButton } from './DiscardActionButton';
import { RewordDialog } from './RewordDialog';

export function FailedActionButtons({ action }: { action: PendingAction }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const [editing, setEditing] = useState(false);
  const rewording = rewordingOf(action);
  const editable = action.failure?.cause === 'refused' && (rewording || action.kind === 'create');

  function edit(): void {
    if (rewording) setEditing(true);
    else navigation.navigate('EditUnsentTicket', { actionId: action.id });
  }

  return (
    <ButtonRow>
      <Button compact label={t('common.retry')} onPress={() => attempt(retryAction(action.id))} />
      <DiscardActionButton action={action} />
      {editable && <Button compact variant="tinted" label={t('common.edit')} onPress={edit} />}
      <CopyButton text={typedText(action)} />
      {editing && rewording && (
        <RewordDialog action={action} rewording={rewording} onClose={() => setEditing(false)} />
      )}
    </ButtonRow>
  );
}
