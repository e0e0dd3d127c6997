import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SearchBox } from '@/components/ui/SearchBox';
import { useIsWide } from '@/lib/theme';
import type { OrderFiltering } from './use-order-filters';

export function OrderSearch({ filtering }: { filtering: OrderFiltering }): ReactNode {
  const wide = useIsWide();
  return (
    <View style={wide ? { width: 300 } : { flex: 1 }}>
      <SearchBox
        label="Order number or patient reference"
        placeholder={wide ? 'Filter by number or reference' : 'Number or reference'}
        value={filtering.typedSearch}
        onSearch={(q) => filtering.change({ q, open: undefined })}
      />
    </View>
  );
}
