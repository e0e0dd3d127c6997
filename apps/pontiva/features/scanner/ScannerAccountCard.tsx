import * as api from '@pontiva/contract/operations/scanner';
import type { ScannerLink } from '@pontiva/queries/models';
import { linkScanner, useCheckScanner, useUnlinkScanner } from '@pontiva/queries/scanner';
import type { ReactNode } from 'react';
import { FormText } from '@/components/form/fields';
import { SavingNotice } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Fact } from '@/components/ui/Rows';
import { askFirst } from '@/lib/feedback';
import { useFormats } from '@/lib/format';
import { presentTrouble } from './ScannerTrouble';

const title = 'Scanner account';

function LinkForm(): ReactNode {
  const form = useApiForm({
    schema: api.linkScanner.body,
    defaultValues: { accountKey: '' },
    send: (values) => linkScanner(values),
  });
  return (
    <Card title={title} aside={<Badge label="Not linked" />}>
      <AppText paint="softInk">
        Link the lab's account at the scanner service, and new scans arrive within a minute or two.
      </AppText>
      <FormText
        form={form}
        name="accountKey"
        label="Secret key"
        hint="From the account's settings at the scanner service."
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
      />
      <SavingNotice form={form} />
      <Row>
        <Button
          icon="link-outline"
          label="Link account"
          busy={form.sending}
          onPress={form.submit}
        />
      </Row>
    </Card>
  );
}

function LinkedScanner({ account }: { account: NonNullable<ScannerLink['account']> }): ReactNode {
  const { checking, lastGoodPollAt, lastError, lastErrorAt } = account;
  const [{ moment }, check, unlink] = [useFormats(), useCheckScanner(), useUnlinkScanner()];
  const failing = presentTrouble(account) !== null;

  async function askToUnlink(): Promise<void> {
    const agreed = await askFirst({
      title: 'Unlink the scanner account?',
      text: 'Its new scans stop arriving. Those that you have stay.',
      yes: 'Unlink',
      destructive: true,
    });
    if (agreed) unlink.mutate();
  }

  return (
    <Card
      title={title}
      aside={
        failing ? <Badge tone="caution" label="Retrying" /> : <Badge tone="done" label="Linked" />
      }
    >
      <Fact label="Last good check" value={lastGoodPollAt ? moment(lastGoodPollAt) : 'None yet'} />
      <Fact label="Last error" value={lastErrorAt ? moment(lastErrorAt) : 'None'} />
      {lastError && <Notice tone={failing ? 'caution' : 'quiet'} text={lastError} />}
      <Row wrap>
        <Button
          icon="refresh"
          label="Check now"
          busy={checking || check.isPending}
          onPress={() => check.mutate()}
        />
        <Button
          kind="outlined"
          label="Unlink account"
          busy={unlink.isPending}
          onPress={() => void askToUnlink()}
        />
      </Row>
    </Card>
  );
}

export function ScannerAccountCard({ link }: { link: ScannerLink }): ReactNode {
  if (link.available) return link.account ? <LinkedScanner account={link.account} /> : <LinkForm />;
  return (
    <Card title={title} aside={<Badge label="Not set up" />}>
      <AppText paint="softInk">
        This server is not connected to a scanner service. Whoever runs it can connect one. Scans
        still arrive when you add their files to the Scan inbox, or a program sends them with an
        intake key.
      </AppText>
    </Card>
  );
}
