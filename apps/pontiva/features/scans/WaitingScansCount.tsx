import type { ReactNode } from 'react';

export function WaitingScansCount(): ReactNode {
  return null;
}
