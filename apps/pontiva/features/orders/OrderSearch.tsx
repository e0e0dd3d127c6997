import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SearchBox } from '@/components/ui/SearchBox';
import { useIsCramped, useTextScale } from '@/lib/text-size';
import { useIsWide } from '@/lib/theme';
import type { OrderFiltering } from './use-order-filters';

export function OrderSearch({ filtering }: { filtering: OrderFiltering }): ReactNode {
  const [wide, scale] = [useIsWide(), useTextScale()];
  const onPhones = useIsCramped() ? 'Search' : 'Number or reference';
  return (
    <View style={wide ? { width: 300 * scale } : { flex: 1 }}>
      <SearchBox
        label="Order number or patient reference"
        placeholder={wide ? 'Filter by number or reference' : onPhones}
        value={filtering.typedSearch}
        onSearch={(q) => filtering.change({ q, open: undefined })}
      />
    </View>
  );
}
