import type { ReactNode } from 'react';

export function MemberData({ children }: { children: ReactNode }): ReactNode {
  return children;
}
