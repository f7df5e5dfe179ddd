import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type Ref } from 'react';
import type { ScrollViewProps } from 'react-native';
import type { TimelineEntry } from '../../data/timelineSelectors';
import { useAlertedComment } from './useAlertedComment';

/** An end that is nearer than this is one flick away, and needs no button. */
const FAR = 600;
const AT_END = 48;
const ROOM_FOR_BUTTON = 72;

export type End = 'latest' | 'top';

interface TimelineScroll {
  listProps: Pick<ScrollViewProps, 'onScroll' | 'onLayout' | 'onContentSizeChange'> & {
    ref: Ref<FlashListRef<TimelineEntry>>;
    onLoad: () => void;
  };
  /** The end that is worth a button. */
  farEnd: End | undefined;
  jumpTo: (end: End) => void;
}

/** Shows the user what they just sent, and keeps up with new entries while they are at the end. */
export function useTimelineScroll(entries: readonly TimelineEntry[]): TimelineScroll {
  const list = useRef<FlashListRef<TimelineEntry>>(null);
  const measures = useRef({ offset: 0, viewport: 0, content: 0 });
  const [farEnd, setFarEnd] = useState<End>();

  function distanceToEnd(): number {
    const { offset, viewport, content } = measures.current;
    return viewport === 0 ? 0 : content - viewport - offset;
  }

  function measured(change: Partial<typeof measures.current>): void {
    Object.assign(measures.current, change);
    if (measures.current.viewport < ROOM_FOR_BUTTON) setFarEnd(undefined);
    else if (distanceToEnd() > FAR) setFarEnd('latest');
    else setFarEnd(measures.current.offset > 2 * FAR ? 'top' : undefined);
  }

  const showLatest = (): void => list.current?.scrollToEnd({ animated: false });

  // A long jump takes several steps, whose last would undo another jump. So the button waits.
  const [jumping, setJumping] = useState(false);
  async function jumpTo(end: End): Promise<void> {
    if (end === 'top') return list.current?.scrollToTop({ animated: false });
    setJumping(true);
    await showLatest();
    setTimeout(() => setJumping(false));
  }

  const readsTheEnd = (): boolean => measures.current.offset > 0 && distanceToEnd() < AT_END;

  // A banner, a growing composer or a notice on the last entry would push the end out of view.
  function resized(change: Partial<typeof measures.current>): void {
    const stayAtEnd = readsTheEnd() && (change.viewport || entries.at(-1)?.action);
    measured(change);
    if (stayAtEnd) showLatest();
  }

  const known = useRef(entries);
  const follow = useEffectEvent(() => {
    const added = entries.slice(known.current.length);
    known.current = entries;
    const wroteOne = added.some(({ kind, action }) => kind === 'comment' && action);
    if (wroteOne || (added.length > 0 && readsTheEnd())) showLatest();
  });
  useEffect(() => follow(), [entries]);

  const [loaded, setLoaded] = useState(false);
  useAlertedComment(entries, loaded, (index) => void list.current?.scrollToIndex({ index }));

  return {
    farEnd: jumping ? undefined : farEnd,
    jumpTo,
    listProps: {
      ref: list,
      onLoad: () => setLoaded(true),
      onScroll: ({ nativeEvent }) => measured({ offset: nativeEvent.contentOffset.y }),
      onLayout: ({ nativeEvent }) => resized({ viewport: nativeEvent.layout.height }),
      onContentSizeChange: (_width, content) => resized({ content }),
    },
  };
}
