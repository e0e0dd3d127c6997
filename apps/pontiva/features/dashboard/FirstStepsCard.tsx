import type { FirstSteps } from '@pontiva/queries/models';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { AppText, Heading } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { StepDashes } from '@/components/ui/Progress';
import { ItemRow } from '@/components/ui/Rows';
import { gutter } from '@/constants/tokens';
import { ImportButton } from '../imports/ImportButton';

const setUpSteps = [
  {
    adds: 'service',
    title: 'Add a service',
    caption: 'Its price, lead time and stages',
    icon: 'construct-outline',
    path: '/services',
  },
  {
    adds: 'client',
    title: 'Add a client',
    caption: 'A clinic that sends you work',
    icon: 'business-outline',
    path: '/clients',
  },
  {
    adds: 'team',
    title: 'Invite your team',
    caption: 'Technicians and clinics join by code',
    icon: 'people-outline',
    path: '/team',
  },
] as const;

const firstOrder = { title: 'Create your first order', path: '/orders/new' };

export function FirstStepsCard({
  taken,
  style,
}: {
  taken: FirstSteps;
  style?: ViewStyle;
}): ReactNode {
  // A lab of one has nobody to invite, so that step never stands before the first order.
  const next = setUpSteps.find(({ adds }) => adds !== 'team' && !taken[adds]) ?? firstOrder;
  return (
    <Card style={style}>
      <Column gap={0}>
        <Heading>Set up your lab</Heading>
        <AppText paint="softInk">
          {next === firstOrder
            ? 'You are ready for your first order.'
            : 'Three steps to your first order.'}
        </AppText>
      </Column>
      <StepDashes
        steps={setUpSteps.length}
        passed={setUpSteps.filter(({ adds }) => taken[adds]).length}
        underWay
      />
      <View style={{ marginHorizontal: -gutter, overflow: 'hidden', flexGrow: 1 }}>
        {setUpSteps.map(({ adds, path, ...words }) => (
          <ItemRow
            key={adds}
            {...words}
            trailing={taken[adds] && <Badge tone="done" icon="checkmark" label="Done" />}
            onPress={() => router.push(path)}
          />
        ))}
      </View>
      <Column gap={4}>
        <Button label={next.title} onPress={() => router.push(next.path)} />
        <ImportButton label="Import from spreadsheets" />
      </Column>
    </Card>
  );
}
