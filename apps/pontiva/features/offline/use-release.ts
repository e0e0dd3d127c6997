import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { lookForRelease, useNewRelease } from '@/lib/release';

/** For a screen that failed to load: a new release may have replaced its script. */
export function useSwitchToNewRelease(): void {
  const { switchOver } = useNewRelease();
  useEffect(() => {
    if (switchOver && onlineManager.isOnline()) switchOver();
    else void lookForRelease();
  }, [switchOver]);
}
