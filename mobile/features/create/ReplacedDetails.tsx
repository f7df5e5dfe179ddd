import type { Customer } from '@rovedesk/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { DETAILS, type TicketForm } from './ticketForm';

interface Props {
  form: TicketForm;
  customer: Customer;
}

/** Says what saving would replace in a customer's record, as those fields may be out of view. */
export function ReplacedDetails({ form, customer }: Props): ReactNode {
  const { t } = useTranslation();
  const typed = useWatch({ control: form.control, name: DETAILS });
  const warnings = DETAILS.flatMap((detail, index) => {
    const [from, to] = [customer[detail], typed[index]?.trim()];
    return from && to && from !== to ? t(`create.replaces.${detail}`, { from, to }) : [];
  });
  if (warnings.length === 0) return null;
  return <Notice tone="warning" icon="alert-circle-outline" text={warnings.join('\n')} />;
}
