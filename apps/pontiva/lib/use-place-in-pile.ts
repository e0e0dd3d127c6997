import { useEffect, useId } from 'react';
import { create } from 'zustand';

type Pile = 'layers' | 'outlets';

const usePiles = create<Record<Pile, string[]>>(() => ({ layers: [], outlets: [] }));

/** Where a component lies among those of its kind, the newest on top. Undefined until it has mounted. */
export function usePlaceInPile(pile: Pile): 'top' | 'covered' | undefined {
  const id = useId();
  useEffect(() => {
    usePiles.setState((piles) => ({ [pile]: [...piles[pile], id] }));
    return () =>
      usePiles.setState((piles) => ({ [pile]: piles[pile].filter((other) => other !== id) }));
  }, [id, pile]);
  return usePiles(({ [pile]: mounted }) => {
    if (!mounted.includes(id)) return undefined;
    return mounted.at(-1) === id ? 'top' : 'covered';
  });
}
