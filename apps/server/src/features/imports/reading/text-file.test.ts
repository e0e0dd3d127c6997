import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { readTextFile } from './text-file';

test.each([
  ['Prothèse', 'utf8'],
  ['École', 'utf8'],
  ['Prothèse', 'windows-1252'],
  ['Zahnärzte am Mühlweg', 'macintosh'],
  ['Łódź Żywiec', 'windows-1250'],
  ['Стоматология Плюс', 'windows-1251'],
])('%s survives in a two-line file saved as %s', (name, encoding) => {
  const bytes = iconv.encode(`Service,Price,Lead days\n${name},120.00,5`, encoding);
  expect(readTextFile(bytes, () => new Map()).rows[1][0]).toBe(name);
});

test('an accent in the last row of a long file decides its encoding', () => {
  const bytes = Buffer.from(`${'Riverside Dental,Front desk\n'.repeat(15_000)}João,Desk`);
  expect(readTextFile(bytes, () => new Map()).rows.at(-1)[0]).toBe('João');
});
