import type { Day } from '@pontiva/domain/calendar';
import { saveFromApi } from '@/lib/files/save';

export function saveExport(today: Day): Promise<void> {
  return saveFromApi('/export', `pontiva-${today}.zip`);
}
