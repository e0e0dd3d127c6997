import { isAboveZero, type Money } from '@pontiva/domain/money';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Column, Rule } from '@/components/ui/Flex';
import { useIdentity } from '@/lib/login/state';

/** The last part of a card that shows something owed. */
export function HowToPay({ owed }: { owed: Money | undefined }): ReactNode {
  const { paymentInstructions } = useIdentity().lab;
  if (!paymentInstructions || !owed || !isAboveZero(owed)) return null;
  return (
    <>
      <Rule />
      <Column gap={2}>
        <AppText variant="label" paint="softInk">
          How to pay
        </AppText>
        <AppText selectable>{paymentInstructions}</AppText>
      </Column>
    </>
  );
}
