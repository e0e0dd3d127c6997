// The workbook reader gives a cell's value, not what it shows. Where that would lose something,
// the cell is retyped as text before the reader sees it.

const stylesList = /<cellXfs[\s>]/;
const zerosAndDashes = /^0[0-]{0,38}0$/;

function attributeOf(tag: string, name: string): string | undefined {
  return tag.split(` ${name}="`, 2)[1]?.split('"', 1)[0];
}

/** By a cell style's number: its format, if that is one such as 000000 or 00-0000000. */
export function digitMasksIn(stylesXml: string): (string | undefined)[] {
  const masks = new Map<string | undefined, string>();
  for (const [tag] of stylesXml.matchAll(/<numFmt\s[^<>]*>/g)) {
    const format = attributeOf(tag, 'formatCode')?.replace(/\\|&quot;/g, '') ?? '';
    if (zerosAndDashes.test(format)) masks.set(attributeOf(tag, 'numFmtId'), format);
  }
  const [, cellStyles = ''] = stylesXml.split(stylesList, 2);
  return Array.from(cellStyles.matchAll(/<xf\b[^<>]*>/g), ([tag]) =>
    masks.get(attributeOf(tag, 'numFmtId')),
  );
}

function inMask(digits: string, mask = ''): string | undefined {
  const room = mask.replaceAll('-', '').length;
  if (digits.length > room) return undefined;
  const padded = [...digits.padStart(room, '0')];
  return mask.replace(/0/g, () => padded.shift() ?? '');
}

/** A reference or tax ID keeps the leading zeros that only its format gives it. */
export function withMaskedAsText(sheetXml: string, masks: (string | undefined)[]): string {
  return sheetXml.replace(
    /(<c\s[^<>/]{0,200})><v>(\d{1,15})<\/v>/g,
    (cell, tag: string, digits: string) => {
      const isNumber = (attributeOf(tag, 't') ?? 'n') === 'n';
      const shown = isNumber && inMask(digits, masks[Number(attributeOf(tag, 's'))]);
      return shown ? `${tag.replace(' t="n"', '')} t="str"><v>${shown}</v>` : cell;
    },
  );
}

/** As text, #N/A is refused in its row. As an error it would pass for an empty cell. */
export const withErrorsAsText = (sheetXml: string): string =>
  sheetXml.replace(/(\sr="[A-Z]+\d+"[^<>]{0,40}\st=)"e"/g, '$1"str"');
