import type { Hearing } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row, Rule } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { OnOff } from '@/components/ui/Toggles';
import { modestTextScale } from '@/constants/tokens';
import { useModestScale, useTextScale } from '@/lib/text-size';
import { lookOfKind } from './kinds';

type KindChoice = Hearing['kinds'][number];

interface ChannelsCardOptions extends Pick<Hearing, 'available' | 'kinds'> {
  title: string;
  onChange: (changed: Pick<KindChoice, 'type'> & Partial<KindChoice>) => void;
  children?: ReactNode;
}

const channels = [
  { channel: 'push', name: 'Push' },
  { channel: 'mail', name: 'E-mail' },
] as const;

const styles = StyleSheet.create({
  cell: { alignItems: 'center' },
  stacked: { paddingBottom: 12 },
});

/** A switch for each kind of notification and each channel that the server has. */
export function ChannelsCard({
  title,
  available,
  kinds,
  onChange,
  children,
}: ChannelsCardOptions): ReactNode {
  // Under large text the columns have no room for headings, so each switch is named beside it.
  const named = useTextScale() > modestTextScale;
  const cell = [styles.cell, { width: 52 * useModestScale() }];
  const offered = channels.filter(({ channel }) => available[channel]);
  if (offered.length === 0) return null;
  const headings = (
    <Row aria-hidden>
      {offered.map(({ name }) => (
        <View key={name} style={cell}>
          <AppText variant="label" paint="softInk">
            {name}
          </AppText>
        </View>
      ))}
    </Row>
  );
  const switchOf = (kind: KindChoice, { channel, name }: (typeof channels)[number]): ReactNode => (
    <OnOff
      hideLabel={!named}
      label={`${lookOfKind[kind.type].name} by ${name.toLowerCase()}`}
      value={kind[channel]}
      onChange={(wanted) => onChange({ type: kind.type, [channel]: wanted })}
    />
  );
  const stackOf = (kind: KindChoice): ReactNode => (
    <Column key={kind.type} gap={4} style={styles.stacked}>
      <Rule />
      {offered.map((way) => (
        <View key={way.channel}>{switchOf(kind, way)}</View>
      ))}
    </Column>
  );
  const rowOf = (kind: KindChoice): ReactNode => (
    <Row key={kind.type} wrap={false}>
      <Icon name={lookOfKind[kind.type].icon} paint="softInk" />
      <AppText style={{ flex: 1 }}>{lookOfKind[kind.type].name}</AppText>
      {offered.map((way) => (
        <View key={way.channel} style={cell}>
          {switchOf(kind, way)}
        </View>
      ))}
    </Row>
  );
  return (
    <Card title={title} aside={!named && headings}>
      <Column gap={0}>{kinds.map(named ? stackOf : rowOf)}</Column>
      {children}
    </Card>
  );
}
