import type { ReactNode } from 'react';
import { useIsWide } from '@/lib/theme';
import { Button, IconButton } from './Button';

/** A page's "add" action: a labelled button where there is room, and a plus on phones. */
export function AddButton(props: {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}): ReactNode {
  return useIsWide() ? (
    <Button {...props} kind="outlined" icon="add" />
  ) : (
    <IconButton {...props} icon="add-circle" paint="brand" size={30} />
  );
}
