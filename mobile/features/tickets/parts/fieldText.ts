import { prioritySchema, statusSchema, type Directory, type FieldChange } from '@rovedesk/core';
import { t } from '@/i18n';

/** The part of the directory that each of a ticket's ids points into. */
export const LIST_OF = {
  typeId: 'types',
  categoryId: 'categories',
  groupId: 'groups',
  assigneeId: 'users',
} as const;

/** A field's value as people know it: a name for an id, and a word for a code. */
export function fieldText(
  field: FieldChange['field'],
  value: string,
  directory: Directory,
): string {
  switch (field) {
    case 'status':
      return t(`common.status.${statusSchema.parse(value)}`);
    case 'priority':
      return t(`common.priority.${prioritySchema.parse(value)}`);
    case 'typeId':
    case 'categoryId':
    case 'groupId':
    case 'assigneeId':
      return directory[LIST_OF[field]].find(({ id }) => id === value)?.name ?? t('tickets.unknown');
    default:
      return value;
  }
}
