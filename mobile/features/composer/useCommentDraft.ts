import { newCommentSchema, type Ticket } from '@rovedesk/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { commentDraftKey } from '@/features/drafts/draft';
import { useDraftText } from '@/features/drafts/useDraftText';
import { useDraftPhotos, type DraftPhotos } from '@/features/photos/useDraftPhotos';
import { useResolvedToast } from '@/features/resolve/useResolvedToast';
import { failureText } from '@/hooks/useAttempt';
import { isFailure } from '@/store/Failure';
import { useAppDispatch } from '@/store/hooks';
import { sendComment, type FollowUp } from './sendComment';

interface CommentDraft {
  text: string;
  setText: (text: string) => void;
  attachments: DraftPhotos;
  error: string | undefined;
  send: (then?: FollowUp) => Promise<void>;
}

export function useCommentDraft(ticket: Ticket, isPrivate: boolean): CommentDraft {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const announceResolved = useResolvedToast();
  const key = commentDraftKey(ticket.id, isPrivate);
  const { text = '', setText, diskFull } = useDraftText(key, ticket);
  const attachments = useDraftPhotos(key);
  const [errors, setErrors] = useState<Record<string, string | undefined>>({});

  async function send(then?: FollowUp): Promise<void> {
    const { data: comment, error } = newCommentSchema.safeParse({ body: text, isPrivate });
    setErrors({ [key]: error?.issues[0]?.message });
    if (!comment) return;
    try {
      const commented = await dispatch(sendComment(ticket, comment, then));
      attachments.clearNotices();
      if (then === 'resolved') announceResolved([commented]);
    } catch (failure) {
      if (!isFailure(failure, 'stale')) setErrors({ [key]: failureText(failure, t) });
    }
  }

  return {
    text,
    setText(typed) {
      setErrors({});
      setText(typed);
    },
    attachments,
    error: errors[key] ?? (diskFull ? t('common.storageFull') : undefined),
    send,
  };
}
