import type { Order } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { Fact } from '@/components/ui/Rows';
import { dotted, useFormats } from '@/lib/format';

export function ParticularsCard({ order }: { order: Order }): ReactNode {
  const { weekday, moment } = useFormats();
  const { appointmentDate, readyAt, deliveredAt } = order;
  return (
    <Card title="Details">
      <Column gap={8}>
        <Fact label="Dentist" value={order.dentist} />
        <Fact label="Tray" value={order.tray} />
        <Fact
          label="Ordered"
          value={dotted(moment(order.createdAt), order.source === 'scanner' && 'from a scan')}
        />
        <Fact label="Due" value={weekday(order.dueDate)} />
        <Fact label="Appointment" value={appointmentDate && weekday(appointmentDate)} />
        <Fact label="Finished" value={readyAt && moment(readyAt)} />
        <Fact label="Handed over" value={deliveredAt && moment(deliveredAt)} />
      </Column>
    </Card>
  );
}
