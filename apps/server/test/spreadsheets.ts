import { buffer } from 'node:stream/consumers';
import writeXlsxFile from 'write-excel-file/node';
import { fromBufferPromise as openZip } from 'yauzl';
import { ZipFile } from 'yazl';

export const csv = (...lines) => Buffer.from(`${lines.join('\n')}\n`);

/** `sheets` maps each name to its rows. */
export function workbook(sheets) {
  const cellOf = (value) => (value instanceof Date ? { value, format: 'dd/mm/yyyy' } : value);
  return writeXlsxFile(
    Object.entries(sheets).map(([sheet, rows]) => ({
      sheet,
      data: rows.map((row) => row.map(cellOf)),
    })),
  ).toBuffer();
}

export async function unzipped(bytes) {
  const [zip, entries] = [await openZip(bytes), {}];
  for await (const entry of zip.eachEntry())
    entries[entry.fileName] = await buffer(await zip.openReadStreamPromise(entry));
  return entries;
}

export function zipped(entries) {
  const zip = new ZipFile();
  for (const [name, content] of Object.entries(entries))
    zip.addBuffer(Buffer.from(content), name, { compressionLevel: 1 });
  zip.end();
  return buffer(zip.outputStream);
}

/** The preview, or the problem details. */
export async function preview(lab, kind, file, choices = {}, query = '') {
  const request = lab.admin.request('post', `/imports/${kind}${query}`);
  return (await request.field(choices).attach('file', file, 'list')).body;
}

export const commit = (lab, kind, file, choices) =>
  preview(lab, kind, file, choices, '?commit=true');

export const causes = ({ refusals }) =>
  refusals.map(({ row, letter, cause }) => `${letter}${row} ${cause}`);
