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
import { useIdentity } from '@/lib/login/state';
import type { SummarySheetOptions } from '../orders/order-sheet';
import { workInWords } from '../orders/order-words';
import { useSendAsSeen } from '../orders/order-writes';

type Verdict = Omit<AnswerTryInBody, 'version'>;

const answerChoices = [
  { value: 'approved', label: 'Approved' },
  { value: 'needs_changes', label: 'Needs changes' },
];

const wordsFor = {
  clinic: {
    title: 'How did the try-in go?',
    note: 'Note for the lab',
    hint: 'Optional if you approve.',
    submit: 'Send answer',
    done: 'The lab has your answer.',
  },
  lab: {
    title: 'What did the clinic say?',
    note: "The clinic's remarks",
    hint: 'Optional if it approved. The clinic can read this.',
    submit: 'Save answer',
    done: 'The answer is recorded.',
  },
};

export function AnswerSheet({
  order,
  answer,
  onClose,
}: SummarySheetOptions & { answer: TryInAnswer }): ReactNode {
  const sendAsSeen = useSendAsSeen(order);
  const words = useIdentity().member.role === 'client' ? wordsFor.clinic : wordsFor.lab;
  const form = useApiForm<Verdict, Verdict, unknown>({
    defaultValues: { answer, note: '' },
    send: (values) => sendAsSeen(answerTryIn, values),
    onDone: () => {
      flashToast({ text: words.done });
      onClose();
    },
  });
  return (
    <SheetForm title={words.title} form={form} submitLabel={words.submit} onClose={onClose}>
      <AppText paint="softInk">
        {dotted(order.patientRef, `#${order.number}`, workInWords(order))}
      </AppText>
      <FormSegments form={form} name="answer" label="Answer" hideLabel choices={answerChoices} />
      <FormText form={form} name="note" label={words.note} hint={words.hint} multiline />
    </SheetForm>
  );
}
