import { defaultDueAt, PRIORITIES } from '@rovedesk/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SelectField } from '@/components/ui/SelectField';
import { selectNow } from '@/features/connection/connectionSlice';
import { DueDateField } from '@/features/tickets/parts/DueDateField';
import { formatDateTime } from '@/i18n/time';
import { useAppSelector } from '@/store/hooks';
import { AssigneeField } from './AssigneeField';
import { grid, useNarrowField } from './grid';
import { ListSelect } from './ListSelect';
import { DEFAULT_PRIORITY, type FormCardProps } from './ticketForm';

export function RoutingCard({ form, anchor }: FormCardProps): ReactNode {
  const { t } = useTranslation();
  const narrow = useNarrowField();
  const now = useAppSelector(selectNow);
  const { field: priorityField } = useController({ control: form.control, name: 'priority' });
  const due = useController({ control: form.control, name: 'dueAt' });
  const priority = priorityField.value ?? DEFAULT_PRIORITY;
  const dueAt = due.field.value ?? null;
  const time = formatDateTime(defaultDueAt(priority, now), now);

  return (
    <Card title={t('create.details')} icon="options-outline">
      <View style={grid.rows}>
        <View style={narrow}>
          <SelectField
            label={t('tickets.field.priority')}
            options={PRIORITIES.map((value) => ({ value, label: t(`common.priority.${value}`) }))}
            value={priority}
            onChange={priorityField.onChange}
          />
        </View>
        <ListSelect form={form} anchor={anchor} name="typeId" />
        <ListSelect form={form} anchor={anchor} name="categoryId" />
        <ListSelect form={form} anchor={anchor} name="groupId" />
      </View>
      <View ref={anchor('assigneeId')}>
        <AssigneeField form={form} />
      </View>
      <View ref={anchor('dueAt')}>
        <DueDateField
          value={dueAt}
          onChange={due.field.onChange}
          hint={dueAt ? undefined : t('create.defaultDue', { time })}
          error={due.fieldState.error?.message}
        />
        {dueAt && (
          <Button
            compact
            variant="plain"
            label={t('create.useDefaultDue')}
            onPress={() => due.field.onChange(null)}
          />
        )}
      </View>
    </Card>
  );
}
