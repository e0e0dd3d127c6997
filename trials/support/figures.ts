export function printFigures(figures) {
  console.log(
    Object.entries(figures)
      .map(([name, figure]) => `  ${name.padEnd(56)}${figure}`)
      .join('\n'),
  );
}

export async function millisecondsFor(work) {
  const began = performance.now();
  await work();
  return Math.round(performance.now() - began);
}

export function medianAndMost(milliseconds) {
  const sorted = milliseconds.toSorted((one, other) => one - other);
  return `median ${sorted[sorted.length >> 1]} ms, at most ${sorted.at(-1)} ms`;
}
