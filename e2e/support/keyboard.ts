import { expect } from '@playwright/test';

/** Runs in the page. The keys that lead from the focus towards `target`; none once it is there. */
function keysTowards(target) {
  const control = target.closest('[tabindex], input, textarea');
  const focused = document.activeElement;
  const here = document.getElementById(focused.getAttribute('aria-activedescendant')) ?? focused;
  if (here === control) return [];
  const isAfter = (one, other) =>
    Boolean(other.compareDocumentPosition(one) & Node.DOCUMENT_POSITION_FOLLOWING);

  // A list of choices and the tooth chart are one tab stop each, with arrows inside.
  const group = control.closest('[role="listbox"], [role="group"]');
  if (control.tabIndex < 0 && here.role === control.role && group.contains(here)) {
    if (control.role === 'option') return [isAfter(control, here) ? 'ArrowDown' : 'ArrowUp'];
    const [from, to, chart] = [here, control, group].map((one) => one.getBoundingClientRect());
    const isLower = ({ y }) => y > chart.y + chart.height / 2;
    if (isLower(from) !== isLower(to)) return [isLower(to) ? 'ArrowDown' : 'ArrowUp'];
    return [to.x > from.x ? 'ArrowRight' : 'ArrowLeft'];
  }

  if (focused === document.body) return ['Tab'];
  const between = [...document.querySelectorAll('[tabindex="0"]:not([inert] *)')].filter(
    (stop) =>
      stop !== focused && stop !== control && isAfter(stop, focused) !== isAfter(stop, control),
  );
  return Array(between.length || 1).fill(isAfter(control, focused) ? 'Tab' : 'Shift+Tab');
}

/** Runs in the page. Why a person could not see where the focus is, if they could not. */
function focusFault() {
  const focused = document.activeElement;
  // A field's frame shows its focus.
  const marked = focused.matches('input, textarea') ? focused.parentElement : focused;
  const { outlineStyle, boxShadow } = getComputedStyle(marked);
  if ((marked === focused ? outlineStyle : boxShadow) === 'none') return 'it has no focus ring';
  const { x, y, width, height } = marked.getBoundingClientRect();
  const inView = [0.1, 0.5, 0.9].some((share) =>
    marked.contains(document.elementFromPoint(x + width * share, y + height * share)),
  );
  return inView ? undefined : 'it is hidden';
}

/** Brings the focus to `target` with Tab and the arrows, and checks that it shows there. */
async function reach(target) {
  await expect(target).toBeEnabled();
  const page = target.page();
  for (let moves = 0; moves < 100; moves += 1) {
    const keys = await target.evaluate(keysTowards);
    if (keys.length === 0)
      return expect.poll(() => page.evaluate(focusFault), `The focus on ${target}`).toBeUndefined();
    for (const key of keys) await page.keyboard.press(key);
  }
  throw new Error(`The keyboard does not reach ${target}`);
}

/** Runs in the page. A field needs nothing but the focus. */
function pressingKey(target) {
  if (target.matches('input, textarea')) return undefined;
  return target.closest('[aria-checked]') ? 'Space' : 'Enter';
}

async function click({ modifiers = [] } = {}) {
  await reach(this);
  const key = await this.evaluate(pressingKey);
  if (key) await this.page().keyboard.press([...modifiers, key].join('+'));
}

async function setChecked(checked) {
  if ((await this.isChecked()) !== checked) await this.click();
  await expect(this).toBeChecked({ checked });
}

/** From now on, this worker's locators click, tick and fill by keyboard, so every journey can run so. */
export function putAwayThePointer(page) {
  const locators = Object.getPrototypeOf(page.locator('body'));
  if (locators.click === click) return;
  const { fill } = locators;
  Object.assign(locators, {
    click,
    check() {
      return setChecked.call(this, true);
    },
    uncheck() {
      return setChecked.call(this, false);
    },
    async fill(text) {
      await reach(this);
      await fill.call(this, text);
    },
  });
}
