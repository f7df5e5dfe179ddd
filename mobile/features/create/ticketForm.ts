import {
  customerInputSchema,
  newTicketSchema,
  prioritySchema,
  type NewTicket,
  type Priority,
} from '@rovedesk/core';
import type { RefCallback } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { View } from 'react-native';
import * as z from 'zod';
import { HALF_TYPED } from '@/components/ui/DateTimeField.types';
import { t } from '@/i18n';

export const DEFAULT_PRIORITY: Priority = 'normal';

/** What the form holds of a customer, besides their address. */
export const DETAILS = ['name', 'phone'] as const;

const dueAtField = z
  .string()
  .nullish()
  .refine((value) => value !== HALF_TYPED, { error: () => t('tickets.due.halfTyped') })
  .pipe(newTicketSchema.shape.dueAt);

/** The API's own rules, over the flat fields that a draft can hold. */
export const ticketFormSchema = newTicketSchema
  .omit({ id: true, customer: true, attachmentIds: true })
  .extend({ ...customerInputSchema.shape, priority: prioritySchema.nullable(), dueAt: dueAtField })
  .transform(({ email, name, phone, priority, ...rest }): NewTicket => ({
    ...rest,
    priority: priority ?? DEFAULT_PRIORITY,
    customer: { email, name, phone },
  }));

export type TicketValues = z.input<typeof ticketFormSchema>;
export type TicketForm = UseFormReturn<TicketValues, unknown, NewTicket>;

/** A ref for the view around a field, by which it can be scrolled to. */
export type Anchor = (name: keyof TicketValues) => RefCallback<View>;

export interface FormCardProps {
  form: TicketForm;
  anchor: Anchor;
}

/** In the order in which the form shows them. */
export function valuesOf({ customer, subject, description, ...ticket }: NewTicket): TicketValues {
  return {
    email: customer.email,
    subject,
    description,
    name: customer.name ?? '',
    phone: customer.phone ?? '',
    priority: ticket.priority ?? null,
    typeId: ticket.typeId ?? null,
    categoryId: ticket.categoryId ?? null,
    groupId: ticket.groupId ?? null,
    assigneeId: ticket.assigneeId ?? null,
    dueAt: ticket.dueAt ?? null,
  };
}

export const BLANK_TICKET = valuesOf({ customer: { email: '' }, subject: '', description: '' });
