import { folded } from './folding';
import { lowerArch, teethFromTo, upperArch } from './teeth';

function teethOf(word: string): number[] {
  if (word === 'upper') return upperArch;
  if (word === 'lower') return lowerArch;
  const [, first, last] = /^#?(\d+)(?:-(\d+))?$/.exec(word) ?? [];
  if (!first) return [];
  return last ? teethFromTo(Number(first), Number(last)) : [Number(first)];
}

/** Reads "14, 15", "13–23" or "upper and lower". Null if any part of it is something else. */
export function readWrittenTeeth(written: string): number[] | null {
  const words = folded(written)
    .replace(/ ?[-–] ?/g, '-')
    .replace(/\b(and|arch)\b/g, ' ')
    .match(/[^ ,;.+&/]+/g);
  const groups = words?.map(teethOf);
  return groups?.every((teeth) => teeth.length > 0) ? groups.flat() : null;
}
