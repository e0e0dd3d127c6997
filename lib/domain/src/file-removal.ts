import { finalObstacle } from './order-flow';
import type { OrderStatus, Role } from './vocabulary';

/** What a scanner sent stays. Once an order is final, only an admin takes a file off it. */
export function mayRemoveFile(
  role: Role,
  file: { scanId: string | null; fromClinic: boolean },
  status: OrderStatus,
): boolean {
  if (file.scanId !== null) return false;
  if (role === 'admin') return true;
  return !finalObstacle(status) && (role !== 'client' || file.fromClinic);
}
