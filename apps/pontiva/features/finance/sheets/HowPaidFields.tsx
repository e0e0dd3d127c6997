import { wayToPayNames } from '@pontiva/domain/ledger';
import { waysToPay } from '@pontiva/domain/vocabulary';
import type { ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { FormPicker, FormText } from '@/components/form/fields';
import type { ApiForm } from '@/components/form/use-api-form';
import { Row } from '@/components/ui/Flex';

const methodChoices = waysToPay.map((value) => ({ value, label: wayToPayNames[value] }));

interface HowPaidOptions<Values extends FieldValues, Checked> {
  form: ApiForm<Values, Checked>;
  names: [method: FieldPath<Values>, reference: FieldPath<Values>];
}

export function HowPaidFields<Values extends FieldValues, Checked>({
  form,
  names: [method, reference],
}: HowPaidOptions<Values, Checked>): ReactNode {
  return (
    <Row align="flex-start">
      <FormPicker grow form={form} name={method} label="Method" choices={methodChoices} />
      <FormText grow form={form} name={reference} label="Reference" placeholder="Optional" />
    </Row>
  );
}
