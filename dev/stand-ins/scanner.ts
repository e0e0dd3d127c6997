import { Readable } from 'node:stream';
import { hourMs } from '@pontiva/domain/calendar';
import type { Clock } from '@pontiva/server/ports/clock';
import type {
  OfferedScan,
  OfferedScanFile,
  ScannerSource,
  ScannerSourceFor,
} from '@pontiva/server/ports/scanner-source';
import { dentalArch } from './arches';
import { asBinaryStl, asColouredPly } from './mesh-formats';

export interface StandInAccount extends ScannerSource {
  /** Offers one more scan: a pair of arches received now, unless `scan` says otherwise. */
  add: (scan?: Partial<OfferedScan>) => OfferedScan;
  /** Offers the scan once more in every answer, whatever `since` is. */
  repeat: (scan: OfferedScan) => void;
  behave: (manner: 'answer' | 'stall' | 'refuse') => void;
  /** The `since` of every call so far. */
  asked: Date[];
}

export interface ScannerStandIn {
  /** Takes any key. One that `account` has not opened holds the fixed scans. */
  sourceFor: ScannerSourceFor;
  /** The account with this key, which starts empty if nothing has polled it yet. */
  account: (key: string) => StandInAccount;
}

export const fixedClinicIds = { riverside: 'CL-20418', harbourView: 'CL-77305' };

const fixedScans = [
  {
    externalId: 'SC-1001',
    scannerClinicId: fixedClinicIds.riverside,
    patientRef: 'RV-5120',
    format: 'ply',
    hoursOld: 20,
  },
  {
    externalId: 'SC-1002',
    scannerClinicId: fixedClinicIds.harbourView,
    patientRef: 'HV-0381',
    format: 'stl',
    hoursOld: 5,
  },
  {
    externalId: 'SC-1003',
    scannerClinicId: fixedClinicIds.harbourView,
    patientRef: 'HV-0394',
    format: 'ply',
    hoursOld: 1,
  },
] as const;

const writers = { stl: asBinaryStl, ply: asColouredPly };

/** An upper and a lower jaw in occlusion. */
function archFiles(format: keyof typeof writers = 'stl', detail?: number): OfferedScanFile[] {
  return (['upper', 'lower'] as const).map((jaw) => ({
    name: `${jaw}.${format}`,
    open: () => Readable.from(writers[format](dentalArch(jaw, detail))),
  }));
}

function emptyAccount(clock: Clock): StandInAccount {
  const [scans, repeats, asked]: [OfferedScan[], OfferedScan[], Date[]] = [[], [], []];
  let manner = 'answer';
  return {
    asked,
    add: (particulars) => {
      const number = 2001 + scans.length;
      const scan = {
        externalId: `SC-${number}`,
        scannerClinicId: fixedClinicIds.riverside,
        patientRef: `PT-${number}`,
        receivedAt: clock.now(),
        files: archFiles(),
        ...particulars,
      };
      scans.push(scan);
      return scan;
    },
    repeat: (scan) => repeats.push(scan),
    behave: (next) => (manner = next),
    listNew: (since) => {
      asked.push(since);
      if (manner === 'stall') return new Promise(() => undefined);
      if (manner === 'refuse') return Promise.reject(new Error('The account is suspended.'));
      return Promise.resolve([...scans.filter((scan) => scan.receivedAt >= since), ...repeats]);
    },
  };
}

export function scannerStandIn(clock: Clock): ScannerStandIn {
  const accounts = new Map<string, StandInAccount>();

  function account(key: string): StandInAccount {
    const opened = accounts.get(key) ?? emptyAccount(clock);
    accounts.set(key, opened);
    return opened;
  }

  function sourceFor(key: string): ScannerSource {
    if (!accounts.has(key))
      for (const { format, hoursOld, ...scan } of fixedScans) {
        const receivedAt = new Date(clock.now().getTime() - hoursOld * hourMs);
        account(key).add({ ...scan, receivedAt, files: archFiles(format, 40) });
      }
    return account(key);
  }

  return { account, sourceFor };
}
