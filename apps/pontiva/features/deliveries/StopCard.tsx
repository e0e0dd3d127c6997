import type { OrderSummary, RoundStop } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Heading } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row, Rule } from '@/components/ui/Flex';
import { ItemRow } from '@/components/ui/Rows';
import { TableLine } from '@/components/ui/Table';
import { TickBox } from '@/components/ui/Toggles';
import { gutter } from '@/constants/tokens';
import { counted, dotted } from '@/lib/format';
import { useIsPhone } from '@/lib/theme';
import { openOrder } from '../orders/open-order';
import type { JointActions } from '../selection/use-joint-actions';
import { phoneColumns, tableColumns } from './stop-columns';
import { StopButtons } from './StopButtons';

interface StopCardOptions {
  stop: RoundStop;
  isGoing: (order: OrderSummary) => boolean;
  setGoing: (order: OrderSummary, going: boolean) => void;
  actions: JointActions;
}

const styles = StyleSheet.create({
  part: { paddingHorizontal: gutter, paddingVertical: 12 },
  tick: { marginLeft: 4, marginRight: -gutter, zIndex: 1 },
});

/** One clinic's ready orders. Those that are unticked stay behind. */
export function StopCard({ stop, isGoing, setGoing, actions }: StopCardOptions): ReactNode {
  const { clinicName, address, phone, orders, readyOrders } = stop;
  const stacked = useIsPhone();
  const buttons = (
    <StopButtons clinicName={clinicName} orders={orders.filter(isGoing)} actions={actions} />
  );
  return (
    <Card flush>
      <Row style={styles.part}>
        <Column grow gap={0}>
          <Heading>{clinicName}</Heading>
          <AppText selectable variant="caption" paint="softInk">
            {dotted(
              address?.replace(/\s*\n\s*/g, ', ') ?? 'No address on file',
              phone?.replaceAll(' ', '\u00a0'),
            )}
          </AppText>
        </Column>
        {!stacked && buttons}
      </Row>
      {orders.map((order) => (
        <TableLine
          key={order.id}
          columns={stacked ? phoneColumns : tableColumns}
          item={order}
          onPress={() => openOrder(order)}
          before={
            <View style={styles.tick}>
              <TickBox
                hideLabel
                label={`Take #${order.number} on the round`}
                value={isGoing(order)}
                onChange={(going) => setGoing(order, going)}
              />
            </View>
          }
        />
      ))}
      {readyOrders > orders.length && (
        <ItemRow
          title={counted(readyOrders - orders.length, 'more order')}
          caption="They will show once these are delivered."
        />
      )}
      {stacked && <Rule />}
      {stacked && <View style={styles.part}>{buttons}</View>}
    </Card>
  );
}
