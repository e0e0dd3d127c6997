import { chartSize } from '@pontiva/domain/chart-layout';
import type { Money } from '@pontiva/domain/money';
import { proposedQuantity, teethInWords } from '@pontiva/domain/teeth';
import { useState, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { FormAmount, FormNumber } from '@/components/form/fields';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { useFormats } from '@/lib/format';
import { useIdentity } from '@/lib/login/state';
import { useIsPhone } from '@/lib/theme';
import { TeethPicker } from '../teeth/TeethPicker';
import type { LineValues } from './order-values';
import { ServiceField } from './ServiceField';
import { CommonShades, ShadeField } from './ShadeField';
import { useOfferedServices } from './use-priced-lines';

interface LineCardOptions {
  index: number;
  clientId: string | undefined;
  standardPrice: Money | undefined;
  onRemove?: () => void;
}

export function LineCard({ index, clientId, standardPrice, onRemove }: LineCardOptions): ReactNode {
  const [formats, { role }] = [useFormats(), useIdentity().member];
  const { control, getValues, setValue } = useFormContext<{ lines: LineValues[] }>();
  const form = { control, submit: () => Keyboard.dismiss() };
  const service = useController({ control, name: `lines.${index}.serviceId` });
  const teeth = useController({ control, name: `lines.${index}.teeth` }).field;
  const { field: shade, fieldState: shadeState } = useController({
    control,
    name: `lines.${index}.shade`,
  });
  const services = useOfferedServices(clientId);
  // A chart never folds again, which would pull the form from under the thumb.
  const [showsChart, setShowsChart] = useState(index === 0 || !service.field.value);
  const [qtyTyped, setQtyTyped] = useState(false);

  function proposal(): number {
    const line = getValues(`lines.${index}`);
    const pricedPer = services.find(({ id }) => id === line.serviceId)?.pricedPer;
    return proposedQuantity(line.teeth ?? [], pricedPer ?? 'tooth');
  }

  /** A quantity that differs from the proposal was typed, if only when the order was first made. */
  function withProposal(change: () => void): void {
    const follows = !qtyTyped && getValues(`lines.${index}.qty`) === proposal();
    change();
    if (follows) setValue(`lines.${index}.qty`, proposal(), { shouldDirty: true });
  }

  const serviceField = (
    <ServiceField
      clientId={clientId}
      ref={service.field.ref}
      value={service.field.value}
      error={service.fieldState.error?.message}
      onChange={(id) => withProposal(() => service.field.onChange(id))}
    />
  );
  const chart = showsChart ? (
    <TeethPicker
      teeth={teeth.value ?? []}
      onChange={(picked) => withProposal(() => teeth.onChange(picked))}
    />
  ) : (
    <Button
      kind="outlined"
      endIcon="chevron-down"
      label={`Teeth: ${teethInWords(teeth.value ?? []) || 'none'}`}
      onPress={() => setShowsChart(true)}
    />
  );
  const sideBySide = !useIsPhone() && showsChart;
  return (
    <Card
      title={onRemove && `Line ${index + 1}`}
      action={
        <IconButton
          label={`Remove line ${index + 1}`}
          icon="trash-outline"
          size={20}
          paint="softInk"
          onPress={onRemove}
        />
      }
    >
      <Row wrap gap={24} align="flex-start" justify="center">
        <Column grow style={sideBySide && { minWidth: chartSize.width }}>
          {serviceField}
          {!sideBySide && chart}
          <Row align="flex-start">
            <FormNumber
              grow
              form={form}
              name={`lines.${index}.qty`}
              label="Quantity"
              onChangeText={() => setQtyTyped(true)}
            />
            <ShadeField
              error={shadeState.error?.message}
              value={shade.value}
              onChange={shade.onChange}
            />
          </Row>
          {showsChart && <CommonShades value={shade.value} onChange={shade.onChange} />}
          {role === 'admin' && (
            <FormAmount
              form={form}
              name={`lines.${index}.unitPrice`}
              label="Unit price"
              placeholder={standardPrice && formats.money(standardPrice)}
              hint="Type one only to change it for this order."
              whenEmpty={null}
            />
          )}
        </Column>
        {sideBySide && chart}
      </Row>
    </Card>
  );
}
