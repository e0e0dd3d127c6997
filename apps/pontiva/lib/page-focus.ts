// The keyboard's place in a browser. Only `.web` files import this.

/** What has had the focus, the latest first. */
let visited: HTMLElement[] = [];

document.addEventListener('focusin', ({ target }) => {
  if (target instanceof HTMLElement)
    visited = [target, ...visited.filter((element) => element !== target && element.isConnected)];
});

export const focusHasMoved = (): boolean => visited.length > 0;

/** Once what held the focus has gone, hands it to the latest holder that can still take it. */
export function handFocusBack(): void {
  // A field would bring up a touch screen's keyboard unasked.
  const takers = matchMedia('(pointer: coarse)').matches ? ':not(input, textarea)' : '*';
  for (const element of visited) {
    if (!document.activeElement?.matches('body, [inert], [inert] *')) return;
    if (element.matches(takers)) element.focus({ preventScroll: true });
  }
}
