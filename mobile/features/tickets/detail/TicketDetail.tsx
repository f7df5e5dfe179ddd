import { isOpen } from '@rovedesk/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/components/ui/Toast';
import { Composer } from '@/features/composer/Composer';
import { useReadOnOpen } from '@/features/notifications/useReadOnOpen';
import { SyncBanner } from '@/features/unsent/SyncBanner';
import { useAttempt } from '@/hooks/useAttempt';
import { useIsWide } from '@/hooks/useIsWide';
import { updateTicket } from '../data/ticketActions';
import { useLiveTicket } from '../data/useLiveTicket';
import { BandButton } from '../parts/BandButton';
import { ticketNumber } from '../parts/ticketNumber';
import { AbsentTicket } from './AbsentTicket';
import { Panels, type Panel } from './panels/Panels';
import { SentAwayNotice } from './SentAwayNotice';
import { Summary } from './summary/Summary';
import { Timeline } from './timeline/Timeline';
import { useReassignmentToast } from './useReassignmentToast';

interface Props {
  ticketId: string;
  onClose: () => void;
}

function LiveTicket({ ticketId, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const isPane = useIsWide();
  const { ticket, presence } = useLiveTicket(ticketId);
  const [panel, setPanel] = useState<Panel>();
  useReassignmentToast(ticket);
  useReadOnOpen(ticketId);
  const exit = isPane ? { onClose } : { onBack: onClose };

  if (!ticket) {
    return (
      <Screen {...exit} body="plain" title={t('ticketDetail.title')}>
        <AbsentTicket ticketId={ticketId} presence={presence} onLeave={onClose} />
      </Screen>
    );
  }

  async function reopen(): Promise<void> {
    if (!(await attempt(updateTicket(ticketId, { status: 'open' })))) return;
    showToast({ kind: 'success', text: t('ticketDetail.reopened') });
  }

  const inSight = presence === 'here';
  const editable = inSight && ticket.status !== 'closed';
  const actions = inSight && (
    <>
      {isOpen(ticket) && (
        <BandButton
          icon="checkmark-done-outline"
          label={t('ticketDetail.resolve')}
          onPress={() => setPanel('resolve')}
        />
      )}
      {ticket.status === 'resolved' && (
        <BandButton icon="arrow-undo-outline" label={t('ticketDetail.reopen')} onPress={reopen} />
      )}
      <IconButton
        variant="band"
        icon="ellipsis-horizontal"
        label={t('ticketDetail.more')}
        onPress={() => setPanel('more')}
      />
    </>
  );

  return (
    <Screen
      {...exit}
      body="plain"
      title={ticketNumber(ticket)}
      actions={actions}
      banner={!isPane && <SyncBanner aboveComposer />}
      footer={inSight ? <Composer ticket={ticket} /> : <SentAwayNotice ticket={ticket} />}
    >
      <Timeline ticket={ticket} editable={editable}>
        <Summary ticket={ticket} editable={editable} onOpen={setPanel} />
      </Timeline>
      {panel && (
        <Panels
          panel={panel}
          ticket={ticket}
          editable={editable}
          onClose={() => setPanel(undefined)}
          onDeleted={onClose}
        />
      )}
    </Screen>
  );
}

/** The key keeps one ticket's open sheet and scroll position from passing to the next. */
export function TicketDetail(props: Props): ReactNode {
  return <LiveTicket key={props.ticketId} {...props} />;
}
