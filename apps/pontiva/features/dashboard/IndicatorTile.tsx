import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FittedFigure } from '@/components/ui/FittedFigure';
import { useIsPhone } from '@/lib/theme';
import type { Indicator } from './indicators';

const styles = StyleSheet.create({
  tile: { flex: 1, minWidth: 0, gap: 2, paddingRight: 8 },
});

function Growth({ share }: { share: number }): ReactNode {
  const fell = share < 0;
  return (
    <AppText variant="label" paint={fell ? 'alarm' : 'done'}>
      {fell ? '▼' : '▲'}{' '}
      {Math.abs(share).toLocaleString(undefined, {
        style: 'percent',
        maximumFractionDigits: Math.abs(share) < 1 ? 1 : 0,
      })}{' '}
    </AppText>
  );
}

export function IndicatorTile({ brief, ...full }: Indicator): ReactNode {
  const { label, figure, paint, note, growth, opens } = { ...full, ...(useIsPhone() && brief) };
  return (
    <Card onPress={() => router.push(opens)} style={styles.tile}>
      <AppText variant="label" paint="softInk">
        {label}
      </AppText>
      <FittedFigure text={figure} paint={paint} />
      {note ? (
        <AppText variant="caption" paint="softInk">
          {growth !== undefined && <Growth share={growth} />}
          {note}
        </AppText>
      ) : null}
    </Card>
  );
}
