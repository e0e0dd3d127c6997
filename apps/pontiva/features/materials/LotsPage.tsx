import { useListLotUsesInfinite } from '@pontiva/queries/materials';
import type { LotUse } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { Page } from '@/components/page/Page';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { PlaceholderOptions } from '@/components/ui/Placeholder';
import { RecordList } from '@/components/ui/RecordList';
import { SaveFileButton } from '@/components/ui/SaveFileButton';
import { SearchBox } from '@/components/ui/SearchBox';
import type { TableColumn } from '@/components/ui/Table';
import { paged } from '@/lib/cache/paging';
import { itemsIn } from '@/lib/cache/reads';
import { dotted } from '@/lib/format';
import { useUrlValues } from '@/lib/navigation';
import { useIsWide } from '@/lib/theme';
import { openOrder } from '../orders/open-order';
import { numberColumnWidth } from '../orders/order-columns';
import { OrderHeadline } from '../orders/OrderHeadline';
import { OrderStatusBadge } from '../orders/OrderStatusBadge';

const openUse = ({ orderId }: LotUse): void => openOrder({ id: orderId });

const columnsFor = (uses: LotUse[]): TableColumn<LotUse>[] => [
  {
    title: 'Order',
    width: numberColumnWidth(uses),
    cell: (use) => <AppText variant="strong">#{use.number}</AppText>,
  },
  { title: 'Lot', cell: (use) => <AppText style={{ paddingVertical: 8 }}>{use.lot}</AppText> },
  { title: 'Material', share: 1.6, cell: (use) => use.material },
  { title: 'Client', share: 1.4, cell: (use) => use.clientName },
  { title: 'Patient ref', cell: (use) => use.patientRef },
  { title: 'Status', width: 110, cell: (use) => <OrderStatusBadge order={use} /> },
];

const noMatch: PlaceholderOptions = {
  icon: 'search-outline',
  title: 'No order used that lot',
  text: "Try a part of the number, or the material's name.",
};

const noneYet: PlaceholderOptions = {
  icon: 'cube-outline',
  title: 'No lots recorded yet',
  text: 'Add materials on an order. If a lot is ever recalled, you can find every order that used it here.',
};

function UseCard({ use }: { use: LotUse }): ReactNode {
  return (
    <Card onPress={() => openUse(use)} style={{ gap: 4 }}>
      <OrderHeadline order={use}>
        <OrderStatusBadge order={use} />
      </OrderHeadline>
      <AppText>{dotted(`Lot ${use.lot}`, use.material)}</AppText>
      <AppText variant="caption" paint="softInk" numberOfLines={1}>
        {use.clientName}
      </AppText>
    </Card>
  );
}

export function LotsPage(): ReactNode {
  const [{ q }, setFilters] = useUrlValues<'q'>();
  const [uses, wide] = [useListLotUsesInfinite({ q }, paged), useIsWide()];
  const csv = { path: '/materials', params: { q, format: 'csv' }, name: 'orders-by-lot.csv' };
  return (
    <Page
      title="Material lots"
      scrolls={false}
      actions={<SaveFileButton kind={wide ? 'outlined' : 'plain'} label="Export CSV" file={csv} />}
    >
      <RecordList
        query={uses}
        keyOf={(use) => use.id}
        onOpen={openUse}
        header={
          <SearchBox
            label="Lot number or material"

            value={q}
            onSearch={(words) => setFilters({ q: words })}
          />
        }
        columns={columnsFor(itemsIn(uses.data))}
        card={(use) => <UseCard use={use} />}
        empty={q ? noMatch : noneYet}
      />
    </Page>
  );
}
