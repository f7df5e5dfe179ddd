import { isOpen, type Priority, type Ticket } from '@rovedesk/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/Toast';
import { selectDirectory } from '@/features/directory/selectors';
import { ResolveDialog } from '@/features/resolve/ResolveDialog';
import { useAttempt } from '@/hooks/useAttempt';
import { useAppSelector } from '@/store/hooks';
import type { AsyncThunk } from '@/store/types';
import { space } from '@/theme';
import { updateTickets } from '../data/ticketActions';
import { selectTicket } from '../data/ticketSelectors';
import { undoChange, type UndoableChange } from '../data/undoChange';
import { AssigneeSheet } from '../parts/AssigneeSheet';
import { fieldText } from '../parts/fieldText';
import { PrioritySheet } from '../parts/PrioritySheet';

function sharedValue<Field extends keyof Ticket>(
  tickets: Ticket[],
  field: Field,
): Ticket[Field] | undefined {
  const value = tickets[0]?.[field];
  return tickets.every((ticket) => ticket[field] === value) ? value : undefined;
}

interface Props {
  selected: ReadonlySet<string>;
  onDone: () => void;
}

/** Closed tickets are read-only, so any in the selection are left as they are. */
export function BulkActions({ selected, onDone }: Props): ReactNode {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const directory = useAppSelector(selectDirectory);
  const tickets = useAppSelector(
    (state) => [...selected].flatMap((id) => selectTicket(state, id) ?? []),
    shallowEqual,
  ).filter(({ status }) => status !== 'closed');
  const [asking, setAsking] = useState<'assignee' | 'priority' | 'resolve'>();
  const unresolved = tickets.filter(isOpen);
  const count = tickets.length;
  const close = (): void => setAsking(undefined);

  async function change(changes: UndoableChange, text: string): Promise<void> {
    const ids = tickets.map(({ id }) => id);
    if (!(await attempt(updateTickets(ids, changes)))) return;
    const undo: AsyncThunk = async (dispatch) => {
      const left = await dispatch(undoChange(tickets, changes));
      if (left === 0) return;
      showToast({ kind: 'error', text: t('ticketList.selection.notUndone', { count: left }) });
    };
    showToast({
      kind: 'success',
      text,
      action: { label: t('common.undo'), onPress: () => attempt(undo) },
    });
    onDone();
  }

  function assign(assigneeId: string | null): Promise<void> {
    const text = assigneeId
      ? t('ticketList.selection.assigned', {
          count,
          name: fieldText('assigneeId', assigneeId, directory),
        })
      : t('ticketList.selection.unassigned', { count });
    return change({ assigneeId }, text);
  }

  function prioritise(priority: Priority): Promise<void> {
    const named = { count, priority: t(`common.priority.${priority}`) };
    return change({ priority }, t('ticketList.selection.prioritised', named));
  }

  return (
    <View style={styles.bar}>
      <Button
        compact
        icon="person-outline"
        label={t('tickets.assign.title')}
        disabled={count === 0}
        onPress={() => setAsking('assignee')}
        style={styles.action}
      />
      <Button
        compact
        variant="tinted"
        icon="flag-outline"
        label={t('tickets.field.priority')}
        disabled={count === 0}
        onPress={() => setAsking('priority')}
        style={styles.action}
      />
      <Button
        compact
        variant="tinted"
        icon="checkmark-done-outline"
        label={t('ticketDetail.resolve')}
        disabled={unresolved.length === 0}
        onPress={() => setAsking('resolve')}
        style={styles.action}
      />
      {asking === 'assignee' && (
        <AssigneeSheet
          groupId={[...new Set(tickets.flatMap(({ groupId }) => groupId ?? []))]}
          value={sharedValue(tickets, 'assigneeId')}
          onPick={assign}
          onClose={close}
        />
      )}
      {asking === 'priority' && (
        <PrioritySheet
          value={sharedValue(tickets, 'priority')}
          onPick={prioritise}
          onClose={close}
        />
      )}
      {asking === 'resolve' && (
        <ResolveDialog
          tickets={unresolved}
          onClose={(resolved) => (resolved ? onDone() : close())}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  action: { flexGrow: 1, paddingHorizontal: 6 },
});
