import { Readable } from 'node:stream';
import { Download } from '../http/download';
import { byteOrderMark, csvLines, csvMediaType, type CsvCell } from './csv';
import type { Page } from './paging';

export interface Spreadsheet<Item> {
  name: string;
  cells: Record<string, (item: Item) => CsvCell>;
}

const rowsPerRead = 1000;

/** One page of a list, or with `format=csv` all of it, streamed a page at a time. */
export function pageOrSpreadsheet<
  Item,
  Query extends { format?: string; cursor?: string; limit: number },
>(
  { name, cells }: Spreadsheet<Item>,
  query: Query,
  readPage: (query: Query) => Promise<Page<Item>>,
): Promise<Page<Item>> | Download {
  if (query.format !== 'csv') return readPage(query);
  async function* lines(): AsyncGenerator<string> {
    yield byteOrderMark + csvLines([Object.keys(cells)]);
    let cursor: string | undefined;
    do {
      const { items, nextCursor } = await readPage({ ...query, cursor, limit: rowsPerRead });
      if (items.length > 0)
        yield csvLines(items.map((item) => Object.values(cells).map((cell) => cell(item))));
      cursor = nextCursor ?? undefined;
    } while (cursor);
  }
  return new Download(name, csvMediaType, Readable.from(lines()));
}
