import { zodResolver } from '@hookform/resolvers/zod';
import { customerInputSchema } from '@rovedesk/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/ui/FormTextField';
import { NAME_INPUT, PHONE_INPUT } from '@/components/ui/TextField';
import { EditDialog, type EditProps } from './EditDialog';

const resolver = zodResolver(customerInputSchema.omit({ email: true }));

export function ContactDialog(props: EditProps): ReactNode {
  const { t } = useTranslation();
  const { customer } = props.ticket;
  const form = useForm({
    resolver,
    defaultValues: { name: customer.name ?? '', phone: customer.phone ?? '' },
  });
  const { dirtyFields } = form.formState;
  return (
    <EditDialog
      {...props}
      icon="person-outline"
      title={t('ticketDetail.customer.correct')}
      message={t('ticketDetail.customer.correctHint')}
      form={form}
      // A field that wasn't touched isn't sent, so a colleague's correction of it stands.
      toChanges={({ name, phone }) => ({
        customer: { ...(dirtyFields.name && { name }), ...(dirtyFields.phone && { phone }) },
      })}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('ticketDetail.customer.name')}
        {...NAME_INPUT}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('ticketDetail.customer.phone')}
        {...PHONE_INPUT}
      />
    </EditDialog>
  );
}
