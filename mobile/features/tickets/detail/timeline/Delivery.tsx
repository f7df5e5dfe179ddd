import type { Comment } from '@rovedesk/core';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { selectActionsOf } from '@/features/queue/queueSlice';
import { useAttempt } from '@/hooks/useAttempt';
import { t } from '@/i18n';
import { useAppSelector } from '@/store/hooks';
import { resendReply } from '../../data/ticketActions';
import { Mark } from './Mark';

const ICONS = { queued: 'mail-outline', sent: 'checkmark-done-outline' } as const;

/** What became of the mail that carries a public reply. */
export function Delivery({
  comment,
  canResend,
}: {
  comment: Comment;
  canResend: boolean;
}): ReactNode {
  const attempt = useAttempt();
  const { id, ticketId } = comment;
  const resending = useAppSelector((state) =>
    selectActionsOf(state, ticketId).some(
      (action) => action.kind === 'resend' && action.payload.commentId === id && !action.failure,
    ),
  );
  const delivery = resending ? 'queued' : comment.delivery;
  if (!delivery) return null;

  const text = t(`ticketDetail.delivery.${delivery}`);
  if (delivery !== 'undelivered') return <Mark icon={ICONS[delivery]} text={text} />;
  const resend = {
    label: t('ticketDetail.delivery.resend'),
    onPress: () => attempt(resendReply(ticketId, id)),
  };
  return (
    <Notice
      tone="danger"
      text={text}
      detail={t('ticketDetail.delivery.undeliveredHint')}
      action={canResend ? resend : undefined}
    />
  );
}
