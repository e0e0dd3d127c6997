import type { ImportKind } from '@pontiva/domain/vocabulary';
import type { Glyph } from '@/components/ui/Icon';
import { counted, dotted } from '@/lib/format';

interface KindWords {
  title: string;
  one: string;
  icon: Glyph;
  caption: string;
  tips: string[];
  list: string;
}

export const kindWords: Record<ImportKind, KindWords> = {
  clients: {
    title: 'Clients',
    one: 'client',
    icon: 'business-outline',
    caption: 'Clinics with their contacts, terms and limits',
    tips: [
      "Only the clinic's name is needed.",
      'A client that you already have is updated: an empty cell clears its value, and a missing column leaves it alone.',
    ],
    list: '/clients',
  },
  services: {
    title: 'Services',
    one: 'service',
    icon: 'construct-outline',
    caption: 'Your price list, with lead times and stages',
    tips: [
      'Each row needs a name and a price. A service that you already have is updated.',
      'Write its stages in one cell: Model > Design > Glaze. New stages are added.',
    ],
    list: '/services',
  },
  'client-prices': {
    title: 'Client prices',
    one: 'price',
    icon: 'pricetags-outline',
    caption: 'What you have agreed with single clinics',
    tips: [
      'Each row needs a client, a service and the price.',
      'Import your clients and services first.',
    ],
    list: '/clients',
  },
  'open-invoices': {
    title: 'Open invoices',
    one: 'balance',
    icon: 'receipt-outline',
    caption: 'What clients owe you today, and their credit',
    tips: [
      'Each row needs a client and what is owed. Import your clients first.',
      "An amount below zero becomes the client's credit.",
      'They are owed and aged, but do not count as revenue.',
    ],
    list: '/finance?tab=balances',
  },
  'open-orders': {
    title: 'Open orders',
    one: 'order',
    icon: 'file-tray-full-outline',
    caption: 'Work that is in the lab now',
    tips: [
      'Each row needs a client, a patient reference and a service. Import your clients and services first.',
      'Rows with the same order number become the lines of one order.',
      'Teeth are FDI numbers: 14, 15 or 13-23 or upper.',
    ],
    list: '/orders',
  },
};

export function recordsInWords(kind: ImportKind, count: number): string {
  return counted(count, kindWords[kind].one);
}

export function cellInWords({
  row,
  column,
  letter,
}: {
  row: number;
  column: string;
  letter: string;
}): string {
  return dotted(`Row ${row}`, letter && `column ${letter}`, column);
}
