import { isAdmin, type Ticket } from '@rovedesk/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/Toast';
import { copyText } from '@/features/unsent/copyText';
import { ticketLabel } from '@/features/unsent/ticketLabel';
import { useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/services/ServicesContext';
import { selectMe } from '@/features/directory/selectors';
import { useAppSelector } from '@/store/hooks';
import { deleteTicket } from '../../data/ticketActions';
import { ticketLink } from '../ticketLink';
import { SubjectDialog } from './SubjectDialog';

interface Props {
  ticket: Ticket;
  editable: boolean;
  onClose: () => void;
  onDeleted: () => void;
}

export function MoreSheet({ ticket, editable, onClose, onDeleted }: Props): ReactNode {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { apiUrl } = useServices();
  const me = useAppSelector(selectMe);
  const [dialog, setDialog] = useState<'subject' | 'delete'>();

  async function copyLink(): Promise<void> {
    await copyText(ticketLink(apiUrl, ticket.id));
    onClose();
  }

  async function remove(): Promise<void> {
    if (!(await attempt(deleteTicket(ticket.id)))) return;
    showToast({ kind: 'success', text: t('ticketDetail.delete.done') });
    onDeleted();
  }

  const dialogs = {
    subject: <SubjectDialog ticket={ticket} onClose={onClose} />,
    delete: (
      <Dialog
        danger
        icon="trash-outline"
        title={t('ticketDetail.delete.title')}
        message={t('ticketDetail.delete.message')}
        confirmLabel={t('common.delete')}
        onConfirm={remove}
        onClose={onClose}
      />
    ),
  };

  return (
    <Sheet title={ticketLabel(ticket)} onClose={onClose} dialog={dialog && dialogs[dialog]}>
      {editable && (
        <ListRow
          divided
          icon="create-outline"
          label={t('ticketDetail.editSubject')}
          onPress={() => setDialog('subject')}
        />
      )}
      <ListRow divided icon="link-outline" label={t('ticketDetail.copyLink')} onPress={copyLink} />
      {isAdmin(me) && (
        <ListRow
          divided
          danger
          icon="trash-outline"
          label={t('ticketDetail.delete.label')}
          onPress={() => setDialog('delete')}
        />
      )}
    </Sheet>
  );
}
