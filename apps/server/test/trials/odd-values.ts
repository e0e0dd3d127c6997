const nested = (depth) => Array.from({ length: depth }).reduce((inner) => ({ a: [inner] }), 1);
const cursorOf = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');

/** Text that is valid wherever free text is, but that trips SQL, markup, patterns or fonts. */
export const awkwardText = `='"\\%_<b>\${a}{{b}}$1;--\u202E\u200B\u0001\uFFFF\u0301ß😀漢ع\r\n\t/../*`;

export const filling = (text, length) =>
  text
    .repeat(length)
    .slice(0, length - 1)
    .toWellFormed() + 'x';

export const unstorableTexts = ['a\0b', 'a\uD800b'];

const wrongTypes = [null, true, 0, '', [], {}, ['a', 'b'], { toString: 1 }, nested(200)];

const numbers = [-1, 0.5, 1e-7, 2 ** 31, 2 ** 53, 1e21, 1e308, -1e308, 'NaN', 'Infinity', '0x10'];

const amounts = [
  '0.00',
  '0.004',
  '-0.01',
  '1e3',
  '1,50',
  '٣',
  '9999999999.99',
  '9999999999.995',
  '9'.repeat(400),
];

const dates = `2027-02-29 2027-13-01 2027-04-31 0000-01-01 1899-12-31 1900-01-01 2199-12-31
  9999-12-31 +275760-09-13 2027-03-31T10:00:00Z 31/03/2027 infinity 1900-01 2199-12`.split(/\s+/);

const ids = ['1', "' or 1=1 --", '..', '00000000-0000-0000-0000-000000000000', 'f'.repeat(36)];

const cursorParts = [...unstorableTexts, ...numbers, ...dates, ...ids, ...amounts, null, {}];
const soundParts = ['2027-01-01', ids[3], '1.00', 1];

/** Each is read inside the operation, so the contract takes them all. */
const cursors = [
  '!',
  cursorOf([]),
  cursorOf({}),
  ...cursorParts.flatMap((odd, index) => {
    const sound = soundParts[index % soundParts.length];
    return [[odd], [odd, sound], [sound, odd]].map(cursorOf);
  }),
];

function valuesOfItsKind({ name, isId, rules }) {
  const { type, format, pattern, maxLength = 300, minimum = 0, maximum = 100 } = rules;
  if (name === 'query.cursor') return cursors;
  if (isId) return ids;
  if (format === 'date' || name.endsWith('.month')) return dates;
  if (type === 'integer' || type === 'number') return [...numbers, minimum, maximum, maximum + 1];
  if (type === 'array') return [[null], [[]], Array(300).fill('a')];
  if (type !== 'string') return [];
  const texts = [
    ' ',
    '\\',
    '\u0301',
    '__proto__',
    filling(awkwardText, maxLength),
    'W'.repeat(maxLength + 1),
  ];
  return pattern ? [...texts, ...amounts] : texts;
}

/** What is tried in one field. `undefined` leaves it out. */
export const oddValuesFor = (field) => [
  undefined,
  ...wrongTypes,
  ...unstorableTexts,
  ...valuesOfItsKind(field),
];
