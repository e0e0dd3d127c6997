import type { OrderSummary, SelectionOutcome } from '@pontiva/queries/models';
import {
  assignSelection,
  deliverSelection,
  moveSelection,
  undoSelectionMove,
} from '@pontiva/queries/selections';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '@/lib/connection';
import { askFirst, dropToastOn, flashToast } from '@/lib/feedback';
import { useSaveFile } from '@/lib/files/use-save-file';
import { useFormats } from '@/lib/format';
import { deliveryQuestion } from '../deliveries/delivery-question';
import { ownOutbox } from '../offline/member-outbox';
import { moveTopic } from '../offline/moves';
import { doneInWords, OutcomeSheet, type ToldOutcome } from './OutcomeSheet';
import { deliveryNotesOf } from './papers';

export interface JointActions {
  assign: (orders: OrderSummary[], assigneeId: string | null) => void;
  /** Without a stage, each goes to its next. */
  move: (orders: OrderSummary[], stageId?: string) => void;
  deliver: (orders: OrderSummary[]) => void;
  /** Offline, or while one of them is under way. */
  disabled: boolean;
  /** Render it: it names the orders that could not be changed. */
  sheet: ReactNode;
}

const asSeen = (orders: OrderSummary[]): { orders: { id: string; version: number }[] } => ({
  orders: orders.map(({ id, version }) => ({ id, version })),
});

/** Changes several orders in one call, and tells what became of them. */
export function useJointActions(onDone?: () => void): JointActions {
  const [formats, online, saving] = [useFormats(), useIsOnline(), useSaveFile()];
  const [told, setTold] = useState<ToldOutcome>();

  const { mutate, isPending } = useMutation({
    // The orders are shown where the member's queued moves put them, so those go first.
    mutationFn: (call: () => Promise<ToldOutcome>) => ownOutbox().send().then(call),
    onSuccess: (outcome) => {
      onDone?.();
      for (const { id } of outcome.done) dropToastOn(moveTopic(id));
      if (outcome.refused.length > 0) setTold(outcome);
      else flashToast({ text: doneInWords(outcome), action: outcome.followUp });
    },
  });

  function run(
    happened: string,
    call: () => Promise<SelectionOutcome>,
    offer?: { label: string; act: (done: SelectionOutcome['done']) => void },
  ): void {
    mutate(async () => {
      const outcome = await call();
      const followUp = offer && { label: offer.label, onPress: () => offer.act(outcome.done) };
      return { ...outcome, happened, followUp };
    });
  }

  async function askToDeliver(orders: OrderSummary[]): Promise<void> {
    const ready = orders.filter(({ status }) => status === 'ready');
    if (ready.length > 0 && !(await askFirst(deliveryQuestion(ready, formats)))) return;
    run('delivered', () => deliverSelection(asSeen(orders)), {
      label: 'Delivery note',
      act: (done) => saving.mutate(deliveryNotesOf(done, formats.today)),
    });
  }

  return {
    assign: (orders, assigneeId) =>
      run(assigneeId ? 'assigned' : 'unassigned', () =>
        assignSelection({ ...asSeen(orders), assigneeId }),
      ),
    move: (orders, stageId) =>
      run('moved', () => moveSelection({ ...asSeen(orders), stageId }), {
        label: 'Undo',
        act: (done) => run('moved back', () => undoSelectionMove({ orders: done })),
      }),
    deliver: (orders) => void askToDeliver(orders),
    disabled: !online || isPending,
    sheet: told && <OutcomeSheet outcome={told} onClose={() => setTold(undefined)} />,
  };
}
