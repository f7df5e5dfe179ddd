import type { Ticket } from '@rovedesk/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { selectNow } from '@/features/connection/connectionSlice';
import { selectActionsOf } from '@/features/queue/queueSlice';
import { ActionState } from '@/features/unsent/ActionState';
import { formatDateTime } from '@/i18n/time';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme';
import { canBeTaken, useTake } from '../../parts/useTake';
import { LongText } from '../LongText';
import type { Panel } from '../panels/Panels';
import { CustomerCard } from './CustomerCard';
import { Facts } from './Facts';

export interface SummaryProps {
  ticket: Ticket;
  editable: boolean;
  onOpen: (panel: Panel) => void;
}

/** All that stands above the conversation. */
export function Summary({ ticket, editable, onOpen }: SummaryProps): ReactNode {
  const { t } = useTranslation();
  const take = useTake();
  const now = useAppSelector(selectNow);
  const unsentCreate = useAppSelector((state) =>
    selectActionsOf(state, ticket.id).find(({ kind }) => kind === 'create'),
  );
  const { resolvedAt, resolutionNote } = ticket;
  return (
    <View style={styles.summary}>
      <Card style={styles.card}>
        <Text selectable role="heading" aria-level={2} variant="heading" style={styles.subject}>
          {ticket.subject}
        </Text>
        {unsentCreate && <ActionState action={unsentCreate} />}
        <Facts ticket={ticket} editable={editable} onOpen={onOpen} />
        {editable && canBeTaken(ticket) && (
          <Button
            compact
            variant="tinted"
            icon="person-add-outline"
            label={t('ticketDetail.take')}
            onPress={() => take(ticket.id)}
          />
        )}
      </Card>
      <CustomerCard customer={ticket.customer} onPress={() => onOpen('customer')} />
      {resolvedAt && (
        <Card
          icon="checkmark-done-outline"
          title={t('ticketDetail.resolvedAt', { time: formatDateTime(resolvedAt, now) })}
          style={styles.card}
        >
          {resolutionNote && <LongText text={resolutionNote} />}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10 },
  card: { gap: space.sm, padding: space.md },
  subject: { paddingHorizontal: space.xxs },
});
