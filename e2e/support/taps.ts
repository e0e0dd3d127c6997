/** Counts each press of a finger or a mouse from now on. Filling a field presses nothing. */
export async function countTaps(page) {
  const counter = await page.evaluateHandle(() => {
    const seen = { taps: 0 };
    addEventListener('pointerdown', () => (seen.taps += 1), { capture: true });
    return seen;
  });
  return () => counter.evaluate(({ taps }) => taps);
}
