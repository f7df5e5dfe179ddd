import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { rowOf } from '@/features/copy/table';
import { selectMe, selectUser } from '@/features/directory/selectors';
import { selectSavedTimeline } from '@/features/tickets/data/timelineSelectors';
import { useAppSelector } from '@/store/hooks';

/** Mounted as the user starts to write, it tells of each colleague's comment made since. */
export function ColleagueNotice({ ticketId }: { ticketId: string }): ReactNode {
  const { t } = useTranslation();
  const updatedAt = useAppSelector((state) => rowOf(state.copy.tickets, ticketId)?.updatedAt);
  const [knownUpTo, setKnownUpTo] = useState(updatedAt ?? '');
  const latest = useAppSelector((state) =>
    selectSavedTimeline(state, ticketId).comments.findLast(
      ({ authorId }) => authorId !== selectMe(state).id,
    ),
  );
  const author = useAppSelector((state) => selectUser(state, latest?.authorId ?? null));
  if (!latest || latest.createdAt <= knownUpTo) return null;
  return (
    <Notice
      icon="chatbubble-ellipses-outline"
      text={t('composer.colleague', { name: author?.name ?? t('composer.someone') })}
      action={{ label: t('composer.dismiss'), onPress: () => setKnownUpTo(latest.createdAt) }}
    />
  );
}
