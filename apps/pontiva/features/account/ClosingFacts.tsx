import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { ItemRow } from '@/components/ui/Rows';
import { LabExportRow } from './LabExportRow';
import { useErasureDay } from './use-erasure-day';

/** What an admin sees before closing the lab, with or without deleting their account. */
export function ClosingFacts(): ReactNode {
  return (
    <>
      <Card flush title="First, take your records with you">
        <LabExportRow />
      </Card>
      <Card flush title="When the lab closes">
        <ItemRow
          icon="lock-closed-outline"
          title="Everyone is locked out at once"
          caption="Staff and clinics alike. Their other labs are untouched."
        />
        <ItemRow
          icon="arrow-undo-outline"
          title={`You can reopen it before ${useErasureDay()}`}
          caption="Sign in with your password, and everything is as you left it."
        />
        <ItemRow
          icon="trash-outline"
          title="Then files, comments and people are erased"
          caption="So are patient references. Only the financial records stay, anonymised."
        />
      </Card>
    </>
  );
}
