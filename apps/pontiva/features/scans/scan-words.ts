import type { IncomingScan } from '@pontiva/queries/models';

export const senderInWords = ({ clientName }: IncomingScan): string =>
  clientName ?? 'Unknown clinic';
export const referenceInWords = ({ patientRef }: IncomingScan): string =>
  patientRef || 'No reference';
