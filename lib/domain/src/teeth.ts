import type { PricingUnit } from './vocabulary';

const quadrant = (number: number): number[] =>
  [1, 2, 3, 4, 5, 6, 7, 8].map((position) => number * 10 + position);

/** FDI numbers as a chart shows them: the patient's right is on the viewer's left. */
export const upperArch = [...quadrant(1).reverse(), ...quadrant(2)];
export const lowerArch = [...quadrant(4).reverse(), ...quadrant(3)];
export const everyTooth = [...upperArch, ...lowerArch];

const arches = [
  { name: 'upper', teeth: upperArch },
  { name: 'lower', teeth: lowerArch },
];

const archesOf = (teeth: readonly number[]): typeof arches =>
  arches.filter((arch) => arch.teeth.some((tooth) => teeth.includes(tooth)));

/** Follows the arch, so 13 to 23 crosses the midline. Teeth of different arches span nothing. */
export function teethFromTo(first: number, last: number): number[] {
  const arch =
    arches.find(({ teeth }) => teeth.includes(first) && teeth.includes(last))?.teeth ?? [];
  const ends = [arch.indexOf(first), arch.indexOf(last)];
  return arch.slice(Math.min(...ends), Math.max(...ends) + 1);
}

export function proposedQuantity(teeth: readonly number[], pricedPer: PricingUnit): number {
  return Math.max(1, { tooth: teeth.length, arch: archesOf(teeth).length, item: 1 }[pricedPer]);
}

function runsOf(teeth: readonly number[]): number[][] {
  const runs: number[][] = [];
  for (const arch of arches) {
    let run: number[] | undefined;
    for (const tooth of arch.teeth) {
      if (!teeth.includes(tooth)) run = undefined;
      else if (run) run.push(tooth);
      else runs.push((run = [tooth]));
    }
  }
  return runs;
}

/** "14, 15", "44–46", or for work priced per arch "upper and lower". */
export function teethInWords(teeth: readonly number[], pricedPer: PricingUnit = 'tooth'): string {
  const touched = archesOf(teeth);
  if (pricedPer === 'arch' && teeth.length === touched.length * upperArch.length)
    return touched.map(({ name }) => name).join(' and ');
  return runsOf(teeth)
    .flatMap((run) => (run.length > 2 ? [[run[0], run.at(-1)].sort().join('–')] : run.map(String)))
    .sort()
    .join(', ');
}
