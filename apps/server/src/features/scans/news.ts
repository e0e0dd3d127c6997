import type { LabWriteContext } from '../../core/context';
import { roomOf } from '../../realtime/rooms';

export function announceScans({ announce, lab }: LabWriteContext): void {
  announce([roomOf.admins(lab.id)], 'records:changed', { paths: ['/scans', '/scanner'] });
}

export function announceScanner({ announce, lab }: LabWriteContext): void {
  announce([roomOf.admins(lab.id)], 'records:changed', { paths: ['/scanner'] });
}
