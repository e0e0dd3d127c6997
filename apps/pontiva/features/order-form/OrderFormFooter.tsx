import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { SavingNotice } from '@/components/form/SheetForm';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/lib/connection';
import { useFormats } from '@/lib/format';
import { useIdentity } from '@/lib/login/state';
import { useTextScale } from '@/lib/text-size';
import { numbersInWords } from '../orders/order-words';
import type { OrderFormState } from './order-values';
import { RunningTotal } from './RunningTotal';
import { useDraftWarnings } from './use-draft-warnings';
import type { PricingBasis } from './use-priced-lines';

interface OrderFormFooterOptions extends PricingBasis {
  form: OrderFormState;
  submitLabel: string;
  notice: ReactNode;
}

/** The field at fault may have scrolled out of sight. */
function whereToLook(errors: OrderFormState['formState']['errors']): string | undefined {
  const line = errors.lines?.findIndex?.(Boolean) ?? -1;
  if (line > 0) return `Check line ${line + 1}, and any other field marked in red.`;
  return Object.keys(errors).length > 0 ? 'Check the fields marked in red.' : undefined;
}

export function OrderFormFooter({
  form,
  submitLabel,
  notice,
  ...basis
}: OrderFormFooterOptions): ReactNode {
  // Large text or a keyboard must not let them push the form or its button out of view.
  const noticesHeight = 0.3 * useWindowDimensions().height;
  const [online, complaint] = [useIsOnline(), whereToLook(form.formState.errors)];
  return (
    <Column grow gap={0}>
      <ScrollView
        style={{ maxHeight: noticesHeight }}
        contentContainerStyle={{ gap: 8 }}
        keyboardShouldPersistTaps="handled"
      >
        {complaint ? <Notice tone="alarm" text={complaint} /> : null}
        <SavingNotice form={form} />
        {notice}
        <Warnings orderId={basis.edited?.id} />
        {/* Leaves a gap under the notices, and none if there are none. */}
        <View />
      </ScrollView>
      <Row justify="space-between" gap={12}>
        <RunningTotal {...basis} />
        <Button
          label={submitLabel}
          busy={form.sending}
          disabled={!online}
          onPress={form.submit}
          grow
          style={{ maxWidth: 220 * useTextScale() }}
        />
      </Row>
    </Column>
  );
}

/** They stand by the button, where they are seen in time and move no field from under a finger. */
function Warnings({ orderId }: { orderId: string | undefined }): ReactNode {
  const { money } = useFormats();
  const {
    overCreditLimit,
    overBy,
    sameReferenceAs = [],
    trayHeldBy = [],
  } = useDraftWarnings(orderId) ?? {};
  const who = useIdentity().member.role === 'client' ? 'your clinic' : 'the client';
  const sentences = [
    overCreditLimit &&
      `With this order, ${who} is ${overBy ? `${money(overBy)} ` : ''}over its credit limit.`,
    sameReferenceAs.length > 0 &&
      `This patient reference is already open as ${numbersInWords(sameReferenceAs)}.`,
    trayHeldBy.length > 0 && `That tray is in use by ${numbersInWords(trayHeldBy)}.`,
  ].filter(Boolean);
  if (sentences.length === 0) return null;
  return (
    <Column role="alert">
      <Notice icon="warning" text={sentences.join(' ')} />
    </Column>
  );
}
