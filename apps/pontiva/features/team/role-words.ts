import type { Role } from '@pontiva/domain/vocabulary';
import { dotted } from '@/lib/format';
import { menuFor } from '../shell/destinations';

/** "Technician", or "Client · Riverside Dental" */
export function roleInWords({
  role,
  clinicName,
}: {
  role: Role;
  clinicName?: string | null;
}): string {
  return dotted(menuFor[role].name, clinicName);
}
