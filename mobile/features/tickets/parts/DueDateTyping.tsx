import type { ReactNode } from 'react';

export interface DueDateTypingProps {
  /** There is no due date, not even part of one. */
  empty: boolean;
  onHalfTyped: () => void;
  onEmptied: () => void;
  children: ReactNode;
}

/** A phone's picker hands over a whole time or nothing. */
export const DueDateTyping = ({ children }: DueDateTypingProps): ReactNode => children;
