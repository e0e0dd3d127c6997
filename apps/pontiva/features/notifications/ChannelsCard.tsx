import type { Hearing } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { OnOff } from '@/components/ui/Toggles';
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

const styles = StyleSheet.create({ cell: { width: 52, alignItems: 'center' } });

/** A switch for each kind of notification and each channel that the server has. */
export function ChannelsCard({
  title,
  available,
  kinds,
  onChange,
  children,
}: ChannelsCardOptions): ReactNode {
  const offered = channels.filter(({ channel }) => available[channel]);
  if (offered.length === 0) return null;
  const headings = (
    <Row aria-hidden>
      {offered.map(({ name }) => (
        <View key={name} style={styles.cell}>
          <AppText variant="label" paint="softInk">
            {name}
          </AppText>
        </View>
      ))}
    </Row>
  );
  return (
    <Card title={title} action={headings}>
      <Column gap={0}>
        {kinds.map(({ type, ...chosen }) => (
          <Row key={type}>
            <Icon name={lookOfKind[type].icon} paint="softInk" />
            <AppText grow>{lookOfKind[type].name}</AppText>
            {offered.map(({ channel, name }) => (
              <View key={channel} style={styles.cell}>
                <OnOff
                  hideLabel
                  label={`${lookOfKind[type].name} by ${name.toLowerCase()}`}
                  value={chosen[channel]}
                  onChange={(wanted) => onChange({ type, [channel]: wanted })}
                />
              </View>
            ))}
          </Row>
        ))}
      </Column>
      {children}
    </Card>
  );
}
