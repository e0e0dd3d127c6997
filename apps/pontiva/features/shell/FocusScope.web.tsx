import { useEffect, useRef, type CSSProperties, type ReactNode } from 'react';
import { focusHasMoved, handFocusBack } from '@/lib/page-focus';
import type { FocusScopeOptions } from './FocusScope';

const filling: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  outline: 'none',
};

/** The keyboard goes into a new screen, skips it while it is covered, and then returns to where it was. */
export function FocusScope({ covered, children }: FocusScopeOptions): ReactNode {
  const scope = useRef<HTMLDivElement>(null);
  const entered = useRef(false);
  useEffect(() => {
    if (covered) return;
    if (entered.current) handFocusBack();
    // A page that has just loaded starts at its top, with the skip link.
    else if (focusHasMoved() && !scope.current?.contains(document.activeElement))
      scope.current?.focus({ preventScroll: true });
    entered.current = true;
  }, [covered]);
  return (
    <div ref={scope} inert={covered} aria-hidden={covered} tabIndex={-1} style={filling}>
      {children}
    </div>
  );
}
