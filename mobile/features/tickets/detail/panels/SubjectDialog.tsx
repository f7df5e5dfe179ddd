import { zodResolver } from '@hookform/resolvers/zod';
import { newTicketSchema } from '@rovedesk/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/ui/FormTextField';
import { EditDialog, type EditProps } from './EditDialog';

const resolver = zodResolver(newTicketSchema.pick({ subject: true }));

export function SubjectDialog(props: EditProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ resolver, defaultValues: { subject: props.ticket.subject } });
  return (
    <EditDialog
      {...props}
      icon="create-outline"
      title={t('ticketDetail.editSubject')}
      form={form}
      toChanges={(values) => values}
    >
      <FormTextField
        required
        // It wraps, but is one line: Enter saves it.
        multiline
        blurOnSubmit
        autoFocus
        control={form.control}
        name="subject"
        label={t('ticketDetail.subject')}
      />
    </EditDialog>
  );
}
