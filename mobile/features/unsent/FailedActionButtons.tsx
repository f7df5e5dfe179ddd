import { useNavigation } from '@react-navigation/native';
import { REFUSALS } from '@rovedesk/core';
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
  const refusal = action.failure?.cause === 'refused' ? action.failure.code : undefined;
  // Nothing can be sent to a deleted ticket, so what helps is to keep the text elsewhere.
  const deleted = refusal === REFUSALS.missing.code;
  const editable = refusal && !deleted && (rewording || action.kind === 'create');

  function edit(): void {
    if (rewording) setEditing(true);
    else navigation.navigate('EditUnsentTicket', { actionId: action.id });
  }

  const copy = <CopyButton main={deleted} text={typedText(action)} />;
  return (
    <ButtonRow>
      {deleted && copy}
      <Button
        compact
        variant={deleted ? 'tinted' : 'filled'}
        label={t('common.retry')}
        onPress={() => attempt(retryAction(action.id))}
      />
      <DiscardActionButton action={action} />
      {editable && <Button compact variant="tinted" label={t('common.edit')} onPress={edit} />}
      {!deleted && copy}
      {editing && rewording && (
        <RewordDialog action={action} rewording={rewording} onClose={() => setEditing(false)} />
      )}
    </ButtonRow>
  );
}
