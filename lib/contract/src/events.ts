import type { NotificationKind, OrderStatus } from '@pontiva/domain/vocabulary';

export interface OrderStanding {
  status: OrderStatus;
  stageId: string | null;
  /** Sent to staff only. */
  assigneeId?: string | null;
}

export interface OrderChange extends OrderStanding {
  id: string;
  version: number;
  /** "moved" promises that only the fields here changed, so a list can patch its row in place. */
  change: 'created' | 'moved' | 'changed';
  /** These come with "moved", the assignee's name to staff only. */
  stageName?: string | null;
  assigneeName?: string | null;
  before?: OrderStanding;
}

export interface NewComment {
  id: string;
  orderId: string;
  authorId: string;
  text: string;
  photoUrls: string[];
  createdAt: string;
}

/** What the server sends over Socket.IO, after the commit. No event carries an amount. */
export interface LiveEvents {
  'order:stage': OrderChange;
  'comment:new': NewComment;
  'notification:new': { id: string; type: NotificationKind; orderId: string | null; text: string };
  /** How much of an import is written, from 0 to 1. It alone comes before its commit. */
  'import:progress': { share: number };
  /** Reads whose API path starts with one of these are out of date. */
  'records:changed': { paths: string[] };
}
