import type { OrderSummary } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonOptions } from '@/components/ui/Button';
import { ChoiceList, type Choice } from '@/components/ui/ChoiceList';
import { Column, Row } from '@/components/ui/Flex';
import type { Glyph } from '@/components/ui/Icon';
import { Popover } from '@/components/ui/Popover';
import { SaveFileButton } from '@/components/ui/SaveFileButton';
import { useIsWide } from '@/lib/theme';
import { useStages } from '../catalogue/use-catalogue';
import { useStaffChoices } from '../team/use-staff-choices';
import { ticketsOf } from './papers';
import { EveryOrderTick } from './selection-ticks';
import type { JointActions } from './use-joint-actions';
import type { OrderSelection } from './use-selection';

interface ChoosingButtonOptions extends ButtonOptions {
  choices: Choice[];
  onChoose: (value: string) => void;
}

function ChoosingButton({ choices, onChoose, ...button }: ChoosingButtonOptions): ReactNode {
  const title = `${button.label} to`;
  return (
    <Popover title={title} opener={(opener) => <Button {...button} {...opener} />}>
      {(close) => (
        <ChoiceList
          label={title}
          choices={choices}
          value={undefined}
          onChange={(value) => {
            close();
            onChoose(value);
          }}
        />
      )}
    </Popover>
  );
}

interface SelectionBarOptions {
  listed: OrderSummary[];
  selection: OrderSelection;
  actions: JointActions;
}

const styles = StyleSheet.create({
  onOneLine: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: 8 },
  snugCount: { marginLeft: -12, marginTop: -8 },
  snugButton: { flexGrow: 1, paddingHorizontal: 8 },
});

export function SelectionBar({ listed, selection, actions }: SelectionBarOptions): ReactNode {
  const [wide, staff, { orders }] = [useIsWide(), useStaffChoices(), selection];
  const stagesOnRoutes = (useStages().data ?? [])
    .filter(({ id }) => orders.some(({ route }) => route.includes(id)))
    .map(({ id, name }) => ({ value: id, label: name }));
  const look = (label: string, icon: Glyph): ButtonOptions => ({
    label,
    kind: 'outlined',
    icon: wide ? icon : undefined,
    style: !wide && styles.snugButton,
    disabled: actions.disabled || orders.length === 0,
  });

  return (
    <Column grow gap={4} role="group" aria-label="Selected orders" style={wide && styles.onOneLine}>
      <Row style={!wide && styles.snugCount}>
        {!wide && <EveryOrderTick listed={listed} selection={selection} />}
        <AppText grow={!wide} variant="strong" aria-live="polite">
          {orders.length} selected
        </AppText>
        <Button kind="plain" label="Cancel" onPress={selection.end} />
      </Row>
      <Row wrap>
        <ChoosingButton
          {...look('Assign', 'person-outline')}
          choices={[...staff, { value: '', label: 'Nobody' }]}
          onChoose={(assigneeId) => actions.assign(orders, assigneeId || null)}
        />
        <ChoosingButton
          {...look('Move', 'swap-horizontal')}
          choices={[{ value: '', label: 'The next stage of each' }, ...stagesOnRoutes]}
          onChoose={(stageId) => actions.move(orders, stageId || undefined)}
        />
        <SaveFileButton
          {...look('Tickets', 'print-outline')}
          icon="print-outline"
          file={ticketsOf(orders)}
        />
        <Button {...look('Deliver', 'car-outline')} onPress={() => actions.deliver(orders)} />
      </Row>
    </Column>
  );
}
