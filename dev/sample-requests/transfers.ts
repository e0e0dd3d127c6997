import { exportWholeLab, grantExportPass } from '@pontiva/contract/operations/exports';
import * as api from '@pontiva/contract/operations/imports';
import { uniqueWord } from './fresh-people';
import { callIn, sample, type Sample } from './sample';

export function importOfClients(rows: number): Sample {
  return sample(api.importSpreadsheet, () => {
    const lines = Array.from({ length: rows }, () => `Clinic ${uniqueWord()},Front desk,555 0100`);
    return {
      params: { kind: 'clients' },
      query: { commit: 'true' },
      body: {},
      files: [new File([['Clinic name,Contact name,Phone', ...lines].join('\n')], 'clients.csv')],
      holds: ({ stored, counts }) => stored && counts.added === rows,
    };
  });
}

export const transferSamples = [
  importOfClients(10),
  sample(api.fetchImportTemplate, () => ({ params: { kind: 'open-orders' } })),
  sample(api.readNextNumbers),
  sample(api.setNextNumbers, async (lab) => ({
    body: { order: (await callIn(lab, api.readNextNumbers)).order + 10 },
  })),
  sample(exportWholeLab),
  sample(grantExportPass),
];
