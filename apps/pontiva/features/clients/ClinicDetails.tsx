import type { Client } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Rule } from '@/components/ui/Flex';
import { Fact } from '@/components/ui/Rows';
import { flashToast } from '@/lib/feedback';
import { counted } from '@/lib/format';

function reach(address: string): void {
  Linking.openURL(address).catch(() =>
    flashToast({ text: 'This device has no app for that.', failed: true }),
  );
}

export function ClinicDetails({ client }: { client: Client }): ReactNode {
  const { contactName, phone, email, address, taxId, termsDays, preferences } = client;
  const ways = (
    <>
      {phone !== null && (
        <IconButton
          label="Call the clinic"
          icon="call-outline"
          paint="brand"
          size={20}
          onPress={() => reach(`tel:${phone.replace(/[^\d+]/g, '')}`)}
        />
      )}
      {email !== null && (
        <IconButton
          label="Write to the clinic"
          icon="mail-outline"
          paint="brand"
          size={20}
          onPress={() => reach(`mailto:${email}`)}
        />
      )}
    </>
  );
  return (
    <Card title="Details" action={ways}>
      <Fact label="Contact" value={contactName || 'None'} />
      <Fact label="Phone" value={phone} />
      <Fact label="E-mail" value={email} />
      <Fact label="Address" value={address} />
      <Fact label="Tax ID" value={taxId} />
      {termsDays !== undefined && <Fact label="Payment terms" value={counted(termsDays, 'day')} />}
      <Rule />
      <Column gap={4}>
        <AppText paint="softInk">Standing preferences</AppText>
        <AppText selectable>{preferences ?? 'None noted'}</AppText>
      </Column>
    </Card>
  );
}
