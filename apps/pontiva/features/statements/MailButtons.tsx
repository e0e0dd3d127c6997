import { useMailMonthEnd } from '@pontiva/queries/statements';
import type { ReactNode } from 'react';
import { Button, type ButtonOptions } from '@/components/ui/Button';
import { useIsOnline } from '@/lib/connection';
import { askFirst, type Question } from '@/lib/feedback';
import { counted, useFormats } from '@/lib/format';
import { useIsWide } from '@/lib/theme';
import type { ClientStatement } from './use-month-end';

interface MailButtonOptions extends ButtonOptions {
  order: { month: string; clientId?: string };
  question: Question;
}

function MailButton({ order, question, disabled, ...button }: MailButtonOptions): ReactNode {
  const [mailing, { today }] = [useMailMonthEnd(), useFormats()];
  const soFar = today.startsWith(order.month)
    ? ' The month is not over, so it runs up to today.'
    : '';
  async function mailIfAgreed(): Promise<void> {
    if (await askFirst({ ...question, text: question.text + soFar }))
      mailing.mutate({ data: order });
  }
  return (
    <Button
      {...button}
      icon="mail-outline"
      grow={!useIsWide()}
      busy={mailing.isPending}
      disabled={!useIsOnline() || disabled}
      onPress={() => void mailIfAgreed()}
    />
  );
}

/** `waiting` counts the statements that have yet to be mailed. */
export function MailAllButton({ month, waiting }: { month: string; waiting: number }): ReactNode {
  const label = waiting > 0 ? `Mail ${counted(waiting, 'statement')}` : 'Mail statements';
  const text = 'Each client gets its own as a PDF, without patient references.';
  return (
    <MailButton
      label={label}
      disabled={waiting === 0}
      order={{ month }}
      question={{ title: `${label}?`, text, yes: 'Mail now' }}
    />
  );
}

export function MailOneButton({
  month,
  statement,
}: {
  month: string;
  statement: ClientStatement;
}): ReactNode {
  const { clientId, email, standing } = statement;
  const again = standing === 'sent' ? ' again' : '';
  return (
    <MailButton
      kind="outlined"
      label={`Mail${again}`}
      disabled={standing === 'queued'}
      order={{ month, clientId }}
      question={{
        title: `Mail this statement${again}?`,
        text: `It goes to ${email}, without patient references.`,
        yes: 'Mail now',
      }}
    />
  );
}
