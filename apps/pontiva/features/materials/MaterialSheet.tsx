import * as api from '@pontiva/contract/operations/materials';
import { recordMaterial, useSuggestMaterials } from '@pontiva/queries/materials';
import type { MaterialLot } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormText } from '@/components/form/fields';
import { SheetForm } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { Card } from '@/components/ui/Card';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { ItemRow } from '@/components/ui/Rows';
import { steadily } from '@/lib/cache/paging';
import { dotted } from '@/lib/format';
import type { OrderSheetOptions } from '../orders/order-sheet';

const lotInWords = ({ material, lot }: MaterialLot): string => dotted(material, lot);

export function MaterialSheet({ order, onClose }: OrderSheetOptions): ReactNode {
  const form = useApiForm({
    schema: api.recordMaterial.body,
    defaultValues: { material: '', lot: '' },
    send: (used) => recordMaterial(order.id, used),
    onDone: onClose,
  });
  const material = useWatch({ control: form.control, name: 'material' });
  const recent = useSuggestMaterials({ q: material }, steadily);
  const recorded = order.materials.map(lotInWords);
  const suggestions =
    recent.data?.lots.filter((used) => !recorded.includes(lotInWords(used))) ?? [];

  function take(suggestion: MaterialLot): void {
    for (const name of ['material', 'lot'] as const)
      form.setValue(name, suggestion[name], { shouldDirty: true, shouldValidate: true });
  }

  return (
    <SheetForm
      tall
      title={`Add a material to #${order.number}`}
      form={form}
      submitLabel="Save material"
      onClose={onClose}
    >
      <FormText form={form} name="material" label="Material" hint="Its maker and product name." />
      <FormText
        form={form}
        name="lot"
        label="Lot number"
        hint="It will be suggested on later orders."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <FieldFrame label="Used lately">
          <Card flush>
            {suggestions.map((suggestion) => (
              <ItemRow
                key={lotInWords(suggestion)}
                title={suggestion.material}
                caption={`Lot ${suggestion.lot}`}
                onPress={() => take(suggestion)}
              />
            ))}
          </Card>
        </FieldFrame>
      )}
    </SheetForm>
  );
}
