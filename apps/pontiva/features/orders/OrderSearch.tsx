import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SearchBox } from '@/components/ui/SearchBox';
import { useIsWide } from '@/lib/theme';
import type { OrderFiltering } from './use-order-filters';

export function OrderSearch({ filtering }: { filtering: OrderFiltering }): ReactNode {
  return (
    <View style={useIsWide() && { width: 320 }}>
      <SearchBox
        label="Order number or patient reference"
        maxLength={100}
        value={filtering.typedSearch}
        onSearch={(q) => filtering.change({ q, open: undefined })}
      />
    </View>
  );
}
