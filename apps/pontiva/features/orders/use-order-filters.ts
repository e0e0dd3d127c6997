import { queryFlag } from '@pontiva/contract/inputs';
import { orderFilters, orderSort } from '@pontiva/contract/schemas/order-inputs';
import type { z } from 'zod';
import { useIdentity } from '@/lib/login/state';
import { useUrlValues } from '@/lib/navigation';
import { soundValues } from '@/lib/sound-values';

const addressValues = orderFilters.extend({
  all: queryFlag.optional(),
  sort: orderSort.optional(),
});

type AddressValues = z.output<typeof addressValues>;
export type FilterChanges = Partial<Record<keyof AddressValues, string>>;

export interface OrderFiltering extends Pick<AddressValues, 'sort'> {
  /** As the API takes them. */
  filters: z.output<typeof orderFilters>;
  /** The search with its spaces, as the box must keep it while someone types. */
  typedSearch: string | undefined;
  /** Something other than the choice between open and all orders is set. */
  narrowed: boolean;
  change: (changes: FilterChanges) => void;
  clear: () => void;
}

/** The API's filters, kept in the address. Finished orders show for a search, a status or `all`. */
export function useOrderFilters(): OrderFiltering {
  const [written, change] = useUrlValues<keyof AddressValues>();
  const { all, sort, open, ...others } = soundValues(addressValues, written);
  // An admin's link may be sorted by totals, which a technician is refused.
  const maySort = useIdentity().member.role !== 'technician' || !sort?.endsWith('total');
  return {
    filters: { ...others, open: open ?? (all || others.q || others.status ? undefined : true) },
    sort: maySort ? sort : undefined,
    typedSearch: others.q === undefined ? undefined : written.q,
    narrowed: Object.values(others).some((value) => value !== undefined),
    change,
    clear: () =>
      change(Object.fromEntries(Object.keys(addressValues.shape).map((name) => [name, undefined]))),
  };
}
