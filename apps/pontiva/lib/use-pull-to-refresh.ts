import { useState } from 'react';
import { probeServer, useIsOnline } from './connection';

/** Props for a list. Offline a read waits for the network, so the spinner does not wait for the read. */
export function usePullToRefresh(refetch: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const online = useIsOnline();
  const [pulled, setPulled] = useState(false);

  function onRefresh(): void {
    if (!online) return void probeServer();
    setPulled(true);
    void refetch().finally(() => setPulled(false));
  }

  return { refreshing: pulled && online, onRefresh };
}
