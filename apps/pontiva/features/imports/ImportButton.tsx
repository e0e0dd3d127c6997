import type { ImportKind } from '@pontiva/domain/vocabulary';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { MenuAction } from '@/components/ui/ActionMenu';
import { Button } from '@/components/ui/Button';
import { useIdentity } from '@/lib/login/state';

/** Without a kind, it shows them all. */
export const openImport = (kind?: ImportKind): void =>
  router.push(kind ? `/import?kind=${kind}` : '/import');

export function importAction(kind: ImportKind | undefined, label: string): MenuAction {
  return { label, icon: 'cloud-upload-outline', onPress: () => openImport(kind) };
}

/** Leads an admin from a list to its import. Nobody else sees it. */
export function ImportButton({
  kind,
  label = 'Import',
}: {
  kind?: ImportKind;
  label?: string;
}): ReactNode {
  return (
    useIdentity().member.role === 'admin' && <Button kind="plain" {...importAction(kind, label)} />
  );
}
