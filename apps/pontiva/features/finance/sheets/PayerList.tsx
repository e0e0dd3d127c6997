import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ChoiceList, type Choice } from '@/components/ui/ChoiceList';
import { Placeholder, Unloaded, type Reading } from '@/components/ui/Placeholder';
import { gutter } from '@/constants/tokens';
import { noClients } from '../lists/empty-lists';
import type { ReceiptForm } from './SpreadFields';

const styles = StyleSheet.create({ padded: { paddingHorizontal: gutter, paddingBottom: 8 } });

export function PayerList({
  form,
  payers,
}: {
  form: ReceiptForm;
  payers: Reading<Choice[]>;
}): ReactNode {
  const { error } = useController({ control: form.control, name: 'clientId' }).fieldState;
  if (!payers.data)
    return (
      <View style={styles.padded}>
        <Unloaded query={payers} />
      </View>
    );
  if (payers.data.length === 0) return <Placeholder {...noClients} />;
  return (
    <>
      <View style={styles.padded}>
        <AppText role={error && 'alert'} variant="label" paint={error ? 'alarm' : 'softInk'}>
          {error ? 'First choose who paid.' : 'Who paid?'}
        </AppText>
      </View>
      <ChoiceList
        label="Who paid?"
        choices={payers.data}
        value={null}
        onChange={(id) => form.setValue('clientId', id, { shouldValidate: true })}
      />
    </>
  );
}
