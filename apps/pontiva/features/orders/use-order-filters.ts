import { queryFlag } from '@pontiva/contract/inputs';
import { orderFilters, orderSort } from '@pontiva/contract/schemas/order-inputs';
import type { z } from 'zod';
import { useUrlValues } from '@/lib/navigation';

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

/** Leaves out whatever a mangled link got wrong. */
function readAddress(written: FilterChanges): AddressValues {
  const faulty = addressValues.safeParse(written).error?.issues.map(({ path }) => path[0]) ?? [];
  return addressValues.parse(
    Object.fromEntries(Object.entries(written).filter(([name]) => !faulty.includes(name))),
  );
}

/** The API's filters, kept in the address. Finished orders show for a search, a status or `all`. */
export function useOrderFilters(): OrderFiltering {
  const [written, change] = useUrlValues<keyof AddressValues>();
  const { all, sort, open, ...others } = readAddress(written);
  return {
    filters: { ...others, open: open ?? (all || others.q || others.status ? undefined : true) },
    sort,
    typedSearch: others.q === undefined ? undefined : written.q,
    narrowed: Object.values(others).some((value) => value !== undefined),
    change,
    clear: () =>
      change(Object.fromEntries(Object.keys(addressValues.shape).map((name) => [name, undefined]))),
  };
}
