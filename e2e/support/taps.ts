/** Counts each press of a control from now on, by finger, mouse or key. Typing presses none. */
export async function countTaps(page) {
  const counter = await page.evaluateHandle(() => {
    const seen = { taps: 0 };
    addEventListener('pointerdown', () => (seen.taps += 1), { capture: true });
    addEventListener(
      'keydown',
      ({ key, target }) => {
        const typing = target.matches('textarea, input:not([role=combobox])');
        if (['Enter', ' '].includes(key) && !typing) seen.taps += 1;
      },
      { capture: true },
    );
    return seen;
  });
  return () => counter.evaluate(({ taps }) => taps);
}
