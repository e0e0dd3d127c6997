import type { ImportKind } from '@pontiva/domain/vocabulary';
import { clientPricesLayout, servicesLayout } from './catalogue';
import { clientsLayout } from './clients';
import type { Layout } from './layout';
import { openInvoicesLayout } from './open-invoices';
import { openOrdersLayout } from './open-orders';

export const layouts: Record<ImportKind, Layout> = {
  clients: clientsLayout,
  services: servicesLayout,
  'client-prices': clientPricesLayout,
  'open-invoices': openInvoicesLayout,
  'open-orders': openOrdersLayout,
};
