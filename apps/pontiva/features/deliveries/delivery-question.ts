import { addUp, isAboveZero } from '@pontiva/domain/money';
import type { OrderSummary } from '@pontiva/queries/models';
import type { Question } from '@/lib/feedback';
import { counted, type Formats } from '@/lib/format';
import { numbersInWords } from '../orders/order-words';

/** What is asked before any delivery, since it is final and makes the invoice. */
export function deliveryQuestion(ready: OrderSummary[], { money }: Formats): Question {
  const only = ready.length === 1 ? ready[0] : undefined;
  const uncharged = ready.filter(({ needsCharge }) => needsCharge);
  const sum = addUp(ready.flatMap(({ total }) => total ?? []));
  const sentences = [
    !only && `Orders ${numbersInWords(ready.map(({ number }) => number))}.`,
    uncharged.length > 0 &&
      `An admin has not set the charge for remake ${numbersInWords(uncharged.map(({ number }) => number))}, so the clinic pays in full.`,
    isAboveZero(sum) &&
      (only
        ? `${only.clientName} will be invoiced ${money(sum)}.`
        : `${money(sum)} will be invoiced.`),
    'A delivered order can no longer be changed.',
  ];
  return {
    title: `Deliver ${only ? `order #${only.number}` : counted(ready.length, 'ready order')}?`,
    text: sentences.filter(Boolean).join(' '),
    yes: uncharged.length > 0 ? 'Deliver at full price' : 'Deliver',
    destructive: uncharged.length > 0,
  };
}
