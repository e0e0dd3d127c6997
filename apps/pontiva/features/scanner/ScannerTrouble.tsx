import type { ScannerLink } from '@pontiva/queries/models';
import { useReadScannerLink } from '@pontiva/queries/scanner';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';

/** What went wrong in the latest poll, if anything did. */
export function presentTrouble(account: ScannerLink['account'] | undefined): string | null {
  return account && (account.lastErrorAt ?? '') > (account.lastGoodPollAt ?? '')
    ? account.lastError
    : null;
}

/** Says why scans are not arriving by themselves. */
export function ScannerTrouble(): ReactNode {
  const link = useReadScannerLink().data;
  if (link?.available === false)
    return (
      <Notice
        tone="open"
        text="This server is not connected to a scanner service. Add scans here, or let a program send them with an intake key."
      />
    );
  const trouble = presentTrouble(link?.account);
  return trouble && <Notice text={`${trouble} Pontiva keeps trying.`} />;
}
