import type { ReactNode } from 'react';

export const SWIPE = { slop: 12, commitAt: 88, farthest: 128, slideBackMs: 160 };

export interface SwipeProps {
  enabled: boolean;
  onSwiped: () => void;
  children: ReactNode;
}
