import { isOpen, type Status, type Ticket } from '@rovedesk/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { OptionList } from '@/components/ui/OptionList';
import { Sheet } from '@/components/ui/Sheet';
import { ResolveDialog } from '@/features/resolve/ResolveDialog';

const ICONS = {
  open: 'play-outline',
  pending: 'pause-outline',
  resolved: 'checkmark-done-outline',
} as const;
const FROM_UNRESOLVED = ['open', 'pending', 'resolved'] as const;
const FROM_RESOLVED = ['open', 'resolved'] as const;

interface Props {
  ticket: Ticket;
  onPick: (status: Status) => void;
  onClose: () => void;
}

export function StatusSheet({ ticket, onPick, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [resolving, setResolving] = useState(false);
  const label = t('tickets.field.status');
  const options = (isOpen(ticket) ? FROM_UNRESOLVED : FROM_RESOLVED).map((status) => ({
    value: status,
    label: t(`common.status.${status}`),
    detail: t(`ticketDetail.statusHint.${status}`),
    leading: <Avatar icon={ICONS[status]} tone={status} size={32} />,
  }));

  function pick(status: Status): void {
    if (status === ticket.status) return onClose();
    if (status === 'resolved') return setResolving(true);
    onClose();
    onPick(status);
  }

  return (
    <Sheet
      title={label}
      onClose={onClose}
      dialog={resolving && <ResolveDialog tickets={[ticket]} onClose={onClose} />}
    >
      <OptionList<Status> label={label} options={options} value={ticket.status} onChange={pick} />
    </Sheet>
  );
}
