// Props for a view that answers to a keyboard. Only browsers call them.

interface KeyStroke {
  key: string;
  shiftKey: boolean;
  altKey: boolean;
  target: HTMLElement;
  currentTarget: HTMLElement;
  preventDefault: () => void;
}

export const tabStopsIn = (element: Element): HTMLElement[] => [
  ...element.querySelectorAll<HTMLElement>(':is([tabindex="0"], input, textarea):not(:disabled)'),
];

export function onKeys(answers: Partial<Record<string, (stroke: KeyStroke) => void>>): object {
  return {
    onKeyDown(stroke: KeyStroke): void {
      // With Alt, the arrows are the browser's Back and Forward.
      const answer = !stroke.altKey && answers[stroke.key];
      // React also hands a view the strokes in a sheet that it has opened.
      if (!answer || !stroke.currentTarget.contains(stroke.target)) return;
      stroke.preventDefault();
      answer(stroke);
    },
  };
}

function stepping(step: number): (stroke: KeyStroke) => void {
  return ({ target, currentTarget }) => {
    const stops = tabStopsIn(currentTarget);
    stops.at((stops.indexOf(target) + step) % stops.length)?.focus();
  };
}

/** The arrows go round the view's controls, as Tab goes through them. */
export const arrowsGoRound = {
  sideways: onKeys({ ArrowLeft: stepping(-1), ArrowRight: stepping(1) }),
  upAndDown: onKeys({ ArrowUp: stepping(-1), ArrowDown: stepping(1) }),
};
