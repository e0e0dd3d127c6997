import { use, useEffect, type ReactNode } from 'react';
import { palettes } from '@/constants/palette';
import { SchemeContext } from '@/lib/theme';

// Gestures load with the screens that drag, to keep the first download small.
export function DeviceRoot({ children }: { children: ReactNode }): ReactNode {
  const scheme = use(SchemeContext);
  useEffect(() => {
    const { style } = document.documentElement;
    style.colorScheme = scheme;
    style.backgroundColor = palettes[scheme].page;
    style.setProperty('--focus-ring', palettes[scheme].brand);
  }, [scheme]);
  return children;
}
