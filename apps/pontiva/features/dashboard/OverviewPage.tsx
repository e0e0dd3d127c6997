import { minuteMs } from '@pontiva/domain/calendar';
import { useReadDashboard } from '@pontiva/queries/dashboard';
import type { LabOverview } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Page } from '@/components/page/Page';
import { AddButton } from '@/components/ui/AddButton';
import { Row } from '@/components/ui/Flex';
import { Loaded } from '@/components/ui/Placeholder';
import { useFormats } from '@/lib/format';
import { useIsPhone, useIsWide } from '@/lib/theme';
import { startNewOrder } from '../orders/open-order';
import { UnchargedRemakes } from '../rework/UnchargedRemakes';
import { FirstStepsCard } from './FirstStepsCard';
import { moneyIndicators, revenueIndicator, workIndicators } from './indicators';
import { IndicatorTiles } from './IndicatorTiles';
import { RunningRevenueCard } from './RunningRevenueCard';
import { StageLoadsCard } from './StageLoadsCard';
import { UrgentOrders } from './UrgentOrders';

const styles = StyleSheet.create({
  stages: { flex: 11 },
  revenue: { flex: 8 },
});

function OnWideScreen({ overview }: { overview: LabOverview }): ReactNode {
  const formats = useFormats();
  const { firstSteps } = overview;
  return (
    <>
      <Row wrap gap={12} align="stretch">
        <IndicatorTiles indicators={workIndicators(overview)} />
        <IndicatorTiles
          indicators={[...moneyIndicators(overview, formats), revenueIndicator(overview, formats)]}
        />
      </Row>
      <Row gap={16} align="stretch">
        {firstSteps.order ? (
          <StageLoadsCard stages={overview.stages} style={styles.stages} />
        ) : (
          <FirstStepsCard taken={firstSteps} style={styles.stages} />
        )}
        <RunningRevenueCard overview={overview} style={styles.revenue} />
      </Row>
      {firstSteps.order && <UrgentOrders />}
    </>
  );
}

function OnPhone({ overview }: { overview: LabOverview }): ReactNode {
  const formats = useFormats();
  const started = overview.firstSteps.order;
  return (
    <>
      {!started && <FirstStepsCard taken={overview.firstSteps} />}
      <IndicatorTiles indicators={workIndicators(overview)} />
      {started && <StageLoadsCard stages={overview.stages} />}
      <IndicatorTiles indicators={moneyIndicators(overview, formats)} />
      <IndicatorTiles indicators={[revenueIndicator(overview, formats)]} />
      {started && <UrgentOrders />}
      {started && <RunningRevenueCard overview={overview} />}
    </>
  );
}

export function OverviewPage(): ReactNode {
  const { today, fullDay } = useFormats();
  // A screen that is left on overnight moves on to the new day.
  const query = useReadDashboard({
    query: { refetchInterval: ({ state }) => state.data?.today !== today && minuteMs },
  });
  const wide = useIsWide();
  const Arranged = useIsPhone() ? OnPhone : OnWideScreen;
  return (
    <Page
      title="Dashboard"
      subtitle={fullDay(query.data?.today ?? today)}
      actions={!wide && <AddButton label="New order" onPress={startNewOrder} />}
    >
      <UnchargedRemakes />
      <Loaded query={query}>{(overview) => <Arranged overview={overview} />}</Loaded>
    </Page>
  );
}
