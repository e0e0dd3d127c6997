export function withItemMoved<Item>(items: readonly Item[], from: number, to: number): Item[] {
  const reordered = [...items];
  reordered.splice(to, 0, ...reordered.splice(from, 1));
  return reordered;
}

/** The place of the row at `from` once dragged by `distance`: it passes a row at that row's middle. */
export function placeAfterDrag(heights: readonly number[], from: number, distance: number): number {
  const direction = distance < 0 ? -1 : 1;
  const inTheWay = distance < 0 ? heights.slice(0, from).reverse() : heights.slice(from + 1);
  let [place, left] = [from, Math.abs(distance)];
  for (const height of inTheWay) {
    if (left <= height / 2) break;
    left -= height;
    place += direction;
  }
  return place;
}
