import { customerLabel, type Ticket } from '@rovedesk/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { openTicket } from '@/navigation/openTicket';
import { callAddress, mailAddress, openAddress } from '../openAddress';
import { AddressDialog } from './AddressDialog';
import { ContactDialog } from './ContactDialog';
import { OtherTickets } from './OtherTickets';

interface Props {
  ticket: Ticket;
  editable: boolean;
  onClose: () => void;
}

export function CustomerSheet({ ticket, editable, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<'contact' | 'address'>();
  const { email, phone } = ticket.customer;
  const closeDialog = (): void => setDialog(undefined);

  function openOther(ticketId: string): void {
    onClose();
    openTicket(ticketId);
  }

  return (
    <Sheet
      title={customerLabel(ticket.customer)}
      onClose={onClose}
      dialog={
        <>
          {dialog === 'contact' && <ContactDialog ticket={ticket} onClose={closeDialog} />}
          {dialog === 'address' && <AddressDialog ticket={ticket} onClose={closeDialog} />}
        </>
      }
    >
      <ListRow
        divided
        role="link"
        icon="mail-outline"
        label={email}
        onPress={() => openAddress(mailAddress(email))}
      />
      {phone && (
        <ListRow
          divided
          role="link"
          icon="call-outline"
          label={phone}
          onPress={() => openAddress(callAddress(phone))}
        />
      )}
      {editable && (
        <>
          <ListRow
            divided
            chevron
            icon="create-outline"
            label={t('ticketDetail.customer.correct')}
            onPress={() => setDialog('contact')}
          />
          <ListRow
            divided
            chevron
            icon="at-outline"
            label={t('ticketDetail.customer.move')}
            onPress={() => setDialog('address')}
          />
        </>
      )}
      <OtherTickets ticket={ticket} onOpen={openOther} />
    </Sheet>
  );
}
