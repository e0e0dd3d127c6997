import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Page } from '@/components/page/Page';
import { ActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import { AddButton } from '@/components/ui/AddButton';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { Segments } from '@/components/ui/Segments';
import { useIsOnline } from '@/lib/connection';
import { useUrlValues } from '@/lib/navigation';
import { useIsPhone, useIsWide } from '@/lib/theme';
import { importAction } from '../imports/ImportButton';
import { WithinGutters } from './WithinGutters';
import { BalancesTab } from './lists/BalancesTab';
import { EntriesTab } from './lists/EntriesTab';
import { entryUrlNames } from './lists/use-entry-list';
import { OfflineNote } from './OfflineNote';
import { EntrySheet } from './sheets/EntrySheet';
import { MonthlySheet } from './sheets/MonthlySheet';
import { ReceiptSheet } from './sheets/ReceiptSheet';

const tabChoices = [
  { value: 'receivables', label: 'Receivables' },
  { value: 'payables', label: 'Payables' },
  { value: 'balances', label: 'Client balances' },
] as const;

const noFilters = Object.fromEntries([...entryUrlNames, 'show'].map((name) => [name, undefined]));

const otherPages: MenuAction[] = [
  {
    label: 'Payments',
    icon: 'swap-vertical-outline',
    onPress: () => router.push('/finance/payments'),
  },
  {
    label: 'Month end',
    icon: 'calendar-outline',
    onPress: () => router.push('/finance/month-end'),
  },
];

export function BooksPage(): ReactNode {
  const [wide, phone, online] = [useIsWide(), useIsPhone(), useIsOnline()];
  const [url, setUrl] = useUrlValues<'tab' | 'clientId'>();
  const [sheet, setSheet] = useState<'entry' | 'receipt' | 'monthly'>();
  const close = (): void => setSheet(undefined);
  const tab = tabChoices.find(({ value }) => value === url.tab)?.value ?? 'receivables';
  const kind = tab === 'payables' ? 'payable' : 'receivable';

  const monthly: MenuAction = {
    label: 'Monthly payables',
    icon: 'repeat-outline',
    onPress: () => setSheet('monthly'),
  };
  const links =
    kind === 'payable'
      ? [monthly, ...otherPages]
      : [...otherPages, importAction('open-invoices', 'Import')];
  const adding = { label: `Add ${kind}`, disabled: !online, onPress: () => setSheet('entry') };
  const mainAction =
    kind === 'payable' ? (
      <Button {...adding} grow={!wide} icon="add" />
    ) : (
      <Button
        label="Receive payment"
        grow={!wide}
        icon="cash-outline"
        disabled={!online}
        onPress={() => setSheet('receipt')}
      />
    );
  const segments = (
    <Segments
      label="Finance"
      choices={tabChoices}
      value={tab}
      onChange={(chosen) => setUrl({ ...noFilters, tab: chosen })}
    />
  );
  const tabs = (
    <WithinGutters>
      {!phone ? (
        <Row wrap justify="space-between">
          {segments}
          <Row>
            {links.map((link) => (
              <Button key={link.label} kind="plain" {...link} />
            ))}
          </Row>
        </Row>
      ) : (
        segments
      )}
      <OfflineNote />
    </WithinGutters>
  );

  return (
    <Page
      title="Finance"
      scrolls={false}
      footer={!wide && mainAction}
      actions={
        <>
          {kind === 'receivable' && <AddButton {...adding} />}
          {wide && mainAction}
          {phone && <ActionMenu actions={links} />}
        </>
      }
    >
      {tabs}
      {tab === 'balances' ? <BalancesTab /> : <EntriesTab key={kind} kind={kind} />}
      {sheet === 'entry' && <EntrySheet kind={kind} onClose={close} />}
      {sheet === 'receipt' && <ReceiptSheet clientId={url.clientId} onClose={close} />}
      {sheet === 'monthly' && <MonthlySheet onClose={close} />}
    </Page>
  );
}
