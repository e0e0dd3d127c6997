import { useEffect } from 'react';
import { Platform } from 'react-native';
import type { PagePoint } from './use-zoom';

const zoomPerWheelPixel = 1.003;

/** The viewer's keys and mouse wheel, in a browser. */
export function useDeskControls(
  keys: Record<string, (() => void) | undefined>,
  zoomBy: (factor: number, at: PagePoint) => void,
): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const listening = new AbortController();
    const { signal } = listening;
    function onWheel(event: WheelEvent): void {
      // A trackpad's pinch arrives as a wheel, and would zoom the whole page.
      event.preventDefault();
      zoomBy(zoomPerWheelPixel ** -event.deltaY, event);
    }
    window.addEventListener('wheel', onWheel, { signal, passive: false });
    window.addEventListener('keydown', ({ key }) => keys[key]?.(), { signal });
    return () => listening.abort();
  }, [keys, zoomBy]);
}
