import type { RowBar, RowsPlot } from '@/components/charts/plots';

export const percentInWords = (percent: number): string =>
  (percent / 100).toLocaleString(undefined, { style: 'percent', maximumFractionDigits: 1 });

export const inDigits = (count: number): string => count.toLocaleString();

type Part = Pick<RowBar, 'key' | 'name' | 'value'>;

const mostBars = 8;
const nothing: Part = { key: 'none', name: 'None', value: 0 };

/** Adds up the parts that share a key, and charts the largest sums. */
export function largestFirst(label: string, parts: Part[], inWords = inDigits): RowsPlot {
  const sums = new Map<string, Part>();
  for (const part of parts)
    sums.set(part.key, { ...part, value: part.value + (sums.get(part.key)?.value ?? 0) });
  const largest = [...sums.values()]
    .sort((one, other) => other.value - one.value)
    .slice(0, mostBars);
  return {
    kind: 'rows',
    label,
    namesHeading: sums.size > mostBars ? `${label}, top ${mostBars} of ${sums.size}` : label,
    namesShare: 0.4,
    bars: (largest.length > 0 ? largest : [nothing]).map((sum) => ({
      ...sum,
      text: inWords(sum.value),
      paint: 'brand',
    })),
  };
}
