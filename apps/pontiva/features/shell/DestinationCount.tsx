import type { ReactNode } from 'react';
import { WaitingScansCount } from '../scans/WaitingScansCount';
import type { Destination } from './destinations';

/** How much waits behind any of these menu entries. */
export function DestinationCount({ among }: { among: Destination[] }): ReactNode {
  return among.some(({ path }) => path === '/scans') && <WaitingScansCount />;
}
