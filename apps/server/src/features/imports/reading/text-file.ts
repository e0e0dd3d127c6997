import { limits } from '@pontiva/contract/limits';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { rowsSearched, type HeadingMatcher } from './headings';
import { FileFault, tidyText, tooManyRows, type Sheet } from './sheet';

/** A spreadsheet may save all of its empty rows, and a last line end. */
const mostLines = 2 ** 20 + 1;

/** What spreadsheets save as. The fewer there are, the surer a short file's few accents tell. */
const includeEncodings = [
  'utf-8',
  'utf-16',
  'utf-16-le',
  'utf-16-be',
  'cp1252',
  'cp1250',
  'cp1251',
  'cp1253',
  'cp1254',
  'mac-roman',
];

/** The one that parts known headings, else the one on most lines. Papa's own guess trips on a title. */
function separatorOf(text: string, match: HeadingMatcher): string | undefined {
  const lines = text.slice(0, 20_000).split('\n', rowsSearched);
  const linesWith = (separator: string): number =>
    lines.filter((line) => line.includes(separator)).length;
  const likeliest = ['\t', ';', '|', ','].sort((a, b) => linesWith(b) - linesWith(a));
  return (
    likeliest.find((separator) => lines.some((line) => match(line.split(separator)).size > 1)) ??
    likeliest[0]
  );
}

export function readTextFile(bytes: Buffer, match: HeadingMatcher): Sheet {
  const { encoding } = chardet.detect(bytes, { includeEncodings, maxBytes: limits.importBytes });
  if (!encoding)
    throw new FileFault(
      'This kind of file cannot be read. Save it as CSV or xlsx, with no password.',
    );
  const text = iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: separatorOf(text, match),
    transform: tidyText,
    preview: mostLines + 1,
  });
  if (data.length > mostLines) throw tooManyRows();
  const stray = errors.find(({ type }) => type === 'Quotes');
  if (stray)
    throw new FileFault(
      `Row ${(stray.row ?? 0) + 1} has a quotation mark that is not closed at the end of its cell.`,
    );
  return { name: '', rows: data };
}
