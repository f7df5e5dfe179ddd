import { useRef, useState, type PointerEvent, type ReactNode } from 'react';
import { SWIPE, type SwipeProps } from './swipe';

/** Pointer events do it here, so that the list needs no gesture library to start. */
export function SwipeRight({ enabled, onSwiped, children }: SwipeProps): ReactNode {
  const startX = useRef<number>(undefined);
  const [offset, setOffset] = useState(0);
  const distanceOf = ({ clientX }: PointerEvent): number =>
    enabled ? clientX - (startX.current ?? clientX) : 0;

  function follow(event: PointerEvent): void {
    const distance = distanceOf(event);
    if (distance < SWIPE.slop) return setOffset(0);
    // The captured pointer's click lands here, and not on the row's button.
    event.currentTarget.setPointerCapture(event.pointerId);
    setOffset(Math.min(distance, SWIPE.farthest));
  }

  function slideBack(): void {
    startX.current = undefined;
    setOffset(0);
  }

  return (
    <div
      onPointerDown={({ button, clientX }) => {
        if (button === 0) startX.current = clientX;
      }}
      onPointerMove={follow}
      onPointerUp={(event) => {
        if (distanceOf(event) >= SWIPE.commitAt) onSwiped();
        slideBack();
      }}
      onPointerLeave={slideBack}
      style={{
        position: 'relative',
        touchAction: 'pan-y pinch-zoom',
        userSelect: 'none',
        transform: offset ? `translateX(${offset}px)` : undefined,
        transition: offset ? undefined : `transform ${SWIPE.slideBackMs}ms`,
      }}
    >
      {children}
    </div>
  );
}
