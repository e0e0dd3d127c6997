import { useState, type ReactNode } from 'react';
import type { MenuAction } from '@/components/ui/ActionMenu';
import type { Glyph } from '@/components/ui/Icon';
import { useIsOnline } from '@/lib/connection';

interface SheetActions {
  /** An action that opens `sheet`, with the figures of that moment. Offline it is disabled. */
  opening: (label: string, icon: Glyph, sheet: ReactNode) => MenuAction;
  close: () => void;
  sheet: ReactNode;
}

export function useSheetActions(): SheetActions {
  const online = useIsOnline();
  const [sheet, setSheet] = useState<ReactNode>();
  return {
    opening: (label, icon, opened) => ({
      label,
      icon,
      disabled: !online,
      onPress: () => setSheet(opened),
    }),
    close: () => setSheet(undefined),
    sheet,
  };
}
