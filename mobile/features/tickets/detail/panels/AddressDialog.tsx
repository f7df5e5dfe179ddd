import { zodResolver } from '@hookform/resolvers/zod';
import { customerInputSchema, nameBesideEmail, type TicketChanges } from '@rovedesk/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/ui/FormTextField';
import { EMAIL_INPUT } from '@/components/ui/TextField';
import { EditDialog, type EditProps } from './EditDialog';

const resolver = zodResolver(customerInputSchema.pick({ email: true }));

export function AddressDialog(props: EditProps): ReactNode {
  const { t } = useTranslation();
  const current = props.ticket.customer.email;
  const form = useForm({ resolver, defaultValues: { email: current } });

  function toChanges({ email }: { email: string }): TicketChanges {
    const name = nameBesideEmail(form.getValues('email'));
    // With the ticket's own address, a name would rename its customer.
    return { customer: name && email !== current ? { email, name } : { email } };
  }

  return (
    <EditDialog
      {...props}
      icon="at-outline"
      title={t('ticketDetail.customer.move')}
      message={t('ticketDetail.customer.moveHint')}
      confirmLabel={t('ticketDetail.customer.moveConfirm')}
      form={form}
      toChanges={toChanges}
    >
      <FormTextField
        {...EMAIL_INPUT}
        required
        autoFocus
        control={form.control}
        name="email"
        label={t('ticketDetail.customer.email')}
        autoComplete="off"
      />
    </EditDialog>
  );
}
