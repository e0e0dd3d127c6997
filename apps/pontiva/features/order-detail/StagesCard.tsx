import { columnOf } from '@pontiva/domain/board';
import { finalObstacle } from '@pontiva/domain/order-flow';
import type { Order, StageEvent } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { spanInWords, useFormats } from '@/lib/format';
import { useIdentity } from '@/lib/login/state';
import { useStageName } from '../catalogue/use-stage-name';
import { useHasQueuedMove } from '../offline/moves';
import { statusNames } from '../orders/order-words';
import { AssigneeChip } from './AssigneeChip';

const markers = {
  passed: 'checkmark-circle',
  present: 'radio-button-on',
  ahead: 'ellipse-outline',
} as const;

interface StopOptions {
  name: string | undefined;
  state: keyof typeof markers;
  when?: string;
  children?: ReactNode;
}

function Stop({ name, state, when, children }: StopOptions): ReactNode {
  const ahead = state === 'ahead';
  return (
    <Row role="listitem" wrap={false}>
      <Icon name={markers[state]} size={22} paint={ahead ? 'firmLine' : 'brand'} />
      <Column gap={0} style={{ flex: 1 }}>
        <AppText
          variant={state === 'present' ? 'strong' : 'body'}
          paint={ahead ? 'softInk' : 'ink'}
        >
          {name}
        </AppText>
        {when ? (
          <AppText variant="caption" paint="softInk">
            {when}
          </AppText>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}

function Stay({ stay, present }: { stay: StageEvent; present: boolean }): ReactNode {
  const { moment, moments } = useFormats();
  const { stageName, at, leftAt, byName } = stay;
  return (
    <Stop
      name={stageName}
      state={present ? 'present' : 'passed'}
      when={leftAt ? moments(at, leftAt) : `Since ${moment(at)}`}
    >
      {leftAt ? (
        <AppText variant="caption" paint="softInk" numeric>
          {spanInWords(Date.parse(leftAt) - Date.parse(at))}
        </AppText>
      ) : null}
      {byName ? <Avatar name={byName} /> : null}
    </Stop>
  );
}

function stagesAhead(order: Order): string[] {
  if (finalObstacle(order.status) || columnOf(order) === 'ready') return [];
  return order.route.slice(order.stageId ? order.route.indexOf(order.stageId) + 1 : 0);
}

/** Each stay in a stage, and then the rest of the route. */
export function StagesCard({ order }: { order: Order }): ReactNode {
  const [nameOf, queued] = [useStageName(), useHasQueuedMove(order.id)];
  const isStaff = useIdentity().member.role !== 'client';
  const { stageEvents, stageId, stageName } = order;
  const present = stageEvents.find((stay) => !stay.leftAt && stay.toStageId === stageId);
  // A move shows before the server has recorded its stay.
  const unrecorded = !present && (queued || stageId !== null);
  const [begun, ahead] = [stageEvents.length > 0 || unrecorded, stagesAhead(order)];
  return (
    <Card title="Stages" aside={isStaff && <AssigneeChip order={order} />}>
      {begun && (
        <Column role="list" aria-label="Timeline" gap={8}>
          {stageEvents.map((stay) => (
            <Stay key={stay.id} stay={stay} present={stay === present} />
          ))}
          {unrecorded && (
            <Stop name={stageName ?? statusNames[order.status]} state="present">
              {queued && <Badge icon="time-outline" label="Queued" />}
            </Stop>
          )}
        </Column>
      )}
      {ahead.length > 0 && (
        <Column role="list" aria-label="Still to come">
          {ahead.map((id) => (
            <Stop key={id} name={nameOf(id)} state="ahead" />
          ))}
        </Column>
      )}
      {!begun && ahead.length === 0 && (
        <AppText paint="softInk">This order has entered no stage.</AppText>
      )}
    </Card>
  );
}
