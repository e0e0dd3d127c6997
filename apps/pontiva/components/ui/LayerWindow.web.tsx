import { useEffect, useRef, type CSSProperties, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { tabStopsIn } from '@/lib/key-strokes';
import { isByHistoryButton } from '@/lib/leaving';
import { handFocusBack } from '@/lib/page-focus';
import { useLatest } from '@/lib/use-latest';
import { usePlaceInPile } from '@/lib/use-place-in-pile';
import type { LayerWindowOptions } from './LayerWindow';

const filling: CSSProperties = {
  position: 'fixed',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
};

const [first, last] = [0, -1];

function focusStop(frame: HTMLElement | null, place: number): void {
  if (frame) (tabStopsIn(frame).at(place) ?? frame).focus();
}

// react-native-web's Modal takes the focus from an `autoFocus` field, and then forgets its opener.
export function LayerWindow({ label, onClose, children }: LayerWindowOptions): ReactNode {
  const frame = useRef<HTMLDivElement>(null);
  const covered = usePlaceInPile('layers') === 'covered';
  const close = useLatest(onClose);

  useEffect(() => {
    if (covered) return;
    function closeOnEscape(event: KeyboardEvent): void {
      if (event.key !== 'Escape' || event.repeat || event.isComposing) return;
      event.stopPropagation();
      close.current();
    }
    function closeOnBack(event: NavigateEvent): void {
      if (!isByHistoryButton(event)) return;
      event.preventDefault();
      event.stopImmediatePropagation();
      close.current();
    }
    function keepFocus({ relatedTarget: left }: FocusEvent): void {
      if (!document.activeElement?.closest('#root')) return;
      if (left instanceof HTMLElement && frame.current?.contains(left)) left.focus();
      else focusStop(frame.current, first);
    }
    const listening = new AbortController();
    const early = { capture: true, signal: listening.signal };
    window.addEventListener('keydown', closeOnEscape, early);
    globalThis.navigation?.addEventListener('navigate', closeOnBack, early);
    window.addEventListener('focusin', keepFocus, early);
    return () => listening.abort();
  }, [covered, close]);

  useEffect(() => {
    if (!frame.current?.contains(document.activeElement)) focusStop(frame.current, first);
    return handFocusBack;
  }, []);

  return createPortal(
    <>
      <div tabIndex={0} onFocus={() => focusStop(frame.current, last)} />
      <div
        ref={frame}
        role="dialog"
        aria-modal
        aria-label={label}
        aria-hidden={covered}
        tabIndex={-1}
        style={filling}
      >
        {children}
      </div>
      <div tabIndex={0} onFocus={() => focusStop(frame.current, first)} />
    </>,
    document.body,
  );
}
