import { useEffect, useRef, useState, type CSSProperties, type ReactNode } from 'react';
import type { FocusScopeOptions } from './FocusScope';

const filling: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  outline: 'none',
};

/** The keyboard goes from the menu into a screen, skips it while it is covered, and then returns to its opener. */
export function FocusScope({ covered, children }: FocusScopeOptions): ReactNode {
  const scope = useRef<HTMLDivElement>(null);
  const [opener] = useState(document.activeElement);
  useEffect(() => {
    if (!(opener instanceof HTMLElement)) return;
    if (opener.closest('nav')) scope.current?.focus({ preventScroll: true });
    // A frame later, the screen behind has stopped being inert.
    return () =>
      void requestAnimationFrame(() => {
        if (document.activeElement === document.body) opener.focus({ preventScroll: true });
      });
  }, [opener]);
  return (
    <div ref={scope} inert={covered} aria-hidden={covered} tabIndex={-1} style={filling}>
      {children}
    </div>
  );
}
