import { canSee, type Ticket } from '@rovedesk/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { selectListEntries, selectMe } from '@/features/directory/selectors';
import { useAppSelector } from '@/store/hooks';
import { ChoiceSheet, type PickProps } from '../../parts/ChoiceSheet';
import { LIST_OF } from '../../parts/fieldText';

export type ListField = 'groupId' | 'typeId' | 'categoryId';

interface Props extends Omit<PickProps<string | null>, 'value'> {
  field: ListField;
  ticket: Ticket;
}

export function ListEntrySheet({ field, ticket, ...pick }: Props): ReactNode {
  const { t } = useTranslation();
  const me = useAppSelector(selectMe);
  const entries = useAppSelector((state) => selectListEntries(state, LIST_OF[field]));
  const options = entries.map(({ id, name }) => ({
    value: id,
    label: name,
    detail: canSee(me, { ...ticket, [field]: id }) ? undefined : t('ticketDetail.outOfSight'),
  }));
  return (
    <ChoiceSheet<string | null>
      {...pick}
      label={t(`tickets.field.${field}`)}
      options={[...options, { value: null, label: t('common.none') }]}
      value={ticket[field]}
    />
  );
}
