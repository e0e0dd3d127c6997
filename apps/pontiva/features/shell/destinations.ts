import type { Role } from '@pontiva/domain/vocabulary';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import type { Glyph } from '@/components/ui/Icon';
import { leaveForms } from '@/lib/leaving';

type Outlinable<Name> = Name extends `${infer Filled extends Glyph}-outline` ? Filled : never;

export interface Destination {
  path: string;
  label: string;
  /** A screen that belongs to it without lying under its path. */
  annex?: string;
  /** Filled when it is the current screen, and outlined otherwise. */
  icon: Outlinable<Glyph>;
}

const to = {
  dashboard: { path: '/dashboard', label: 'Dashboard', icon: 'grid' },
  myWork: { path: '/my-work', label: 'My work', icon: 'hammer' },
  home: { path: '/home', label: 'Home', icon: 'home' },
  orders: { path: '/orders', label: 'Orders', icon: 'file-tray-full' },
  board: { path: '/board', label: 'Board', icon: 'albums' },
  scans: { path: '/scans', label: 'Scan inbox', icon: 'scan' },
  deliveries: { path: '/deliveries', label: 'Deliveries', icon: 'car' },
  clients: { path: '/clients', label: 'Clients', icon: 'business' },
  finance: { path: '/finance', label: 'Finance', icon: 'card' },
  invoices: { path: '/invoices', label: 'Invoices', icon: 'receipt' },
  reports: { path: '/reports', label: 'Reports', icon: 'bar-chart' },
  services: { path: '/services', label: 'Services and stages', icon: 'construct' },
  lots: { path: '/lots', label: 'Material lots', icon: 'cube' },
  team: { path: '/team', label: 'Team', icon: 'people' },
  settings: { path: '/settings', label: 'Settings', icon: 'settings', annex: '/import' },
  more: { path: '/more', label: 'More', icon: 'ellipsis-horizontal-circle' },
} satisfies Record<string, Destination>;

interface RoleMenu {
  name: string;
  /** The first is the role's home. */
  tabs: [Destination, ...Destination[]];
  daily: Destination[];
  setup: Destination[];
}

export const menuFor: Record<Role, RoleMenu> = {
  admin: {
    name: 'Admin',
    tabs: [to.dashboard, to.orders, to.board, to.finance, to.more],
    daily: [
      to.dashboard,
      to.orders,
      to.board,
      to.scans,
      to.deliveries,
      to.clients,
      to.finance,
      to.reports,
    ],
    setup: [to.services, to.lots, to.team, to.settings],
  },
  technician: {
    name: 'Technician',
    tabs: [to.myWork, to.orders, to.board, to.deliveries, to.more],
    daily: [to.myWork, to.orders, to.board, to.deliveries, to.clients],
    setup: [to.lots, to.settings],
  },
  client: {
    name: 'Client',
    tabs: [to.home, to.orders, to.invoices, to.settings],
    daily: [to.home, to.orders, to.invoices, to.settings],
    setup: [],
  },
};

export const isWithin = (pathname: string, { path, annex }: Destination): boolean =>
  pathname === annex || `${pathname}/`.startsWith(`${path}/`);

/** Route names are file paths, such as "orders/[id]/index". */
export const isDestination = (routeName: string): boolean =>
  Object.values(to).some(({ path }) => path === `/${routeName.replace(/\/index$/, '')}`);

/** These routes show a DrawerPage. */
export const opensAsDrawer = (routeName: string): boolean =>
  /^(orders\/new|(orders|scans|invoices|finance\/entries)\/\[id\])/.test(routeName);

export function goToDestination({ path }: Destination): void {
  // A browser's Back retraces every step. On a phone, a tab starts afresh.
  if (Platform.OS === 'web') {
    const there = location.pathname + location.search === path;
    return there ? undefined : leaveForms(() => router.push(path));
  }
  if (router.canDismiss()) router.dismissAll();
  router.replace(path);
}

export function behindMore(role: Role): Destination[] {
  const { tabs, daily, setup } = menuFor[role];
  return [...daily, ...setup].filter((destination) => !tabs.includes(destination));
}
