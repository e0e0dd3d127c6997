import { isAboveZero, type Money } from '@pontiva/domain/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Paint } from '@/constants/palette';
import { useFormats } from '@/lib/format';
import { useIsWide } from '@/lib/theme';
import { AppText } from './AppText';
import { Column, Row } from './Flex';

export interface Sum {
  label: string;
  /** Undefined while it loads. */
  amount?: Money;
  /** In place of an amount, for what is not money. */
  figure?: string;
  /** Its colour when it is above zero. */
  paint?: Paint;
}

const styles = StyleSheet.create({ sum: { flexGrow: 1, maxWidth: '100%' } });

/** A few labelled amounts side by side. Large ones wrap to a line of their own. */
export function Sums({ sums }: { sums: Sum[] }): ReactNode {
  const [{ money }, wide] = [useFormats(), useIsWide()];
  return (
    <Row wrap gap={12} align="flex-start">
      {sums.map(({ label, amount, figure = '–', paint }) => (
        <Column key={label} role="group" aria-label={label} gap={2} style={styles.sum}>
          <AppText variant="label" paint="softInk">
            {label}
          </AppText>
          <AppText
            variant={wide || sums.length < 3 ? 'figure' : 'heading'}
            paint={amount && isAboveZero(amount) ? paint : undefined}
          >
            {amount ? money(amount) : figure}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}
