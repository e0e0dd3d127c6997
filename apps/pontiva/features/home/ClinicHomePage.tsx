import { useReadClient } from '@pontiva/queries/clients';
import type { ReactNode } from 'react';
import { Page } from '@/components/page/Page';
import { Column, Row } from '@/components/ui/Flex';
import { useIdentity } from '@/lib/login/state';
import { useTextScale } from '@/lib/text-size';
import { useIsPhone } from '@/lib/theme';
import { OwnBalanceCard } from '../finance/OwnBalanceCard';
import { UnansweredTryIns } from '../rework/try-in-callouts';
import { UnpaidInvoicesCard } from './UnpaidInvoicesCard';
import { WorkInTheLab } from './WorkInTheLab';

export function ClinicHomePage(): ReactNode {
  const [{ member, lab }, twoColumns] = [useIdentity(), !useIsPhone()];
  const sideWidth = 340 * useTextScale();
  const clinic = useReadClient(member.clientId ?? '').data;
  return (
    <Page title={clinic?.clinicName ?? 'Home'} subtitle={`Your work at ${lab.name}`}>
      {twoColumns ? (
        <Row gap={24} align="flex-start">
          <Column grow>
            <UnansweredTryIns />
            <WorkInTheLab />
          </Column>
          <Column style={{ width: sideWidth }}>
            <OwnBalanceCard />
            <UnpaidInvoicesCard />
          </Column>
        </Row>
      ) : (
        <>
          <OwnBalanceCard />
          <UnansweredTryIns />
          <WorkInTheLab />
          <UnpaidInvoicesCard />
        </>
      )}
    </Page>
  );
}
