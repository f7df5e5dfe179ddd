import type { Ticket, TicketChanges } from '@rovedesk/core';
import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Dialog, type DialogProps } from '@/components/ui/Dialog';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useAttempt } from '@/hooks/useAttempt';
import { updateTicket } from '../../data/ticketActions';

export interface EditProps {
  ticket: Ticket;
  onClose: () => void;
}

interface Props<Values extends FieldValues, Parsed>
  extends EditProps, Pick<DialogProps, 'icon' | 'title' | 'message' | 'children'> {
  confirmLabel?: string;
  form: UseFormReturn<Values, unknown, Parsed>;
  toChanges: (values: Parsed) => TicketChanges;
}

/** A small form that changes a ticket. It asks before it drops what was typed. */
export function EditDialog<Values extends FieldValues, Parsed>({
  ticket,
  form,
  toChanges,
  confirmLabel,
  onClose,
  children,
  ...dialog
}: Props<Values, Parsed>): ReactNode {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { isDirty, isSubmitting } = form.formState;
  const guard = useDiscardGuard(isDirty, onClose);
  const save = form.handleSubmit(async (values) => {
    if (!isDirty || (await attempt(updateTicket(ticket.id, toChanges(values))))) onClose();
  });

  return (
    <Dialog
      {...dialog}
      confirmLabel={confirmLabel ?? t('common.save')}
      busy={isSubmitting}
      onConfirm={save}
      onClose={guard.close}
      dialog={guard.question}
    >
      {children}
    </Dialog>
  );
}
