import { clientDraft } from '@pontiva/contract/schemas/clients';
import { z } from 'zod';
import { archivedField, clientField, layoutOf } from './layout';

export const clientsLayout = layoutOf({
  schema: clientDraft.extend({ archived: z.boolean().optional() }),
  needs: [['clinicName']],
  fields: {
    clinicName: {
      ...clientField,
      label: 'Clinic',
      also: `clinic name, client, ${clientField.also}`,
    },
    contactName: {
      label: 'Contact',
      also: 'contact name, contact person, attention, dentist, doctor, ansprechpartner, kontakt, contato, contacto',
      whenEmpty: '',
      examples: ['Front desk', 'Accounts'],
    },
    email: {
      label: 'Email',
      also: 'email address, mail, correo, courriel',
      whenEmpty: null,
      examples: ['desk@clinic.example', ''],
    },
    phone: {
      label: 'Phone',
      also: 'phone number, telephone, telephone number, tel, mobile, telefon, telefone, telefono',
      whenEmpty: null,
      examples: ['555 0101', ''],
    },
    address: {
      label: 'Address',
      also: 'billing address, postal address, street address, adresse, anschrift, endereco, morada, direccion',
      whenEmpty: null,
      examples: ['1 Example Road', ''],
    },
    taxId: {
      label: 'Tax ID',
      also: 'tax number, vat id, vat number, vat, ein, tin, abn, ust-id, steuernummer, cnpj, nif, cif, siret',
      whenEmpty: null,
      examples: ['00-1234567', ''],
    },
    creditLimit: {
      label: 'Credit limit',
      also: 'limit, kreditlimit, limite, limite de credito',
      holds: 'amount',
      whenEmpty: null,
      examples: ['5000.00', ''],
    },
    termsDays: {
      label: 'Terms (days)',
      also: 'terms days, payment terms, payment terms days, net days, days to pay, zahlungsziel, prazo, plazo',
      holds: 'count',
      whenEmpty: 30,
      examples: ['30', '15'],
    },
    discountPercent: {
      label: 'Discount (%)',
      also: 'discount percent, rabatt, desconto, descuento, remise',
      holds: 'percent',
      whenEmpty: 0,
      examples: ['', '10'],
    },
    preferences: {
      label: 'Preferences',
      also: 'standing preferences, standing instructions',
      whenEmpty: null,
      examples: ['Light contacts', ''],
    },
    archived: archivedField,
  },
});
