import { requiredText, textUpTo } from '@pontiva/contract/inputs';
import type { z } from 'zod';

export type Holds =
  'amount' | 'count' | 'percent' | 'day' | 'flag' | 'pricingUnit' | 'status' | 'stages' | 'teeth';

export interface Field {
  /** Its heading in templates and exports. */
  label: string;
  /** Other headings that mean it, between commas, the surest first. */
  also: string;
  /** Text, unless this says otherwise. */
  holds?: Holds;
  whenEmpty?: unknown;
  /** What a dash or "none" stands for, where that differs from an empty cell. */
  whenNone?: unknown;
  /** Its cells in the template. Without them it is not in the template. */
  examples?: [string, string];
}

/** The columns of one kind of import. */
export interface Layout {
  fields: Record<string, Field>;
  /** A file needs a column for one field of each of these groups. */
  needs: string[][];
}

export function layoutOf<Schema extends z.ZodObject>(layout: {
  schema: Schema;
  fields: Record<keyof Schema['shape'], Field>;
  needs: (keyof Schema['shape'] & string)[][];
}): Layout & { schema: Schema } {
  return layout;
}

export const clientName = requiredText(120, "Enter the client's name.");
export const serviceName = requiredText(120, "Enter the service's name.");

/** An order's or invoice's number. A spreadsheet may have turned 1041 into "1,041" or "1041.0". */
export const ownLabel = textUpTo(40)
  .transform(
    (label) =>
      /^(\d+|\d{1,3}([., ']\d{3})+)([.,]00?)?$/.exec(label)?.[1]?.replace(/\D/g, '') ?? label,
  )
  .optional();

export const clientField: Field = {
  label: 'Client',
  also: 'clinic, clinic name, client name, practice, practice name, customer, customer name, company, company name, account name, account, surgery, office, clients, kunde, praxis, cliente, clinica, cabinet, name, nome, nombre, nom',
  examples: ['Example Dental', 'Sample Street Clinic'],
};

export const serviceField: Field = {
  label: 'Service',
  also: 'service name, product, product name, product/service, item, item name, restoration, procedure, work, services, leistung, servico, servicio, prestation',
  examples: ['Zirconia crown', 'Night guard'],
};

export const priceField: Field = {
  label: 'Price',
  also: 'unit price, list price, sales price, rate, fee, preis, preco, precio, prix',
  holds: 'amount',
  examples: ['120.00', '95.00'],
};

export const dueField: Field = {
  label: 'Due',
  also: 'due date, date due, due on, due by, deadline, payment due, fallig, vencimento, vencimiento, echeance',
  holds: 'day',
  examples: ['2027-02-15', ''],
};

export const archivedField: Field = {
  label: 'Archived',
  also: 'inactive',
  holds: 'flag',
  whenEmpty: false,
};
