import { minuteMs } from '@pontiva/domain/calendar';
import { useReadDashboard } from '@pontiva/queries/dashboard';
import type { LabOverview } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Page } from '@/components/page/Page';
import { Row } from '@/components/ui/Flex';
import { Loaded } from '@/components/ui/Placeholder';
import { useFormats } from '@/lib/format';
import { useIsPhone } from '@/lib/theme';
import { FirstStepsCard } from './FirstStepsCard';
import { moneyIndicators, revenueIndicator, workIndicators, type Indicator } from './indicators';
import { IndicatorTile } from './IndicatorTile';
import { RunningRevenueCard } from './RunningRevenueCard';
import { StageLoadsCard } from './StageLoadsCard';
import { UrgentOrders } from './UrgentOrders';

const styles = StyleSheet.create({
  // Two groups of three, which stack when the window is too narrow for six.
  threeTiles: { flexGrow: 1, flexBasis: 500 },
  stages: { flex: 11 },
  revenue: { flex: 8 },
});

const tiles = (indicators: Indicator[]): ReactNode =>
  indicators.map((indicator) => <IndicatorTile key={indicator.label} {...indicator} />);

function OnWideScreen({ overview }: { overview: LabOverview }): ReactNode {
  const formats = useFormats();
  const { firstSteps } = overview;
  return (
    <>
      <Row wrap gap={12} align="stretch">
        <Row gap={12} align="stretch" style={styles.threeTiles}>
          {tiles(workIndicators(overview))}
        </Row>
        <Row gap={12} align="stretch" style={styles.threeTiles}>
          {tiles([...moneyIndicators(overview, formats), revenueIndicator(overview, formats)])}
        </Row>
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
      <Row align="stretch">{tiles(workIndicators(overview))}</Row>
      {started && <StageLoadsCard stages={overview.stages} />}
      <Row align="stretch">{tiles(moneyIndicators(overview, formats))}</Row>
      <Row>{tiles([revenueIndicator(overview, formats)])}</Row>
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
  const Arranged = useIsPhone() ? OnPhone : OnWideScreen;
  return (
    <Page title="Dashboard" subtitle={fullDay(query.data?.today ?? today)}>
      <Loaded query={query}>{(overview) => <Arranged overview={overview} />}</Loaded>
    </Page>
  );
}
