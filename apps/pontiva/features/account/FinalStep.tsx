import * as contract from '@pontiva/contract/operations/account';
import type { ReactNode } from 'react';
import { boxFor } from '@/components/form/boxes';
import { FormText } from '@/components/form/fields';
import { FormFailure } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { flashToast } from '@/lib/feedback';
import { useIsWide } from '@/lib/theme';
import { clearDevice } from '../offline/sign-out';

interface FinalStepOptions {
  label: string;
  send: (confirmation: { password: string }) => Promise<unknown>;
  farewell: string;
}

/** Asks for the password before something that ends this login. */
export function FinalStep({ label, send, farewell }: FinalStepOptions): ReactNode {
  const form = useApiForm({
    schema: contract.closeOwnLab.body,
    defaultValues: { password: '' },
    send,
    onDone: () => {
      void clearDevice();
      flashToast({ text: farewell });
    },
  });
  return (
    <Card title="Confirm that it is you">
      <FormText form={form} name="password" {...boxFor.password} />
      <FormFailure form={form} />
      <Row>
        <Button
          grow={!useIsWide()}
          kind="danger"
          label={label}
          busy={form.sending}
          onPress={form.submit}
        />
      </Row>
    </Card>
  );
}
