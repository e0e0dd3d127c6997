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
import { firstOrder, setUpSteps, stepAfter } from './first-steps';

export function FirstStepsCard({
  taken,
  style,
}: {
  taken: FirstSteps;
  style?: ViewStyle;
}): ReactNode {
  const next = stepAfter(taken);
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
        {setUpSteps.map(({ adds, path, caption, ...words }) => (
          <ItemRow
            key={adds}
            {...words}
            caption={taken[adds] ? undefined : caption}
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
