/** Sets the browser's own font size, as its settings do. It holds through reloads. */
export async function doubleTextSize(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
}

/** Runs in the page. Lists the text in front that is cut off, overlaps other text, or breaks inside a short word. */
export function textFaults() {
  const slack = 2;
  const front = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const ancestorsOf = (node) =>
    node.parentElement ? [node.parentElement, ...ancestorsOf(node.parentElement)] : [];
  const scrolls = (element, axis) => /auto|scroll/.test(getComputedStyle(element)[axis]);
  // Icons are letters of a private alphabet, and a count may lie on one.
  const isIcon = ({ data }) => /\p{Private_Use}/u.test(data);

  function linesOf(node, from = 0, to = node.length) {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()];
  }

  /** Whether a word lies outside a box around it that clips or is painted, short of a scroller. */
  function spills({ node, box }, axis, start, end, allowed) {
    for (const element of ancestorsOf(node)) {
      const style = getComputedStyle(element);
      if (scrolls(element, axis)) return false;
      if (style[axis] === 'visible' && style.backgroundColor === 'rgba(0, 0, 0, 0)') continue;
      const frame = element.getBoundingClientRect();
      if (box[start] < frame[start] - allowed || box[end] > frame[end] + allowed) return true;
    }
    return false;
  }

  function isBehindEllipsis({ parentElement }, box) {
    const frame = parentElement.getBoundingClientRect();
    const shortens = getComputedStyle(parentElement).textOverflow === 'ellipsis';
    return shortens && (box.right > frame.right || box.top + box.height / 2 > frame.bottom);
  }

  const [words, faults] = [[], new Set()];
  const texts = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
  for (let node = texts.nextNode(); node; node = texts.nextNode()) {
    if (node.parentElement.closest('[inert], [role="status"]')) continue;
    if (!node.parentElement.checkVisibility({ opacityProperty: true })) continue;
    const scroller = ancestorsOf(node).find((element) => scrolls(element, 'overflow'));
    for (const { 0: word, index } of node.data.matchAll(/[^\s\-–/@]+/g)) {
      const lines = linesOf(node, index, index + word.length).filter(
        (box) => !isBehindEllipsis(node, box),
      );
      if (word.length <= 14 && lines.some(({ top }) => top !== lines[0].top))
        faults.add(`"${word}" is broken in two`);
      words.push(...lines.map((box) => ({ node, box, scroller })));
    }
  }

  for (const [index, word] of words.entries()) {
    const { node, box, scroller } = word;
    if (
      spills(word, 'overflowX', 'left', 'right', slack) ||
      spills(word, 'overflowY', 'top', 'bottom', box.height / 4)
    )
      faults.add(`"${node.data}" is cut off`);
    for (const other of words.slice(0, index)) {
      const across = Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left);
      const down = Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top);
      if (
        other.node !== node &&
        !isIcon(node) &&
        !isIcon(other.node) &&
        other.scroller === scroller &&
        across > slack &&
        down > box.height / 3
      )
        faults.add(`"${node.data}" overlaps "${other.node.data}"`);
    }
  }
  return [...faults];
}
