import type { ReactNode } from 'react';
import { SavingNotice } from '@/components/form/SheetForm';
import type { Submission } from '@/components/form/use-api-form';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { useIsOnline } from '@/lib/connection';

/** Sends the form of a scan's next step, from the page's footer. */
export function StepButton({ form, label }: { form: Submission; label: string }): ReactNode {
  return (
    <Column grow>
      <SavingNotice form={form} />
      <Button label={label} busy={form.sending} disabled={!useIsOnline()} onPress={form.submit} />
    </Column>
  );
}
