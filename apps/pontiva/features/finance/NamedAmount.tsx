import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Amount } from '@/components/ui/Amount';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import { useModestScale } from '@/lib/text-size';

const styles = StyleSheet.create({ row: { rowGap: 0 }, amount: { marginLeft: 'auto' } });
const narrowestName = 140;

/** The first line of a record's card. A large amount drops below the name rather than squeeze it. */
export function NamedAmount({
  name,
  ...amount
}: { name: string } & ComponentProps<typeof Amount>): ReactNode {
  return (
    <Row wrap align="baseline" style={styles.row}>
      <AppText
        grow
        variant="strong"
        numberOfLines={2}
        style={{ minWidth: narrowestName * useModestScale() }}
      >
        {name}
      </AppText>
      <Amount {...amount} style={styles.amount} />
    </Row>
  );
}
