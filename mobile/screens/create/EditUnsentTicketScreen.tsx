import type { NewTicket } from '@rovedesk/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { refusedCreateAmong } from '@/features/create/refusedTicket';
import { TicketEditor } from '@/features/create/TicketEditor';
import { editDraftKey } from '@/features/drafts/draft';
import { selectActions } from '@/features/queue/queueSlice';
import { resendEdited } from '@/features/unsent/correctAction';
import type { StackProps } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import type { AsyncThunk } from '@/store/types';

/** A ticket that the server refused. It keeps its id, and so the actions queued after it. */
export function EditUnsentTicketScreen({
  navigation,
  route,
}: StackProps<'EditUnsentTicket'>): ReactNode {
  const { t } = useTranslation();
  const { actionId } = route.params;
  const actions = useAppSelector(selectActions);
  // Read once, so that the form stays put as saving ends the refusal.
  const [refused] = useState(() => refusedCreateAmong(actions, actionId));
  const band = { title: t('create.editTitle'), onBack: navigation.goBack };

  if (!refused) {
    return (
      <Screen {...band}>
        <EmptyState icon="checkmark-circle-outline" text={t('create.settled')} />
      </Screen>
    );
  }

  const save =
    (ticket: NewTicket): AsyncThunk =>
    async (dispatch) => {
      const payload = { ...refused.payload, ...ticket };
      await dispatch(resendEdited(actionId, { kind: 'create', payload }));
      navigation.goBack();
    };

  return (
    <TicketEditor
      {...band}
      draftKey={editDraftKey(actionId)}
      initial={refused.values}
      refused={refused}
      save={save}
    />
  );
}
