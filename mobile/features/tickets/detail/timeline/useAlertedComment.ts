import { useEffect, useEffectEvent } from 'react';
import { commentReached } from '@/features/notifications/notificationsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { TimelineEntry } from '../../data/timelineSelectors';

/** Shows the comment that a tapped alert is about, once the timeline has it and can scroll. */
export function useAlertedComment(
  entries: readonly TimelineEntry[],
  canScroll: boolean,
  scrollTo: (index: number) => void,
): void {
  const dispatch = useAppDispatch();
  const alert = useAppSelector((state) => state.notifications.followed);
  // An alert has the very time of its comment.
  const index = alert
    ? entries.findLastIndex(
        ({ kind, createdAt }) => kind === 'comment' && createdAt === alert.createdAt,
      )
    : -1;
  const show = useEffectEvent(() => {
    scrollTo(index);
    dispatch(commentReached());
  });
  useEffect(() => {
    if (canScroll && index >= 0) show();
  }, [canScroll, index]);
}
