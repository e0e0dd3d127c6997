import type { ReactNode } from 'react';
import { Page } from '@/components/page/Page';
import { Loaded } from '@/components/ui/Placeholder';
import { counted, dotted, useFormats } from '@/lib/format';
import { useIsWide } from '@/lib/theme';
import { OrderShortcuts } from '../orders/OrderShortcuts';
import { BenchList } from './BenchList';
import { useOrdersToTake, useOwnOrders } from './use-bench-orders';

export function MyWorkPage(): ReactNode {
  const [own, free] = [useOwnOrders(), useOrdersToTake()];
  const [{ today, fullDay }, wide] = [useFormats(), useIsWide()];
  return (
    <Page
      title="My work"
      subtitle={dotted(
        fullDay(today),
        own.orders.length > 0 && counted(own.orders.length, 'order'),
      )}
      scrolls={!own.reading.data}
      actions={!wide && <OrderShortcuts />}
    >
      <Loaded query={own.reading}>{() => <BenchList own={own} free={free} />}</Loaded>
    </Page>
  );
}
