// The request's side of a document. The files that draw are loaded only in a thread.
import type { LabContext, LabRecord } from '../../core/context';
import { Download } from '../../http/download';

/** What a document needs to know of the lab that issues it. */
export type Stationery = LabRecord & { logoPath: string | null };

export interface Addressee {
  clinicName: string;
  contactName?: string;
  address?: string | null;
  taxId?: string | null;
}

export function stationeryOf({ lab, runtime }: LabContext): Stationery {
  return { ...lab, logoPath: lab.logoKey && runtime.files.pathOf(lab.logoKey) };
}

export const pdfDownload = (name: string, bytes: Uint8Array): Download =>
  new Download(`${name}.pdf`, 'application/pdf', bytes);
