import type { ReactNode } from 'react';
import { Column } from '@/components/ui/Flex';
import { gutter, wideGutter } from '@/constants/tokens';
import { useIsWide } from '@/lib/theme';

/** The margins of a RecordList, for what shares a page with one. */
export function WithinGutters({ children }: { children: ReactNode }): ReactNode {
  const style = useIsWide()
    ? { paddingHorizontal: wideGutter, paddingBottom: 8 }
    : { paddingHorizontal: gutter, paddingBottom: 4 };
  return <Column style={style}>{children}</Column>;
}
