import * as api from '@pontiva/contract/operations/scans';
import type { IncomingScan, OrderSummary } from '@pontiva/queries/models';
import { listOrders } from '@pontiva/queries/orders';
import { attachScan } from '@pontiva/queries/scans';
import { useState, type ReactNode } from 'react';
import { FormPicker } from '@/components/form/fields';
import { SheetForm } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ItemRow } from '@/components/ui/Rows';
import { useEveryPage } from '@/lib/cache/paging';
import { orderTitle, workInWords } from '../orders/order-words';

interface AttachSheetOptions {
  scan: IncomingScan;
  orders: OrderSummary[];
  likely: OrderSummary | undefined;
  onClose: () => void;
}

function AttachSheet({ scan, orders, likely, onClose }: AttachSheetOptions): ReactNode {
  const form = useApiForm({
    schema: api.attachScan.body,
    defaultValues: { orderId: likely?.id ?? '' },
    send: (values) => attachScan(scan.id, values),
    onDone: onClose,
  });
  const choices = orders.map((order) => ({
    value: order.id,
    label: orderTitle(order),
    detail: workInWords(order),
  }));
  return (
    <SheetForm
      form={form}
      title="Attach to an open order"
      submitLabel="Attach scan"
      onClose={onClose}
    >
      <FormPicker form={form} name="orderId" label="Order" choices={choices} />
      {scan.orderId && (
        <Notice
          text={`Order #${scan.orderNumber} will be cancelled, unless it holds another scan.`}
        />
      )}
    </SheetForm>
  );
}

/** For a rescan, or a scan of an order that the dentist also typed. */
export function AttachInstead({
  scan,
  clientId,
}: {
  scan: IncomingScan;
  clientId: string;
}): ReactNode {
  const [choosing, setChoosing] = useState(false);
  const filter = { clientId, open: true };
  const { data = [] } = useEveryPage(['/orders', filter], (paging) =>
    listOrders({ ...filter, ...paging }),
  );
  const orders = data.filter(({ id }) => id !== scan.orderId);
  const likely = orders.find(
    ({ patientRef }) => patientRef.toLowerCase() === scan.patientRef.toLowerCase(),
  );
  if (orders.length === 0) return null;
  return (
    <Card flush>
      <ItemRow
        icon="attach-outline"
        title="Attach to an open order instead"
        caption={
          likely
            ? `Order #${likely.number} has the same patient reference.`
            : 'For a rescan, or an order that the dentist also typed.'
        }
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <AttachSheet
          scan={scan}
          orders={orders}
          likely={likely}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
}
