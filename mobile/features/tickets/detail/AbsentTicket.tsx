import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Spinner } from '@/components/ui/Spinner';
import { LeftoverDrafts } from '@/features/composer/LeftoverDrafts';
import type { TicketPresence } from '../data/useLiveTicket';

const ICONS = {
  deleted: 'trash-outline',
  hidden: 'eye-off-outline',
  notSaved: 'cloud-offline-outline',
} as const;

const hasReason = (presence: TicketPresence): presence is keyof typeof ICONS => presence in ICONS;

interface Props {
  ticketId: string;
  presence: TicketPresence;
  onLeave: () => void;
}

export function AbsentTicket({ ticketId, presence, onLeave }: Props): ReactNode {
  const { t } = useTranslation();
  if (!hasReason(presence)) return <Spinner fill />;
  return (
    <>
      <LeftoverDrafts ticketId={ticketId} />
      <EmptyState
        icon={ICONS[presence]}
        text={t(`ticketDetail.gone.${presence}.text`)}
        hint={t(`ticketDetail.gone.${presence}.hint`)}
        action={{ label: t('ticketDetail.gone.leave'), onPress: onLeave }}
      />
    </>
  );
}
