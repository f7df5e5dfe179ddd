import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { selectNow } from '@/features/connection/connectionSlice';
import { PhotoStrip } from '@/features/photos/PhotoStrip';
import { photosOf, type PendingAction } from '@/features/queue/pendingAction';
import { selectTicket } from '@/features/tickets/data/ticketSelectors';
import { formatAgo } from '@/i18n/time';
import { openTicket } from '@/navigation/openTicket';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme';
import { ActionState } from './ActionState';
import { typedText } from './actionText';
import { useDescribeAction } from './describeAction';
import { DiscardActionButton } from './DiscardActionButton';
import { ticketLabel } from './ticketLabel';
import { WorkCard } from './WorkCard';

const ICONS: Record<PendingAction['kind'], IconName> = {
  create: 'add-outline',
  update: 'swap-horizontal-outline',
  comment: 'chatbubble-outline',
  attach: 'image-outline',
  resend: 'mail-outline',
  take: 'person-add-outline',
  delete: 'trash-outline',
};

export function ActionCard({ action }: { action: PendingAction }): ReactNode {
  const describe = useDescribeAction();
  const now = useAppSelector(selectNow);
  const ticket = useAppSelector((state) => selectTicket(state, action.ticketId));
  const isNote = action.kind === 'comment' && action.payload.isPrivate;
  const untroubled = !action.failure && action.attempts === 0;

  return (
    <WorkCard
      icon={isNote ? 'lock-closed-outline' : ICONS[action.kind]}
      title={describe(action)}
      time={formatAgo(action.createdAt, now)}
      ticket={ticketLabel(ticket ?? action.about)}
      text={typedText(action)}
      onOpen={ticket && (() => openTicket(ticket.id))}
    >
      <View style={untroubled ? styles.row : styles.stack}>
        <PhotoStrip photos={photosOf([action])} />
        <View style={untroubled ? styles.beside : styles.above}>
          <ActionState action={action} />
        </View>
        {!action.failure && <DiscardActionButton action={action} />}
      </View>
    </WorkCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  beside: { flexGrow: 1, flexBasis: 108 },
  stack: { alignItems: 'flex-start', gap: space.sm },
  above: { alignSelf: 'stretch' },
});
