import type { Role } from '@pontiva/domain/vocabulary';
import { menuFor } from '../shell/destinations';

/** "Technician", or "Client · Riverside Dental" */
export function roleInWords({
  role,
  clinicName,
}: {
  role: Role;
  clinicName?: string | null;
}): string {
  return [menuFor[role].name, clinicName].filter(Boolean).join(' · ');
}
