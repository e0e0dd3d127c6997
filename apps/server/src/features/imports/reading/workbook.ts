import { buffer, text } from 'node:stream/consumers';
import { limitInWords, limits } from '@pontiva/contract/limits';
import readXlsxFile from 'read-excel-file/node';
import { fromBufferPromise as openZip, type Entry } from 'yauzl';
import { ZipFile } from 'yazl';
import { FileFault, tidyText, type Cell, type Sheet } from './sheet';
import { digitMasksIn, withErrorsAsText, withMaskedAsText } from './shown-text';

const mostCells = 2 * limits.importRows * limits.importColumns;

export const isWorkbook = (bytes: Buffer): boolean => bytes.toString('hex', 0, 4) === '504b0304';

/** The reader fills the whole rectangle up to the furthest cell, however empty it is. */
function cellsSpanned(xml: string): number {
  let [rows, columns, lastRow] = [0, 0, 0];
  for (const [tag, letters = '', row] of xml.matchAll(/\sr=["']([A-Z]*)(\d+)["'][^<>]{0,400}>/g)) {
    lastRow = Math.max(lastRow, Number(row));
    if (!letters || tag.endsWith('/>')) continue;
    const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
    [rows, columns] = [Math.max(rows, Number(row)), Math.max(columns, column)];
  }
  return Math.max(rows * columns, lastRow);
}

/** The reader unpacks without limit, so it gets a copy that holds only what was measured. */
async function measuredCopy(bytes: Buffer): Promise<Buffer> {
  const [original, copy] = [await openZip(bytes), new ZipFile()];
  const parts: Entry[] = [];
  for await (const entry of original.eachEntry())
    if (/\.(xml|rels)$/.test(entry.fileName)) parts.push(entry);
  const unpacked = parts.reduce((sum, part) => sum + part.uncompressedSize, 0);
  if (unpacked > limits.importUnpackedBytes || parts.length > limits.zipEntries)
    throw new FileFault(
      `A workbook can unpack to at most ${limitInWords(limits.importUnpackedBytes)} in ${limits.zipEntries} parts. Save the one sheet as CSV.`,
      true,
    );
  const xmlOf = async (part: Entry): Promise<string> =>
    text(await original.openReadStreamPromise(part));
  const styles = parts.find(({ fileName }) => fileName === 'xl/styles.xml');
  const masks = styles ? digitMasksIn(await xmlOf(styles)) : [];
  let cells = 0;
  for (const part of parts) {
    const xml = await xmlOf(part);
    cells += cellsSpanned(xml);
    if (cells > mostCells)
      throw new FileFault(
        `A workbook can span at most ${mostCells.toLocaleString('en')} cells. Copy the table alone into a new one.`,
        true,
      );
    const content = withErrorsAsText(withMaskedAsText(xml, masks));
    copy.addBuffer(Buffer.from(content), part.fileName, { compress: false });
  }
  copy.end();
  return buffer(copy.outputStream);
}

function cellOf(value: string | number | boolean | Date | null): Cell {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#####';
  // A spreadsheet shows 15 digits. The rest is binary noise.
  return typeof value === 'number' ? Number(value.toPrecision(15)) : tidyText(String(value ?? ''));
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    const sheets = await readXlsxFile(await measuredCopy(bytes));
    return sheets.map(({ sheet, data }) => ({
      name: sheet.trim(),
      rows: data.map((row) => row.map(cellOf)),
    }));
  } catch (error) {
    if (error instanceof FileFault) throw error;
    throw new FileFault('This workbook is damaged, or is not xlsx. Save it again as xlsx or CSV.');
  }
}
