import type { NewTicket } from '@rovedesk/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { TicketEditor } from '@/features/create/TicketEditor';
import { BLANK_TICKET } from '@/features/create/ticketForm';
import { NEW_TICKET_DRAFT } from '@/features/drafts/draft';
import { discardDraft } from '@/features/drafts/editDraft';
import { createTicket } from '@/features/tickets/data/ticketActions';
import { DiscardDialog } from '@/features/unsent/DiscardDialog';
import { openTicket } from '@/navigation/openTicket';
import { useAppSelector } from '@/store/hooks';
import type { AsyncThunk } from '@/store/types';

export function CreateScreen(): ReactNode {
  const { t } = useTranslation();
  const hasDraft = useAppSelector((state) => NEW_TICKET_DRAFT in state.drafts);
  const [discarding, setDiscarding] = useState(false);

  const save =
    (ticket: NewTicket): AsyncThunk =>
    async (dispatch) =>
      openTicket(await dispatch(createTicket(ticket, NEW_TICKET_DRAFT)));

  return (
    <>
      <TicketEditor
        title={t('create.title')}
        draftKey={NEW_TICKET_DRAFT}
        initial={BLANK_TICKET}
        save={save}
        actions={
          hasDraft && (
            <IconButton
              variant="band"
              icon="trash-outline"
              label={t('create.clear')}
              onPress={() => setDiscarding(true)}
            />
          )
        }
      />
      {discarding && (
        <DiscardDialog
          title={t('create.clearTitle')}
          discard={discardDraft(NEW_TICKET_DRAFT)}
          onClose={() => setDiscarding(false)}
        />
      )}
    </>
  );
}
