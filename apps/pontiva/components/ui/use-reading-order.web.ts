import { useLayoutEffect, type RefObject } from 'react';
import { onKeys, tabStopsIn } from '@/lib/key-strokes';

const places = new WeakMap<Element, number>();
const unsorted = new Set<Element>();

function sortRows(list: Element): void {
  const rows = [...list.children].sort((a, b) => (places.get(a) ?? 0) - (places.get(b) ?? 0));
  // Moving a row would cost it the focus, so the others move around that one, or the middle one.
  const focused = rows.findIndex((row) => row.contains(document.activeElement));
  const fixed = focused < 0 ? Math.floor(rows.length / 2) : focused;
  const follows = (row: Element, other: Element): boolean =>
    other.compareDocumentPosition(row) === Node.DOCUMENT_POSITION_FOLLOWING;
  rows.slice(fixed).reduce((above, row) => {
    if (!follows(row, above)) above.after(row);
    return row;
  });
  rows.slice(0, fixed + 1).reduceRight((below, row) => {
    if (follows(row, below)) below.before(row);
    return row;
  });
}

function focusAlike(control: HTMLElement, row: Element, other: Element | null): void {
  const stops = other ? tabStopsIn(other) : [];
  (stops[tabStopsIn(row).indexOf(control)] ?? stops[0])?.focus();
}

const fromRowToRow = onKeys({
  ArrowUp: ({ target, currentTarget: row }) => focusAlike(target, row, row.previousElementSibling),
  ArrowDown: ({ target, currentTarget: row }) => focusAlike(target, row, row.nextElementSibling),
});

/**
 * Tab and screen readers follow the document's order, which a recycled row leaves. This puts the
 * row back in its place, and gives the props with which the arrows go from row to row.
 */
export function useReadingOrder(cell: RefObject<HTMLElement | null>, index: number): object {
  useLayoutEffect(() => {
    const list = cell.current?.parentElement;
    if (!cell.current || !list) return;
    places.set(cell.current, index);
    unsorted.add(list);
    // Once, after every row has its new place.
    queueMicrotask(() => unsorted.delete(list) && list.firstChild && sortRows(list));
  }, [cell, index]);
  return fromRowToRow;
}
