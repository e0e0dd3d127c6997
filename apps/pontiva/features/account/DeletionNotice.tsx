import type { ReactNode } from 'react';

export function DeletionNotice(): ReactNode {
  return null;
}
