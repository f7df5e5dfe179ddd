import { useRef, useState, type RefObject } from 'react';
import type { FieldErrors } from 'react-hook-form';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from '@/components/layout/keyboard';
import { BLANK_TICKET, type Anchor, type TicketValues } from './ticketForm';

interface ErrorScroll {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  contentRef: RefObject<View | null>;
  onLayout: () => void;
  anchor: Anchor;
  scrollToFirst: (errors: FieldErrors<TicketValues>) => void;
}

/** Focus alone would show the input but not its label or error, and a picker takes no focus. */
export function useErrorScroll(errorsAtStart: FieldErrors<TicketValues> = {}): ErrorScroll {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const laidOut = useRef(false);
  const [anchors] = useState(() => new Map<string, View | null>());

  function scrollToFirst(errors: FieldErrors<TicketValues>): void {
    const first = Object.keys(BLANK_TICKET).find((name) => name in errors);
    if (!first || !contentRef.current) return;
    anchors.get(first)?.measureLayout(contentRef.current, (_x, y) => {
      // The first field keeps its card's heading in view.
      scrollRef.current?.scrollTo({ y: first === 'email' ? 0 : y, animated: false });
    });
  }

  function onLayout(): void {
    if (!laidOut.current) scrollToFirst(errorsAtStart);
    laidOut.current = true;
  }

  const anchor: Anchor = (name) => (view) => void anchors.set(name, view);
  return { scrollRef, contentRef, onLayout, anchor, scrollToFirst };
}
