import type { TryInAnswer } from '@pontiva/domain/vocabulary';
import type { AnswerTryInBody } from '@pontiva/queries/models';
import { answerTryIn } from '@pontiva/queries/rework';
import type { ReactNode } from 'react';
import { FormSegments, FormText } from '@/components/form/fields';
import { SheetForm } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { AppText } from '@/components/ui/AppText';
import { flashToast } from '@/lib/feedback';
import { dotted } from '@/lib/format';
import type { SummarySheetOptions } from '../orders/order-sheet';
import { workInWords } from '../orders/order-words';
import { useSendAsSeen } from '../orders/order-writes';

type Verdict = Omit<AnswerTryInBody, 'version'>;

const answerChoices = [
  { value: 'approved', label: 'Approved' },
  { value: 'needs_changes', label: 'Needs changes' },
];

export function AnswerSheet({
  order,
  answer,
  onClose,
}: SummarySheetOptions & { answer: TryInAnswer }): ReactNode {
  const sendAsSeen = useSendAsSeen(order);
  const form = useApiForm<Verdict, Verdict, unknown>({
    defaultValues: { answer, note: '' },
    send: (values) => sendAsSeen(answerTryIn, values),
    onDone: () => {
      flashToast({ text: 'The lab has your answer.' });
      onClose();
    },
  });
  return (
    <SheetForm
      title="How did the try-in go?"
      form={form}
      submitLabel="Send answer"
      onClose={onClose}
    >
      <AppText paint="softInk">
        {dotted(order.patientRef, `#${order.number}`, workInWords(order))}
      </AppText>
      <FormSegments form={form} name="answer" label="Answer" hideLabel choices={answerChoices} />
      <FormText
        form={form}
        name="note"
        label="Note for the lab"
        hint="Optional if you approve."
        multiline
      />
    </SheetForm>
  );
}
