import { useEffect } from 'react';
import { useLatest } from '@/lib/use-latest';

const longestStepMs = 50;

/** Calls `step` with the milliseconds since the last frame. A stalled frame makes no leap. */
export function useEveryFrame(running: boolean, step: (elapsed: number) => void): void {
  const latest = useLatest(step);
  useEffect(() => {
    if (!running) return;
    let before: number | undefined;
    let request = requestAnimationFrame(function onFrame(now) {
      latest.current(Math.min(longestStepMs, now - (before ?? now)));
      before = now;
      request = requestAnimationFrame(onFrame);
    });
    return () => cancelAnimationFrame(request);
  }, [running, latest]);
}
