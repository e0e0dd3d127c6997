import { priceListChange } from '@pontiva/contract/schemas/catalogue';
import { noMoney } from '@pontiva/domain/money';
import { raisedBy } from '@pontiva/domain/pricing';
import { changePriceList } from '@pontiva/queries/prices';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormNumber, FormOnOff } from '@/components/form/fields';
import { SheetForm } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { Amount } from '@/components/ui/Amount';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { flashToast } from '@/lib/feedback';
import { counted } from '@/lib/format';
import { useTextScale } from '@/lib/text-size';
import { useServices } from './use-catalogue';

const styles = StyleSheet.create({
  line: { rowGap: 0 },

  raised: { minWidth: 64 },
});

export function PriceRiseSheet({ onClose }: { onClose: () => void }): ReactNode {
  const scale = useTextScale();
  const offered = useServices().data?.filter(({ archived }) => !archived) ?? [];
  const form = useApiForm({
    schema: priceListChange,
    defaultValues: { percent: '', clientPricesToo: false },
    send: (change) => changePriceList(change),
    onDone: ({ changed }) => {
      onClose();
      flashToast({ text: `${counted(changed, 'price')} changed.` });
    },
  });
  const typed = useWatch({ control: form.control, name: 'percent' });
  const percent = priceListChange.shape.percent.safeParse(typed).data ?? 0;
  return (
    <SheetForm
      form={form}
      width={520}
      title="Raise prices"
      submitLabel="Apply new prices"
      onClose={onClose}
    >
      <FormNumber
        autoFocus
        form={form}
        name="percent"
        label="Raise by, %"
        // A phone's decimal pad has no minus.
        inputMode="text"
        hint="A minus lowers them. Orders that exist already keep their prices."
      />
      <FormOnOff form={form} name="clientPricesToo" label="Raise clients' own prices too" />
      <Card title="Preview">
        {offered.length === 0 && <AppText paint="softInk">No service is on offer yet.</AppText>}
        {offered.map(({ id, name, price = noMoney }) => (
          <Row key={id} wrap justify="flex-end" style={styles.line}>
            <AppText numberOfLines={2} style={{ flexGrow: 1, flexBasis: 96 * scale }}>
              {name}
            </AppText>
            <Amount variant="body" paint="softInk" value={price} />
            <Row>
              <Icon name="arrow-forward" size={14} paint="softInk" />
              <Amount value={raisedBy(price, percent)} style={styles.raised} />
            </Row>
          </Row>
        ))}
      </Card>
    </SheetForm>
  );
}
