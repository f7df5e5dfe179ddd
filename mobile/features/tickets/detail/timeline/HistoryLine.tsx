import type { FieldChange, TicketEvent } from '@rovedesk/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { selectNow } from '@/features/connection/connectionSlice';
import { selectDirectory, selectUser } from '@/features/directory/selectors';
import type { PendingAction } from '@/features/queue/pendingAction';
import { useDescribeAction } from '@/features/unsent/describeAction';
import { t } from '@/i18n';
import { formatDateTime } from '@/i18n/time';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme';
import { describeChange } from '../../parts/describeChange';

const ICONS: Record<FieldChange['field'], IconName> = {
  subject: 'create-outline',
  priority: 'flag-outline',
  typeId: 'pricetag-outline',
  categoryId: 'folder-outline',
  groupId: 'people-outline',
  assigneeId: 'person-outline',
  dueAt: 'calendar-outline',
  status: 'swap-horizontal-outline',
  resolutionNote: 'create-outline',
  customerEmail: 'at-outline',
  customerName: 'id-card-outline',
  customerPhone: 'call-outline',
};

// Keeps the digits of a time from being drawn into a right-to-left name before it.
const LEFT_TO_RIGHT = '\u200e';
const NO_BREAK = '\u00a0';

interface LineProps {
  icon: IconName;
  text: string;
  time: string;
  children: ReactNode;
}

function Line({ icon, text, time, children }: LineProps): ReactNode {
  const now = useAppSelector(selectNow);
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} />
      <View style={styles.body}>
        <Text variant="caption" color="textMuted">
          <Text variant="caption" color="textSecondary">
            {text}
          </Text>
          {`${LEFT_TO_RIGHT} · ${formatDateTime(time, now).replaceAll(' ', NO_BREAK)}`}
        </Text>
        {children}
      </View>
    </View>
  );
}

// Reopening always clears the note, which goes without saying.
const isWorthSaying = ({ field, to }: FieldChange): boolean =>
  field !== 'resolutionNote' || to !== null;

/** Who changed what, and when. */
export function EventLine({
  event,
  children,
}: {
  event: TicketEvent;
  children: ReactNode;
}): ReactNode {
  const { actorId, createdAt } = event;
  const now = useAppSelector(selectNow);
  const directory = useAppSelector(selectDirectory);
  const actor = useAppSelector((state) => selectUser(state, actorId));
  const name = actor?.name ?? t(actorId ? 'tickets.unknown' : 'common.appName');

  const phrases = event.changes
    .filter(isWorthSaying)
    .map((change) => describeChange(change, { actorId, directory, now }));
  const last = phrases.at(-1) ?? '';
  const others = phrases.slice(0, -1).join(', ');
  const changes = others ? t('ticketDetail.timeline.and', { others, last }) : last;

  return (
    <Line
      icon={ICONS[event.changes[0]?.field ?? 'status']}
      text={t('ticketDetail.timeline.event', { name, changes })}
      time={createdAt}
    >
      {children}
    </Line>
  );
}

/** An unsent action that has no effect to show, such as one that was refused. */
export function ActionLine({
  action,
  children,
}: {
  action: PendingAction;
  children: ReactNode;
}): ReactNode {
  const describe = useDescribeAction();
  return (
    <Line icon="cloud-upload-outline" text={describe(action)} time={action.createdAt}>
      {children}
    </Line>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.md, paddingVertical: 6 },
  body: { flex: 1, gap: space.xs },
});
