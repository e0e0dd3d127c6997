import { readdir } from 'node:fs/promises';
import { limits } from '@pontiva/contract/limits';
import iconv from 'iconv-lite';
import { beforeAll, expect, test } from 'vitest';
import { useTestServer } from '../../../test/server';
import {
  causes,
  commit,
  csv,
  preview,
  unzipped,
  workbook,
  zipped,
} from '../../../test/spreadsheets';

const server = useTestServer();
let lab;
beforeAll(async () => {
  lab = await server.newLab();
  for (const clinicName of ['Clínica São João', 'Oak, North']) await lab.addClient({ clinicName });
});

const invoices = (file, choices) => preview(lab, 'open-invoices', file, choices);
const added = ({ rows }) =>
  rows
    .filter(({ outcome }) => outcome === 'added')
    .map(({ title, detail }) => `${title}: ${detail}`);
const sheet = [
  ['Client', 'Issued', 'Amount'],
  ['Clínica São João', new Date('2026-11-03'), 2040.1],
  ['Oak, North', new Date('2020-12-21'), -80],
];

test('a file as people really save it reads like a clean one', async () => {
  const clean =
    'Client,Issued,Amount\nClínica São João,2026-11-03,2040.10\n"Oak, North",2020-12-21,-80';
  const continental = [
    'Open items, by client, 2026',
    '',
    'KUNDE ;Datum;Betrag (€);Filing',
    ';-;EUR;',
    ' clínica  são joão ;03.11.2026;2.040,10 €;Recepção',
    ';;;',
    'OAK, NORTH;21.12.2020;80,00-;',
    'Total;;1.960,10;',
  ].join('\r\n');
  const american =
    'Balance\tInvoice date\tCustomer\r$2,040.10\tNov 3rd, 2026\tClínica São João\r($80.00)\t12/21/2020 9:30 AM\tOak, North';
  for (const file of [
    csv(clean),
    csv(`\uFEFFsep=,\r\n${clean.normalize('NFD')}`),
    iconv.encode(continental, 'windows-1252'),
    iconv.encode(american, 'utf16'),
    await workbook({ Notes: [['For the new system']], Debts: [['Debts'], [null], ...sheet] }),
  ]) {
    const read = await invoices(file);
    expect(read.obstacle).toBeNull();
    expect(added(read)).toEqual([
      'Clínica São João: 2040.10 owed · issued 3 November 2026 · due 3 December 2026',
      'Oak, North: 80.00 credit · 21 December 2020',
    ]);
  }
  const kept = await readdir(server.filesFolder, { recursive: true, withFileTypes: true });
  expect(kept.filter((entry) => entry.isFile())).toEqual([]);
});

test('a date or number that can be read two ways is asked about, and never stored unanswered', async () => {
  const file = csv('Client;Issued;Amount', 'Oak, North;03/04/2026;1,250');
  const { questions, counts } = await invoices(file);
  expect(counts).toMatchObject({ added: 0, refused: 0 });
  expect(questions).toMatchObject([
    {
      name: 'dateOrder',
      row: 2,
      column: 'Issued',
      choices: [{ label: '3 April 2026' }, { label: '4 March 2026' }],
    },
    { name: 'decimalMark', letter: 'C', value: '1,250', answer: null },
  ]);
  expect(await commit(lab, 'open-invoices', file, { decimalMark: 'point' })).toMatchObject({
    status: 400,
    errors: { 'rows.2.Issued': expect.stringContaining('Does the day or the month come first?') },
  });
  expect(
    added(await invoices(file, { dateOrder: 'month_first', decimalMark: 'point' }))[0],
  ).toContain('1250.00 owed · issued 4 March 2026');
  expect(
    added(await invoices(file, { dateOrder: 'day_first', decimalMark: 'comma' }))[0],
  ).toContain('1.25 owed · issued 3 April 2026');

  const mixed = ['03/04/2026', '13/04/2026', '04/13/2026'].map((day) => `Oak, North;${day};5`);
  expect((await invoices(csv('Client;Issued;Amount', ...mixed))).questions).toHaveLength(1);

  const discounts = await workbook({
    Clients: [
      ['Clinic', 'Discount'],
      ['Elm', 0.07],
    ],
  });
  expect((await preview(lab, 'clients', discounts)).questions[0].choices).toEqual([
    { value: 'percent', label: '0.07%' },
    { value: 'fraction', label: '7%' },
  ]);
});

test('a refusal names the row that a spreadsheet shows, its column and the cause, and nothing is stored', async () => {
  const file = csv(
    'Debts',
    '',
    'Client,Description,Issued,Amount',
    '"Oak, North","Two\nlines",2026-10-14,10.00',
    '"Oak, North",,2026-02-30,50.00',
    '',
    'Oka,,2026-03-01,60.00',
    '"Oak, North",,2026-03-01,sixty',
    '"Oak, North",,2026-03-01,99,50',
    '"Oak, North",Nul\0,2026-03-01,10000000000',
    '"Oak, North",,2026-03-01,10%',
  );
  expect(causes(await invoices(file))).toEqual([
    'C5 "2026-02-30" is not a real date.',
    expect.stringContaining('A7 There is no client "Oka".'),
    'D8 "sixty" is not an amount.',
    expect.stringContaining('E9 This row has more cells than there are headings.'),
    'B10 Remove the characters that are not text.',
    'D10 An amount can be at most 9,999,999,999.99.',
    'D11 "10%" is not an amount.',
  ]);
  expect(await commit(lab, 'open-invoices', file)).toMatchObject({ status: 400 });
  expect((await lab.admin.get('/finance/entries')).items).toEqual([]);
});

test('columns can be reassigned, also in a file without headings', async () => {
  const unknown = csv('Who;How much', 'Oak, North;12,50', 'Oak, North;7,00');
  expect(await invoices(unknown)).toMatchObject({
    obstacle: 'No column was found for Client and Amount.',
    columns: [{ heading: 'Who', example: 'Oak, North', field: null }, { letter: 'B' }],
  });
  expect((await invoices(unknown, { columns: 'client,amount' })).counts.added).toBe(2);
  const bare = csv('5\tx\tOak, North', '6\ty\tOak, North');
  expect((await invoices(bare, { columns: 'amount,,client', headingRow: 0 })).counts.added).toBe(2);
  for (const columns of ['client,client', 'constructor'])
    expect((await invoices(unknown, { columns })).status).toBe(400);
});

test('an error in a workbook does not pass for an empty cell', async () => {
  const parts = await unzipped(
    await workbook({
      Clients: [
        ['Clinic', 'Credit limit'],
        ['Elm', 77],
      ],
    }),
  );
  const name = 'xl/worksheets/sheet1.xml';
  const edited = (cell) =>
    zipped({ ...parts, [name]: String(parts[name]).replace(/<c r="B2".*?<\/c>/, cell) });
  expect(
    causes(await preview(lab, 'clients', await edited('<c r="B2" t="e"><v>#N/A</v></c>'))),
  ).toEqual(['B2 "#N/A" is not an amount.']);
  const vast = await edited('</row><row r="1048576"><c r="XFD1048576"><v>1</v></c>');
  expect((await preview(lab, 'clients', vast)).status).toBe(413);
});

test("leading zeros that only a cell's format gives are kept", async () => {
  const shown = (value, format) => ({ value, format });
  const file = await workbook({
    Clients: [
      ['Clinic', 'Phone', 'Tax ID', 'Credit limit', 'Terms'],
      [
        'Elm',
        shown(301234, '00000000'),
        shown(1234567, '00\\-0000000'),
        shown(900, '0.00'),
        shown(7, '00'),
      ],
    ],
  });
  expect(added(await preview(lab, 'clients', file))).toEqual([
    'Elm: Phone: 00301234 · Tax ID: 00-1234567 · Credit limit: 900.00 · Terms (days): 7',
  ]);
});

test('a file past a limit, or that is no table, is refused with the reason', async () => {
  for (const [file, status, words] of [
    [Buffer.alloc(limits.importBytes + 1, 'a'), 413, '10 MB'],
    [csv('Client,Amount', 'a,1\n'.repeat(limits.importRows + 1)), 413, '20,000 rows'],
    [
      await zipped({ 'xl/workbook.xml': Buffer.alloc(limits.importUnpackedBytes + 1) }),
      413,
      '64 MB',
    ],
    [(await workbook({ Debts: sheet })).subarray(0, 900), 400, 'damaged'],
    [csv('Client,Amount', '\n'.repeat(2 ** 20), 'a,1'), 413, '20,000 rows'],
    [csv('a,'.repeat(limits.importColumns + 1)), 413, '200 columns'],
    [Buffer.from('%PDF-1.7\n'), 400, 'CSV or xlsx'],
    [Buffer.alloc(0), 400, 'empty'],
    [csv('Client,Amount'), 400, 'no rows'],
    [csv('Client,Amount', 'Elm,1', '"Oak,2', 'Ash,3'), 400, 'Row 3 has a quotation mark'],
  ])
    expect(await invoices(file)).toMatchObject({ status, detail: expect.stringContaining(words) });
});
