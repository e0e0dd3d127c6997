import { useEffect, useState } from 'react';

export function useFullScreen(): [boolean, (on: boolean) => void] {
  const [on, setOn] = useState(false);
  useEffect(() => {
    // Safari on an iPhone has no full screen, so there the viewer only puts its panels away.
    if (!on || !document.fullscreenEnabled) return;
    const follow = (): void => setOn(document.fullscreenElement !== null);
    document.addEventListener('fullscreenchange', follow);
    // The same holds where the browser refuses.
    document.documentElement.requestFullscreen().catch(() => undefined);
    return () => {
      document.removeEventListener('fullscreenchange', follow);
      if (document.fullscreenElement) void document.exitFullscreen();
    };
  }, [on]);
  return [on, setOn];
}
