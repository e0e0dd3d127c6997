import type { ReactNode } from 'react';
import { FormFailure } from '@/components/form/SheetForm';
import type { Submission } from '@/components/form/use-api-form';
import { Button } from '@/components/ui/Button';
import { goBackOr } from '@/lib/navigation';

interface EntryActionsOptions {
  form: Submission;
  label: string;
  backLabel?: string;
  onBack?: () => void;
  /** Further buttons. */
  children?: ReactNode;
}

/** The foot of a form before sign-in: its failure, its button and the way back. */
export function EntryActions({
  form,
  label,
  backLabel = 'Back to sign in',
  onBack = () => goBackOr('/'),
  children,
}: EntryActionsOptions): ReactNode {
  return (
    <>
      <FormFailure form={form} />
      <Button label={label} busy={form.sending} onPress={form.submit} />
      {children}
      <Button kind="plain" label={backLabel} onPress={onBack} />
    </>
  );
}
