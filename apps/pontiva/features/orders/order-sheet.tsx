import type { Order, OrderSummary } from '@pontiva/queries/models';
import { useState, type ComponentType, type ReactNode } from 'react';

export interface SummarySheetOptions {
  order: OrderSummary;
  onClose: () => void;
}

/** What an order hands to each sheet that it opens. */
export interface OrderSheetOptions extends SummarySheetOptions {
  order: Order;
}

type OrderSheet = ComponentType<OrderSheetOptions>;

/** Gives the press handler that opens a sheet. */
export type SheetOpener = (Sheet: OrderSheet) => () => void;

/** The one sheet that is open over an order. */
export function useOrderSheet(order: Order): [ReactNode, SheetOpener] {
  const [opened, setOpened] = useState<{ Sheet: OrderSheet }>();
  const sheet = opened && <opened.Sheet order={order} onClose={() => setOpened(undefined)} />;
  return [sheet, (Sheet) => () => setOpened({ Sheet })];
}
