import { formerMemberName } from '@pontiva/domain/accounts';
import { requestDeletion } from '@pontiva/queries/account';
import type { OwnLab } from '@pontiva/queries/models';
import { useState, type ReactNode } from 'react';
import { Page } from '@/components/page/Page';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Loaded } from '@/components/ui/Placeholder';
import { ItemRow } from '@/components/ui/Rows';
import { Segments } from '@/components/ui/Segments';
import { useIdentity } from '@/lib/login/state';
import { ClosingFacts } from './ClosingFacts';
import { FinalStep } from './FinalStep';
import { HandOver } from './HandOver';
import { OwnDataRow } from './OwnDataRow';
import { useErasureDay } from './use-erasure-day';
import { useLabSwitch, useOwnLabs } from './use-own-labs';

const fates = [
  { value: 'hand over', label: 'Hand it over' },
  { value: 'close', label: 'Close it' },
];

function DeletionStep({ closeLab = false }: { closeLab?: boolean }): ReactNode {
  return (
    <FinalStep
      label={closeLab ? 'Close the lab and delete my account' : 'Delete my account'}
      send={({ password }) => requestDeletion({ password, closeLab })}
      farewell={`Your account will be erased on ${useErasureDay()}.`}
    />
  );
}

function OnlyAdminSteps({ name }: OwnLab): ReactNode {
  const [fate, setFate] = useState('hand over');
  return (
    <>
      <Card title="First, the lab">
        <AppText paint="softInk">
          You are the only admin of {name}, and it can't run without one.
        </AppText>
        <Segments label="What becomes of the lab" choices={fates} value={fate} onChange={setFate} />
        {fate === 'hand over' && <HandOver />}
      </Card>
      {fate === 'close' && (
        <>
          <ClosingFacts />
          <DeletionStep closeLab />
        </>
      )}
    </>
  );
}

function RemainingSteps({ labs }: { labs: OwnLab[] }): ReactNode {
  const [{ lab }, switching] = [useIdentity(), useLabSwitch()];
  const dependent = labs.filter(({ onlyAdmin, closedAt }) => onlyAdmin && !closedAt);
  const elsewhere = dependent.find(({ id }) => id !== lab.id);
  if (elsewhere)
    return (
      <Notice
        text={`You are the only admin of ${elsewhere.name}. Hand it over or close it first.`}
        action={
          <Button
            kind="plain"
            label="Switch to it"
            onPress={() => switching.mutate(elsewhere.id)}
          />
        }
      />
    );
  return dependent[0] ? <OnlyAdminSteps {...dependent[0]} /> : <DeletionStep />;
}

export function DeletionPage(): ReactNode {
  return (
    <Page
      narrow
      parent="/settings"
      title="Delete your account"
      subtitle={useIdentity().account.email}
    >
      <Card flush title="What happens">
        <ItemRow
          icon="log-out-outline"
          title="You are signed out everywhere"
          caption="In every lab, and your notifications stop."
        />
        <ItemRow
          icon="calendar-outline"
          title={`Your profile is erased on ${useErasureDay()}`}
          caption="Sign in before then if you change your mind."
        />
        <ItemRow
          icon="receipt-outline"
          title="Labs keep their orders and invoices"
          caption={`Your name there becomes “${formerMemberName}”.`}
        />
        <OwnDataRow />
      </Card>
      <Loaded query={useOwnLabs()}>{(labs) => <RemainingSteps labs={labs} />}</Loaded>
    </Page>
  );
}
