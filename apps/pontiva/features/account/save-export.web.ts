import { grantExportPass } from '@pontiva/queries/exports';
import { flashToast } from '@/lib/feedback';
import { apiRoot } from '@/lib/requests';

/** The browser fetches it straight to disk, so the page never holds it. */
export async function saveExport(): Promise<void> {
  await grantExportPass();
  Object.assign(document.createElement('a'), { href: `${apiRoot()}/export`, download: '' }).click();
  flashToast({ text: "The export has started. Find it among your browser's downloads." });
}
