import { onlineManager } from '@tanstack/react-query';
import { useSegments, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useRef } from 'react';
import { queryCache } from '@/lib/cache/client';
import { lookForRelease, useNewRelease } from '@/lib/release';
import { holdsUnsavedWork } from '@/lib/unsaved-work';
import { isDestination } from '../shell/destinations';

/** For a screen that failed to load: a new release may have replaced its script. */
export function useNewReleaseAtOnce(): void {
  const { switchOver } = useNewRelease();
  useEffect(() => {
    if (switchOver && onlineManager.isOnline()) switchOver();
    else void lookForRelease();
  }, [switchOver]);
}

/** Loads a new release as the person arrives at one of the menu's screens, if nothing is lost by it. */
export function useNewReleaseBetweenScreens(): void {
  const [screen, address] = [useSegments().slice(1).join('/'), useUnstableGlobalHref()];
  const previous = useRef(screen);
  useEffect(() => {
    const arriving = screen !== previous.current && isDestination(screen);
    previous.current = screen;
    if (arriving && onlineManager.isOnline() && !holdsUnsavedWork() && !queryCache.isMutating())
      useNewRelease.getState().switchOver?.(address);
  }, [screen, address]);
}
