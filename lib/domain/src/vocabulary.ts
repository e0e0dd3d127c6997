export const memberRoles = ['admin', 'technician', 'client'] as const;
export type Role = (typeof memberRoles)[number];

export const orderStatuses = [
  'received',
  'in_production',
  'on_hold',
  'ready',
  'delivered',
  'cancelled',
] as const;
export type OrderStatus = (typeof orderStatuses)[number];

/** Orders that can still be late: the lab has work left on them. */
export const unfinishedStatuses = ['received', 'in_production', 'on_hold'] as const;

export const orderSources = ['manual', 'scanner'] as const;

export const scanStates = ['pending', 'converted', 'discarded'] as const;

export const orderHistoryKinds = [
  'created',
  'edited',
  'assigned',
  'held',
  'resumed',
  'ready',
  'delivered',
  'cancelled',
  'try_in_answered',
  'split',
  'remade',
  'material_removed',
] as const;
export type OrderHistoryKind = (typeof orderHistoryKinds)[number];

export const tryInAnswers = ['approved', 'needs_changes'] as const;
export type TryInAnswer = (typeof tryInAnswers)[number];

export const orderLinks = ['split', 'remake'] as const;

export const remakeFaults = ['lab', 'clinic', 'other'] as const;
export type RemakeFault = (typeof remakeFaults)[number];

export const commentTopics = [
  'try_in_approved',
  'try_in_needs_changes',
  'remake_request',
  'remake_declined',
] as const;
export type CommentTopic = (typeof commentTopics)[number];

export const pricingUnits = ['tooth', 'arch', 'item'] as const;
export type PricingUnit = (typeof pricingUnits)[number];

export const entryKinds = ['receivable', 'payable'] as const;
export type EntryKind = (typeof entryKinds)[number];

export const entryStatuses = ['open', 'partial', 'paid', 'void'] as const;
export type EntryStatus = (typeof entryStatuses)[number];

export const settlementKinds = [
  'payment',
  'refund',
  'credit_note',
  'write_off',
  'opening_credit',
  'recharge',
] as const;
export type SettlementKind = (typeof settlementKinds)[number];

export const waysToPay = ['transfer', 'card', 'cash', 'cheque', 'other'] as const;
export type WayToPay = (typeof waysToPay)[number];

export const notificationTypes = [
  'stage_changed',
  'comment',
  'due_soon',
  'overdue',
  'scan_received',
  'payment_due',
  'new_order',
  'assigned',
  'on_hold',
  'ready',
  'delivered',
  'cancelled',
] as const;
export type NotificationKind = (typeof notificationTypes)[number];

export const paperSizes = ['A4', 'LETTER'] as const;

export const importKinds = [
  'clients',
  'services',
  'client-prices',
  'open-invoices',
  'open-orders',
] as const;
export type ImportKind = (typeof importKinds)[number];

export const dateOrders = ['day_first', 'month_first', 'year_first'] as const;
export type DateOrder = (typeof dateOrders)[number];

export const decimalMarks = ['point', 'comma'] as const;
export type DecimalMark = (typeof decimalMarks)[number];

/** A workbook holds 10% as 0.1. */
export const percentScales = ['percent', 'fraction'] as const;
