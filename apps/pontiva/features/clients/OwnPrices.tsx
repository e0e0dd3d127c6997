import { noMoney } from '@pontiva/domain/money';
import type { Client, Service } from '@pontiva/queries/models';
import { useState, type ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Placeholder';
import { ItemRow } from '@/components/ui/Rows';
import { useFormats } from '@/lib/format';
import { useServices } from '../catalogue/use-catalogue';
import { openImport } from '../imports/ImportButton';
import { DiscountSheet, OwnPriceSheet } from './price-sheets';

export function OwnPrices({ client }: { client: Client }): ReactNode {
  const [services, { money }] = [useServices(client.id), useFormats()];
  const [whole, setWhole] = useState(false);
  const [editing, setEditing] = useState<Service | 'discount'>();
  const close = (): void => setEditing(undefined);
  return (
    <Card
      flush
      title="Prices"
      action={
        <Button
          kind="plain"
          label={whole ? 'Own prices only' : 'Set prices'}
          aria-expanded={whole}
          onPress={() => setWhole(!whole)}
        />
      }
    >
      <ItemRow
        title="Discount"
        caption="On every service without an own price"
        trailing={
          <AppText numeric variant="strong">
            {client.discountPercent ? `${client.discountPercent.toLocaleString()}%` : 'None'}
          </AppText>
        }
        onPress={() => setEditing('discount')}
      />
      <Loaded query={services}>
        {(all) =>
          all
            .filter(({ archived, ownPrice }) => !archived && (whole || ownPrice))
            .map((service) => (
              <ItemRow
                key={service.id}
                title={service.name}
                caption={`${service.ownPrice ? 'Own price · list' : 'List'} ${money(service.listPrice ?? noMoney)}`}
                trailing={
                  <AppText numeric variant={service.ownPrice ? 'strong' : 'body'}>
                    {money(service.price ?? noMoney)}
                  </AppText>
                }
                onPress={() => setEditing(service)}
              />
            ))
        }
      </Loaded>
      <ItemRow
        title="Import prices"
        caption="From a CSV or Excel file"
        onPress={() => openImport('client-prices')}
      />
      {editing === 'discount' && <DiscountSheet client={client} onClose={close} />}
      {typeof editing === 'object' && (
        <OwnPriceSheet client={client} service={editing} onClose={close} />
      )}
    </Card>
  );
}
