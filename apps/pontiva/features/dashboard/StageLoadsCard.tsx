import type { DashboardStage } from '@pontiva/queries/models';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { heightOfRows, LazyPlot } from '@/components/charts/LazyPlot';
import type { RowBar, RowsPlot } from '@/components/charts/plots';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Tappable } from '@/components/ui/Tappable';
import type { Paint } from '@/constants/palette';
import { corner, touchTarget } from '@/constants/tokens';
import { useModestScale } from '@/lib/text-size';
import { useIsPhone } from '@/lib/theme';
import { useMeasuredWidth } from '@/lib/use-measured-width';

const fullHeadingsFrom = 460;

const styles = StyleSheet.create({
  flag: {
    minHeight: touchTarget,
    justifyContent: 'center',
    flexShrink: 1,
    borderRadius: corner.field,
  },
});

/** Always in hours, so that the stages compare at a glance. */
const hoursInWords = (hours: number): string =>
  `${hours.toLocaleString(undefined, { maximumFractionDigits: hours < 1 ? 1 : 0 })} h`;

function barOf(
  { stageId, name, bottleneck }: DashboardStage,
  value: number,
  text: string,
  paint: Paint,
): RowBar {
  return {
    key: stageId,
    name,
    value,
    text,
    paint: bottleneck ? 'highlight' : paint,
    stressed: bottleneck,
  };
}

function BottleneckFlag({ stage }: { stage: DashboardStage }): ReactNode {
  const words = `Bottleneck: ${stage.name}`;
  return (
    <Tappable
      aria-label={words}
      style={styles.flag}
      onPress={() => router.push(`/orders?stageId=${stage.stageId}`)}
    >
      <Badge tone="caution" icon="warning" label={useIsPhone() ? stage.name : words} />
    </Tappable>
  );
}

export function StageLoadsCard({
  stages,
  style,
}: {
  stages: DashboardStage[];
  style?: ViewStyle;
}): ReactNode {
  const [width, onLayout] = useMeasuredWidth();
  const roomy = width >= fullHeadingsFrom * useModestScale();
  const bottleneck = stages.find((stage) => stage.bottleneck);
  const height = heightOfRows(stages.length);
  const orders: RowsPlot = {
    kind: 'rows',
    label: 'Orders in each stage',
    heading: roomy ? 'Orders now' : 'Orders',
    namesHeading: 'Stage',
    namesShare: 0.53,
    bars: stages.map((stage) => barOf(stage, stage.orders, stage.orders.toLocaleString(), 'brand')),
  };
  const hours: RowsPlot = {
    kind: 'rows',
    label: 'Average time in each stage over 30 days',
    heading: roomy ? 'Average time, 30 days' : 'Average',
    namesShare: 0,
    bars: stages.map((stage) =>
      barOf(stage, stage.averageHours, hoursInWords(stage.averageHours), 'brandSoft'),
    ),
  };
  return (
    <Card
      title="Where work waits"
      aside={bottleneck && <BottleneckFlag stage={bottleneck} />}
      style={style}
    >
      {stages.length === 0 ? (
        <AppText paint="softInk">
          Give your services stages, and this shows where orders spend their time.
        </AppText>
      ) : (
        <Row gap={0} onLayout={onLayout}>
          <View style={{ flex: roomy ? 1.4 : 1.9 }}>
            <LazyPlot plot={orders} height={height} />
          </View>
          <View style={{ flex: 1 }}>
            <LazyPlot plot={hours} height={height} />
          </View>
        </Row>
      )}
    </Card>
  );
}
