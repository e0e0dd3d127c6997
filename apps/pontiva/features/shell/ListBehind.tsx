import { admins, clientUsers } from '@pontiva/contract/operation';
import type { ComponentType, ReactNode } from 'react';
import { deferred } from './deferred';
import { FocusScope } from './FocusScope';
import { forRoles } from './for-roles';

const listsByFolder: Record<string, ComponentType> = {
  orders: deferred('OrdersPage'),
  scans: forRoles(admins, deferred('ScanInboxPage')),
  finance: forRoles(admins, deferred('BooksPage')),
  invoices: forRoles(clientUsers, deferred('OwnAccountPage')),
};

/** What a drawer lies over after a link or a reload. As a route of its own, it would trap the browser's Back. */
export function ListBehind({ routeName }: { routeName: string }): ReactNode {
  const List = listsByFolder[routeName.replace(/\/.*/, '')];
  return <FocusScope covered>{List && <List />}</FocusScope>;
}
