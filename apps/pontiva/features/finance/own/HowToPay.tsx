import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useIdentity } from '@/lib/login/state';

export function HowToPay(): ReactNode {
  const { paymentInstructions } = useIdentity().lab;
  if (!paymentInstructions) return null;
  return (
    <Card title="How to pay">
      <AppText selectable>{paymentInstructions}</AppText>
    </Card>
  );
}
