import { limits } from '@pontiva/contract/limits';
import type { ReactNode } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { LineCard } from './LineCard';
import { blankLine, type LineValues } from './order-values';
import { usePricedLines, type PricingBasis } from './use-priced-lines';

/** Edits the `lines` of the form whose FormProvider is around it. */
export function LinesEditor(basis: PricingBasis): ReactNode {
  // A line has an `id` of its own, so the list's keys go by another name.
  const { fields, append, remove } = useFieldArray<{ lines: LineValues[] }, 'lines', 'key'>({
    name: 'lines',
    keyName: 'key',
  });
  const { errors } = useFormState<{ lines: LineValues[] }>({ name: 'lines' });
  const lines = usePricedLines(basis);
  const refusal = errors.lines?.message ?? errors.lines?.root?.message;

  return (
    <Column>
      {fields.map(({ key }, index) => (
        <LineCard
          key={key}
          index={index}
          clientId={basis.clientId}
          standardPrice={lines[index]?.standardPrice}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {refusal ? <Notice tone="alarm" text={refusal} /> : null}
      {fields.length < limits.orderLines && (
        <Button
          kind="outlined"
          icon="add"
          label="Add another service"
          onPress={() => append(blankLine, { focusName: `lines.${fields.length}.serviceId` })}
        />
      )}
    </Column>
  );
}
