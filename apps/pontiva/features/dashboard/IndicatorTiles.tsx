import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FittedFigure } from '@/components/ui/FittedFigure';
import { Row } from '@/components/ui/Flex';
import { gutter } from '@/constants/tokens';
import { useTextScale } from '@/lib/text-size';
import { useIsPhone } from '@/lib/theme';
import type { Indicator } from './indicators';

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 2, paddingRight: 8 },
  group: { flexGrow: 1, flexShrink: 1 },
});

/** What a tile's sides take, and the least room for a letter of its label and a digit of its figure. */
const room = { sides: 26, letter: 7.5, digit: 10.5 };

/** Two groups stack when the window has less than this for each. */
const narrowestGroup = 500;

function leastWidthOf({ label, figure }: Indicator): number {
  const longestWord = Math.max(...label.split(' ').map(({ length }) => length));
  return Math.max(longestWord * room.letter, figure.length * room.digit);
}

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

function IndicatorTile({
  label,
  figure,
  paint,
  note,
  growth,
  opens,
  minWidth,
}: Indicator & { minWidth: number }): ReactNode {
  return (
    <Card onPress={() => router.push(opens)} style={[styles.tile, { minWidth }]}>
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

/** Tiles of equal width, which wrap before a figure gets too small to read. */
export function IndicatorTiles({ indicators }: { indicators: Indicator[] }): ReactNode {
  const [phone, scale, { width }] = [useIsPhone(), useTextScale(), useWindowDimensions()];
  const shown = indicators.map((indicator) => ({ ...indicator, ...(phone && indicator.brief) }));
  const needed = room.sides + scale * Math.max(...shown.map(leastWidthOf));
  const gap = phone ? 8 : 12;
  const flexBasis = Math.max(narrowestGroup * scale, shown.length * (needed + gap));
  return (
    <Row wrap gap={gap} align="stretch" style={!phone && [styles.group, { flexBasis }]}>
      {shown.map((indicator) => (
        <IndicatorTile
          key={indicator.label}
          {...indicator}
          minWidth={Math.min(needed, width - 2 * gutter)}
        />
      ))}
    </Row>
  );
}
