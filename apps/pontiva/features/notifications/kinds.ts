import type { NotificationKind } from '@pontiva/domain/vocabulary';
import type { Glyph } from '@/components/ui/Icon';
import type { Tone } from '@/constants/palette';

export const lookOfKind: Record<NotificationKind, { name: string; icon: Glyph; tone: Tone }> = {
  new_order: { name: 'New orders', icon: 'file-tray-full-outline', tone: 'open' },
  scan_received: { name: 'New scans', icon: 'scan-outline', tone: 'open' },
  comment: { name: 'Comments', icon: 'chatbubble-outline', tone: 'open' },
  assigned: { name: 'Assigned to you', icon: 'person-outline', tone: 'working' },
  stage_changed: { name: 'Stage changes', icon: 'arrow-forward-outline', tone: 'working' },
  on_hold: { name: 'On hold', icon: 'pause-outline', tone: 'caution' },
  ready: { name: 'Ready', icon: 'checkmark-outline', tone: 'ready' },
  delivered: { name: 'Delivered', icon: 'car-outline', tone: 'done' },
  cancelled: { name: 'Cancelled', icon: 'close-outline', tone: 'quiet' },
  overdue: { name: 'Overdue orders', icon: 'alert-circle-outline', tone: 'alarm' },
  due_soon: { name: 'Orders due soon', icon: 'time-outline', tone: 'caution' },
  payment_due: { name: 'Payments falling due', icon: 'card-outline', tone: 'caution' },
};
