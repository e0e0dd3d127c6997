import type { Readable } from 'node:stream';

export interface OfferedScanFile {
  /** One that ends in .zip is unpacked. */
  name: string;
  /** Called only for a scan that is not stored yet. The stream must fail if it is cut short. */
  open: () => Readable | Promise<Readable>;
}

export interface OfferedScan {
  externalId: string;
  /** Empty if the service names no clinic. */
  scannerClinicId: string;
  /** Never the patient's name. */
  patientRef: string;
  /** When the service began to offer it. */
  receivedAt: Date;
  files: OfferedScanFile[];
}

/** One lab's account at a scanner service. */
export interface ScannerSource {
  /** The scans received at or after `since`, in any order. Repeats do no harm. Throws to refuse. */
  listNew: (since: Date) => Promise<OfferedScan[]>;
}

/** `accountKey` is the secret with which the lab's admin linked the account. */
export type ScannerSourceFor = (accountKey: string) => ScannerSource;
