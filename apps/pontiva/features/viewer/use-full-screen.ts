import { setStatusBarHidden } from 'expo-status-bar';
import { useEffect, useState } from 'react';

export function useFullScreen(): [boolean, (on: boolean) => void] {
  const [on, setOn] = useState(false);
  useEffect(() => {
    if (!on) return;
    setStatusBarHidden(true, 'fade');
    return () => setStatusBarHidden(false, 'fade');
  }, [on]);
  return [on, setOn];
}
