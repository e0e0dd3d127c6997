import { useEffect, useRef, type RefObject } from 'react';

/** Keeps the browser from taking a drag for a scroll, a call for its menu, or a click. */
export function useDragSurface(
  lifted: RefObject<boolean>,
  disabled: boolean,
): RefObject<HTMLElement | null> {
  const surface = useRef<HTMLElement>(null);
  useEffect(() => {
    const element = surface.current;
    if (!element || disabled) return;
    const listening = new AbortController();
    const first = { capture: true, passive: false, signal: listening.signal };
    let endedDrag = false;

    for (const name of ['touchmove', 'contextmenu'])
      element.addEventListener(
        name,
        (event) => lifted.current && event.cancelable && event.preventDefault(),
        first,
      );
    element.addEventListener('pointerup', () => (endedDrag = lifted.current), first);
    // A click made by the keyboard has no `detail`.
    element.addEventListener(
      'click',
      (event) => endedDrag && event.detail > 0 && event.stopPropagation(),
      first,
    );
    element.style.cursor = 'grab';
    return () => {
      listening.abort();
      element.style.cursor = '';
    };
  }, [lifted, disabled]);
  return surface;
}
