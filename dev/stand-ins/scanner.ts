import type { ScannerSourceFor } from '@pontiva/server/ports/scanner-source';

export interface ScannerStandIn {
  sourceFor: ScannerSourceFor;
}

export function scannerStandIn(): ScannerStandIn {
  return { sourceFor: () => ({ listNew: () => Promise.resolve([]) }) };
}
