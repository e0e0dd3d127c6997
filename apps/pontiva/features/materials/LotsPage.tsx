import { useListLotUsesInfinite } from '@pontiva/queries/materials';
import type { LotUse } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { Page } from '@/components/page/Page';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import type { PlaceholderOptions } from '@/components/ui/Placeholder';
import { RecordList } from '@/components/ui/RecordList';
import { SaveFileButton } from '@/components/ui/SaveFileButton';
import { SearchBox } from '@/components/ui/SearchBox';
import type { TableColumn } from '@/components/ui/Table';
import { paged } from '@/lib/cache/paging';
import { dotted } from '@/lib/format';
import { useUrlValues } from '@/lib/navigation';
import { useIsWide } from '@/lib/theme';
import { openOrder } from '../orders/open-order';
import { OrderStatusBadge } from '../orders/OrderStatusBadge';

const openUse = ({ orderId }: LotUse): void => openOrder({ id: orderId });

const columns: TableColumn<LotUse>[] = [
  { title: 'Order', width: 72, cell: (use) => <AppText variant="strong">#{use.number}</AppText> },
  { title: 'Lot', cell: (use) => <AppText>{use.lot}</AppText> },
  { title: 'Material', share: 1.6, cell: (use) => use.material },
  { title: 'Client', share: 1.4, cell: (use) => use.clientName },
  { title: 'Patient', cell: (use) => use.patientRef },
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
      <Row>
        <AppText grow variant="strong" numberOfLines={1}>
          {dotted(`#${use.number}`, use.patientRef)}
        </AppText>
        <OrderStatusBadge order={use} />
      </Row>
      <AppText>{dotted(`Lot ${use.lot}`, use.material)}</AppText>
      <AppText variant="caption" paint="softInk">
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
        columns={columns}
        card={(use) => <UseCard use={use} />}
        empty={q ? noMatch : noneYet}
      />
    </Page>
  );
}
