import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useIdentity } from '@/lib/login/state';

/** Stands where an admin is about to send a document that would not say how to pay. */
export function PaymentInstructionsPrompt(): ReactNode {
  if (useIdentity().lab.paymentInstructions) return null;
  return (
    <Notice
      tone="open"
      text="Your invoices and statements don't say how to pay you yet."
      action={
        <Button
          kind="plain"
          label="Add details"
          onPress={() => router.push('/settings/lab?field=paymentInstructions')}
        />
      }
    />
  );
}
