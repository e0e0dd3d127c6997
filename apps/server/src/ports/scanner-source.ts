import type { Readable } from 'node:stream';

export interface OfferedScanFile {
  name: string;
  open: () => Readable | Promise<Readable>;
}

export interface OfferedScan {
  externalId: string;
  scannerClinicId: string;
  patientRef: string;
  receivedAt: Date;
  files: OfferedScanFile[];
}

/** One lab's account at a scanner service. */
export interface ScannerSource {
  listNew: (since: Date) => Promise<OfferedScan[]>;
}

export type ScannerSourceFor = (accountKey: string) => ScannerSource;
