// A service's stages in one cell: "Model > Design > Glaze". A backslash keeps a mark in a name.
export const stageArrow = ' > ';
export const escapedInStageNames = /[\\>→,;|\n]/g;

const escapes = new RegExp(String.raw`\\(${escapedInStageNames.source})`, 'g');
const betweenArrows = /(?:\\.|(?!-?>|→).)+/gs;
const betweenCommas = /(?:\\.|[^,;|\n])+/gs;

export function writeStageList(names: string[]): string {
  return names.map((name) => name.replace(escapedInStageNames, '\\$&')).join(stageArrow);
}

/** Commas part the stages only in a list that has no arrow. */
export function readStageList(text: string): string[] {
  const parts = text.match(betweenArrows) ?? [];
  return (parts.length === 1 ? (parts[0].match(betweenCommas) ?? []) : parts)
    .map((name) => name.replace(escapes, '$1').trim())
    .filter(Boolean);
}
