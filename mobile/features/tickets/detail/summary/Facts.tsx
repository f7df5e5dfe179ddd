import { isOpen, isOverdue } from '@rovedesk/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { selectNow } from '@/features/connection/connectionSlice';
import { selectDirectory } from '@/features/directory/selectors';
import { formatDateTime, formatTimeLeft } from '@/i18n/time';
import { useAppSelector } from '@/store/hooks';
import { fieldText, type LIST_OF } from '../../parts/fieldText';
import { PriorityBadge } from '../../parts/PriorityBadge';
import { StatusBadge } from '../../parts/StatusBadge';
import { useHelpdeskTime } from '../../parts/useHelpdeskTime';
import { FactTile, type Fact } from './FactTile';
import type { SummaryProps } from './Summary';

export function Facts({ ticket, editable, onOpen }: SummaryProps): ReactNode {
  const { t } = useTranslation();
  const directory = useAppSelector(selectDirectory);
  const now = useAppSelector(selectNow);
  const { dueAt } = ticket;
  const dueAtHelpdesk = useHelpdeskTime(dueAt);

  function fact(field: 'status' | 'priority' | 'dueAt' | keyof typeof LIST_OF): Fact {
    const value = ticket[field];
    return {
      label: t(`tickets.field.${field}`),
      value: value && fieldText(field, value, directory),
      onPress: editable ? () => onOpen(field) : undefined,
    };
  }

  return (
    <View style={styles.facts}>
      <FactTile {...fact('status')}>
        <StatusBadge status={ticket.status} />
      </FactTile>
      <FactTile {...fact('priority')}>
        <PriorityBadge priority={ticket.priority} />
      </FactTile>
      <FactTile {...fact('assigneeId')} placeholder={t('tickets.unassigned')} />
      <FactTile {...fact('groupId')} />
      <FactTile {...fact('typeId')} />
      <FactTile {...fact('categoryId')} />
      <FactTile
        {...fact('dueAt')}
        value={dueAt && formatDateTime(dueAt, now)}
        relative={dueAt && isOpen(ticket) ? formatTimeLeft(dueAt, now) : undefined}
        footnote={dueAtHelpdesk}
        alarming={isOverdue(ticket, now)}
      />
      <FactTile
        label={t('tickets.field.createdAt')}
        value={formatDateTime(ticket.createdAt, now)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ facts: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
