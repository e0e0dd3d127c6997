import { z } from 'zod';
import {
  optionalEmailAddress,
  optionalNote,
  percentage,
  priceInput,
  requiredText,
  textUpTo,
  wholeNumber,
} from '../inputs';
import { admins, adminsAndClients } from '../operation';
import { id, money, onlyFor } from '../outputs';

export const clientDraft = z.object({
  clinicName: requiredText(120, "Enter the clinic's name."),
  contactName: textUpTo(120).optional(),
  email: optionalEmailAddress,
  phone: optionalNote(40),
  address: optionalNote(400),
  taxId: optionalNote(40),
  preferences: optionalNote(2000),
  creditLimit: priceInput.nullish(),
  termsDays: wholeNumber(0, 365).optional(),
  discountPercent: percentage().optional(),
});

export const clientView = z
  .object({
    id,
    labId: id,
    clinicName: z.string(),
    contactName: z.string(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    address: z.string().nullable(),
    taxId: z.string().nullable(),
    preferences: z.string().nullable(),
    archived: z.boolean(),
    creditLimit: onlyFor(adminsAndClients, money.nullable()),
    termsDays: onlyFor(adminsAndClients, z.int()),
    discountPercent: onlyFor(admins, z.number()),
    scannerClinicId: onlyFor(
      admins,
      z.string().nullable().meta({ description: 'The first of those in GET /scanner/clinics.' }),
    ),
  })
  .meta({ id: 'Client' });

export const listedClientView = z
  .object({ ...clientView.shape, balance: onlyFor(admins, money), credit: onlyFor(admins, money) })
  .meta({ id: 'ListedClient' });
