import { listedOperations, type ListedOperation } from '@pontiva/contract/catalogue';
import { ledgerSamples } from './ledger';
import { orderSamples } from './orders';
import { peopleSamples } from './people';
import { reportSamples } from './reports';
import { reworkSamples } from './rework';
import type { Sample } from './sample';
import { scanSamples } from './scans';
import { selectionSamples } from './selections';
import { setupSamples } from './setup';
import { talkSamples } from './talk';
import { transferSamples } from './transfers';

const samples: Sample[] = [
  ...ledgerSamples,
  ...orderSamples,
  ...peopleSamples,
  ...reportSamples,
  ...reworkSamples,
  ...scanSamples,
  ...selectionSamples,
  ...setupSamples,
  ...talkSamples,
  ...transferSamples,
];

/** A valid request for each operation of the contract. Throws the names of any that have none. */
export function sampleOfEachOperation(): (ListedOperation & Sample)[] {
  const lacking = listedOperations.filter(
    ({ stated }) => !samples.some((one) => one.stated === stated),
  );
  if (lacking.length > 0)
    throw new Error(
      `dev/sample-requests has no request for ${lacking.map(({ name }) => name).join(', ')}.`,
    );
  return listedOperations.flatMap((listed) =>
    samples.filter(({ stated }) => stated === listed.stated).map((one) => ({ ...listed, ...one })),
  );
}
