import { canSee } from '@rovedesk/core';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, ValueBox } from '@/components/ui/Field';
import { Touchable } from '@/components/ui/Touchable';
import { selectMe, selectUser } from '@/features/directory/selectors';
import { AssigneeSheet } from '@/features/tickets/parts/AssigneeSheet';
import { useAppSelector } from '@/store/hooks';
import type { TicketForm } from './ticketForm';

export function AssigneeField({ form: { control } }: { form: TicketForm }): ReactNode {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const { field, fieldState } = useController({ control, name: 'assigneeId' });
  const groupId = useWatch({ control, name: 'groupId' }) ?? null;
  const assigneeId = field.value ?? null;
  const me = useAppSelector(selectMe);
  const assignee = useAppSelector((state) => selectUser(state, assigneeId));
  const label = t('tickets.field.assigneeId');
  const value = assignee?.name ?? t('create.unassigned');

  return (
    <Field
      label={label}
      error={fieldState.error?.message}
      hint={canSee(me, { groupId, assigneeId }) ? undefined : t('create.outOfSight')}
    >
      <Touchable
        role="button"
        aria-label={t('common.labelled', { label, value })}
        onPress={() => setPicking(true)}
      >
        <ValueBox text={value} icon="chevron-down" empty={!assignee} invalid={fieldState.invalid} />
      </Touchable>
      {picking && (
        <AssigneeSheet
          groupId={groupId}
          value={assigneeId}
          onPick={field.onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}
