import { limits } from '@pontiva/contract/limits';
import { plainTryInReason } from '@pontiva/domain/rework';
import type { TryInAnswer } from '@pontiva/domain/vocabulary';
import type { Order, OrderSummary } from '@pontiva/queries/models';
import { useListOrders } from '@pontiva/queries/orders';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useFormats } from '@/lib/format';
import { useIdentity } from '@/lib/login/state';
import { Callout } from '../orders/Callout';
import { workInWords } from '../orders/order-words';
import { AnswerSheet } from './AnswerSheet';
import { answerInWords } from './words';

function AnswerButtons({ order }: { order: OrderSummary }): ReactNode {
  const [answer, setAnswer] = useState<TryInAnswer | null>(null);
  const isStaff = useIdentity().member.role !== 'client';
  return (
    <>
      {order.tryInAnswer || isStaff ? (
        <Button
          kind="outlined"
          label={order.tryInAnswer ? 'Change answer' : 'Record answer'}
          onPress={() => setAnswer(order.tryInAnswer ?? 'approved')}
        />
      ) : (
        <>
          <Button label="Approve" onPress={() => setAnswer('approved')} />
          <Button
            kind="outlined"
            label="Needs changes"
            onPress={() => setAnswer('needs_changes')}
          />
        </>
      )}
      {answer && <AnswerSheet order={order} answer={answer} onClose={() => setAnswer(null)} />}
    </>
  );
}

export function TryInCallout({ order }: { order: Order }): ReactNode {
  const [{ today, weekday }, isClinic] = [useFormats(), useIdentity().member.role === 'client'];
  const { tryInReturnDate: back, tryInAnswer, holdReason } = order;
  if (!back) return null;
  const expected = `${back < today ? 'It was expected' : 'Expected'} back ${weekday(back)}.`;
  const answer = answerInWords(tryInAnswer, isClinic ? 'Your clinic' : undefined);
  const note = holdReason && holdReason !== plainTryInReason ? `\nTo check: ${holdReason}` : '';
  return (
    <Callout
      icon="pause-circle"
      title="At the clinic for a try-in"
      text={`${expected} ${answer}${note}`}
    >
      <AnswerButtons order={order} />
    </Callout>
  );
}

/** For a clinic's home: the try-ins that the lab is waiting to hear about. */
export function UnansweredTryIns(): ReactNode {
  const waiting = useListOrders({
    status: ['on_hold'],
    awaitsAnswer: true,
    sort: 'dueDate',
    limit: limits.pageSize,
  });
  return waiting.data?.items.map((order) => (
    <Callout
      key={order.id}
      icon="help-circle"
      title={`How did the try-in of ${order.patientRef} go?`}
      text={`#${order.number} · ${workInWords(order)}`}
    >
      <AnswerButtons order={order} />
    </Callout>
  ));
}
