import { useSyncExternalStore } from 'react';

const usualFontSize = 16;

// No event tells of a new font size, but this changes its width with it.
const ruler = document.body.appendChild(document.createElement('div'));
ruler.style.width = '1rem';

function onFontSizeChange(listener: () => void): () => void {
  const observer = new ResizeObserver(listener);
  observer.observe(ruler);
  return () => observer.disconnect();
}

/** The font size in the browser's settings, as a multiple of the usual one. */
export const useDeviceTextScale = (): number =>
  useSyncExternalStore(onFontSizeChange, () => ruler.offsetWidth / usualFontSize);
