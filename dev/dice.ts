import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

/** Seeded chance for the demo lab and the benchmarks. */
export interface Dice {
  /** Both ends included. */
  whole: (least: number, most: number) => number;
  between: (least: number, most: number) => number;
  chance: (probability: number) => boolean;
  pick: <Item>(items: readonly Item[]) => Item;
  /** Picks earlier items more often, as a few clinics and services bring most of the work. */
  favouring: <Item>(items: readonly Item[]) => Item;
}

export function seededDice(seed: number): Dice {
  const generator = xoroshiro128plus(seed);
  // Close seeds start with close numbers.
  generator.unsafeJump?.();
  const whole = (least: number, most: number): number =>
    unsafeUniformIntDistribution(least, most, generator);
  const share = (): number => whole(0, 2 ** 30 - 1) / 2 ** 30;
  function itemAt<Item>(items: readonly Item[], position: number): Item {
    const item = items[Math.floor(position * items.length)];
    if (item === undefined) throw new Error('There is nothing to pick from.');
    return item;
  }
  return {
    whole,
    between: (least, most) => least + share() * (most - least),
    chance: (probability) => share() < probability,
    pick: (items) => itemAt(items, share()),
    favouring: (items) => itemAt(items, share() ** 2),
  };
}
