import type { Order } from '@pontiva/queries/models';

/** What the order's menu hands to each sheet that it opens. */
export interface OrderSheetOptions {
  order: Order;
  onClose: () => void;
}
