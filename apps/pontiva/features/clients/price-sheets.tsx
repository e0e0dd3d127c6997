import { ownPriceDraft } from '@pontiva/contract/schemas/catalogue';
import { clientDraft } from '@pontiva/contract/schemas/clients';
import { noMoney } from '@pontiva/domain/money';
import { editClient } from '@pontiva/queries/clients';
import type { Client, Service } from '@pontiva/queries/models';
import { setOwnPrice } from '@pontiva/queries/prices';
import type { ReactNode } from 'react';
import { FormAmount, FormNumber } from '@/components/form/fields';
import { SheetForm } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { useFormats } from '@/lib/format';

interface PriceSheetOptions {
  client: Client;
  onClose: () => void;
}

export function DiscountSheet({ client, onClose }: PriceSheetOptions): ReactNode {
  const form = useApiForm({
    schema: clientDraft.pick({ discountPercent: true }),
    defaultValues: client,
    send: (discount) => editClient(client.id, discount),
    onDone: onClose,
  });
  return (
    <SheetForm form={form} title="Discount" submitLabel="Save discount" onClose={onClose}>
      <FormNumber
        autoFocus
        form={form}
        name="discountPercent"
        label="Discount, %"
        inputMode="decimal"
        hint="Orders that exist already keep their prices."
      />
    </SheetForm>
  );
}

export function OwnPriceSheet({
  client,
  service,
  onClose,
}: PriceSheetOptions & { service: Service }): ReactNode {
  const listPrice = useFormats().money(service.listPrice ?? noMoney);
  const form = useApiForm({
    schema: ownPriceDraft,
    defaultValues: { price: service.ownPrice },
    send: (own) => setOwnPrice(client.id, service.id, own),
    onDone: onClose,
  });
  return (
    <SheetForm form={form} title={service.name} submitLabel="Save price" onClose={onClose}>
      <FormAmount
        autoFocus
        form={form}
        name="price"
        label="Own price"
        hint={`Per ${service.pricedPer}. Leave it empty for the list price of ${listPrice}, less any discount.`}
        whenEmpty={null}
      />
    </SheetForm>
  );
}
