import type { SelectionOutcome } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { ItemRow } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import type { ToastNote } from '@/lib/feedback';
import { counted } from '@/lib/format';
import { openOrder } from '../orders/open-order';

export interface ToldOutcome extends SelectionOutcome {
  /** What happened to those that are done, such as "delivered". */
  happened: string;
  followUp?: ToastNote['action'];
}

export const doneInWords = ({ done, happened }: ToldOutcome): string =>
  `${counted(done.length, 'order')} ${happened}.`;

/** Names each order that was left as it was, and why. */
export function OutcomeSheet({
  outcome,
  onClose,
}: {
  outcome: ToldOutcome;
  onClose: () => void;
}): ReactNode {
  const { done, refused, happened, followUp } = outcome;
  const afterClosing = (act: () => void) => () => {
    onClose();
    act();
  };
  return (
    <Sheet
      title={`${counted(refused.length, 'order')} could not be ${happened}`}
      width={480}
      onClose={onClose}
    >
      {done.length > 0 && (
        <Notice
          tone="done"
          icon="checkmark-circle"
          text={doneInWords(outcome)}
          action={
            followUp && (
              <Button
                kind="plain"
                label={followUp.label}
                onPress={afterClosing(followUp.onPress)}
              />
            )
          }
        />
      )}
      <Card flush>
        {refused.map((order) => (
          <ItemRow
            key={order.id}
            leading={<Icon name="alert-circle" paint="alarm" />}
            title={`#${order.number}`}
            caption={order.reason}
            onPress={afterClosing(() => openOrder(order))}
          />
        ))}
      </Card>
    </Sheet>
  );
}
