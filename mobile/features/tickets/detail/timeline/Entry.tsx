import type { ReactNode } from 'react';
import { ActionState } from '@/features/unsent/ActionState';
import type { TimelineEntry } from '../../data/timelineSelectors';
import { CommentBox } from './CommentBox';
import { Delivery } from './Delivery';
import { ActionLine, EventLine } from './HistoryLine';

export function Entry({ entry, editable }: { entry: TimelineEntry; editable: boolean }): ReactNode {
  const state = entry.action && <ActionState action={entry.action} />;
  switch (entry.kind) {
    case 'comment':
      return (
        <CommentBox {...entry} kind={entry.isPrivate ? 'note' : 'reply'}>
          {state ?? <Delivery comment={entry} canResend={editable} />}
        </CommentBox>
      );
    case 'event':
      return <EventLine event={entry}>{state}</EventLine>;
    case 'action':
      return <ActionLine action={entry.action}>{state}</ActionLine>;
  }
}
