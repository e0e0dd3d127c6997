import { useSendTrialMail } from '@pontiva/queries/account';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ItemRow } from '@/components/ui/Rows';
import { flashToast } from '@/lib/feedback';
import { useIdentity } from '@/lib/login/state';
import { useServerFacts } from '@/lib/use-server-facts';
import { openImport } from '../imports/ImportButton';
import { LabExportRow } from './LabExportRow';

function MailRow(): ReactNode {
  const [{ account }, { sendsMail }] = [useIdentity(), useServerFacts()];
  const trial = useSendTrialMail({
    // A mail server that doesn't answer is given up on only after minutes.
    request: { timeout: 0 },
    mutation: { onSuccess: () => flashToast({ text: `Test mail sent to ${account.email}.` }) },
  });
  return (
    <ItemRow
      icon="paper-plane-outline"
      title="Mail"
      caption={
        sendsMail
          ? 'Check that it goes out'
          : 'Mail is not set up. Whoever runs the server can add it.'
      }
      trailing={
        sendsMail && (
          <Button
            kind="plain"
            label="Send a test"
            busy={trial.isPending}
            onPress={() => trial.mutate()}
          />
        )
      }
    />
  );
}

export function AdminGroup(): ReactNode {
  return (
    <Card flush title="Lab">
      <ItemRow
        icon="business-outline"
        title="Lab settings"
        caption="Working days, logo and what invoices say"
        onPress={() => router.push('/settings/lab')}
      />
      <ItemRow
        icon="scan-outline"
        title="Scanner link"
        caption="Let scans arrive as orders"
        onPress={() => router.push('/settings/scanner')}
      />
      <MailRow />
      <ItemRow
        icon="cloud-upload-outline"
        title="Import"
        caption="Clients, prices, debts, open orders and your own numbers"
        onPress={() => openImport()}
      />
      <LabExportRow />
      <ItemRow
        icon="lock-closed-outline"
        title="Close the lab"
        caption="Lock everyone out"
        onPress={() => router.push('/settings/close-lab')}
      />
    </Card>
  );
}
