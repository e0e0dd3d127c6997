import type { Order } from '@pontiva/queries/models';
import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { DrawerPage } from '@/components/page/DrawerPage';
import { Button, IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { dotted, useFormats } from '@/lib/format';
import { useIdentity } from '@/lib/login/state';
import { useIsPhone, useIsWide } from '@/lib/theme';
import { CommentsCard } from '../comments/CommentsCard';
import { FilesCard } from '../files/FilesCard';
import { MaterialsCard } from '../materials/MaterialsCard';
import { useWithQueuedMoves } from '../offline/moves';
import { useOrderSheet } from '../orders/order-sheet';
import { LinkedOrders } from '../rework/LinkedOrders';
import { RemakeCallout } from '../rework/RemakeCallout';
import { TicketButton } from '../tickets/TicketButton';
import { HistoryCard } from './HistoryCard';
import { InvoiceOfOrder } from './InvoiceOfOrder';
import { OrderBadges } from './OrderBadges';
import { OrderMenu } from './OrderMenu';
import { OrderNotices } from './OrderNotices';
import { ParticularsCard } from './ParticularsCard';
import { StagesCard } from './StagesCard';
import { useNextStep } from './use-next-step';
import { WorkCard } from './WorkCard';

/** One order: its cards in two columns, or in one on phones. */
export function OrderDrawer({ stored, partial }: { stored: Order; partial: boolean }): ReactNode {
  const order = useWithQueuedMoves(stored);
  const [sheet, opening] = useOrderSheet(order);
  const [wide, { weekday }, nextStep] = [useIsWide(), useFormats(), useNextStep(order, opening)];
  const [{ role }, twoColumns] = [useIdentity().member, !useIsPhone()];
  const commentBox = useRef<TextInput>(null);

  const toComments = {
    label: 'Write a comment',
    icon: 'chatbubble-outline',
    onPress: () => commentBox.current?.focus(),
  } as const;
  const footer = (
    <>
      {nextStep && <IconButton outlined {...toComments} />}
      {nextStep ? <Button grow {...nextStep} /> : <Button grow kind="outlined" {...toComments} />}
    </>
  );

  const work = <WorkCard order={order} />;
  const stages = <StagesCard order={order} />;
  const comments = <CommentsCard order={order} inputRef={commentBox} />;
  const records = !partial && (
    <>
      <FilesCard order={order} />
      <ParticularsCard order={order} />
      <MaterialsCard order={order} opening={opening} />
    </>
  );
  const history = order.history && <HistoryCard history={order.history} />;

  return (
    <DrawerPage
      title={`#${order.number}`}
      subtitle={dotted(
        order.patientRef,
        role !== 'client' && order.clientName,
        wide && `due ${weekday(order.dueDate)}`,
      )}
      parent="/orders"
      badges={<OrderBadges order={order} />}
      footer={!wide && footer}
      actions={
        <>
          {role !== 'client' && <TicketButton order={order} />}
          <OrderMenu order={order} opening={opening} />
          {wide && nextStep && <Button {...nextStep} />}
        </>
      }
    >
      <OrderNotices order={order} partial={partial} />
      <RemakeCallout order={order} opening={opening} />
      <LinkedOrders order={order} />
      {order.status === 'delivered' && role !== 'technician' && (
        <InvoiceOfOrder orderId={order.id} />
      )}
      {twoColumns ? (
        <Row gap={16} align="flex-start">
          <Column grow>
            {work}
            {records}
          </Column>
          <Column grow>
            {stages}
            {comments}
            {history}
          </Column>
        </Row>
      ) : (
        <>
          {work}
          {stages}
          {comments}
          {records}
          {history}
        </>
      )}
      {sheet}
    </DrawerPage>
  );
}
