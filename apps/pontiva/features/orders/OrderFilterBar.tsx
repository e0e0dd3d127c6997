import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/ui/Button';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Flex';
import { useIdentity } from '@/lib/login/state';
import { useIsWide } from '@/lib/theme';
import { OrderPickerChips } from './OrderPickerChips';
import { OrderSearch } from './OrderSearch';
import { OrderViewChips, useOtherView, type OrderChipsOptions } from './OrderViewChips';

/** The filters of the list and the board. A phone has the search here too, and folds the pickers away. */
export function OrderFilterBar({
  besideSearch,
  ...options
}: OrderChipsOptions & { besideSearch?: ReactNode }): ReactNode {
  const { filters, change } = options.filtering;
  const [{ member }, wide] = [useIdentity(), useIsWide()];
  const mine = filters.assigneeId === member.id;
  const { stageId, clientId, assigneeId, dueFrom, dueTo } = filters;
  const otherView = useOtherView(options);
  const picked = [
    stageId,
    clientId,
    !mine && assigneeId,
    dueFrom,
    dueTo,
    !filters.q && otherView,
  ].some(Boolean);
  const [unfolded, setUnfolded] = useState(picked);

  const pickers = <OrderPickerChips {...options} />;
  const strip = (
    <ChipStrip>
      <OrderViewChips {...options} />
      {member.role !== 'client' && (
        <Chip
          label="Mine"
          chosen={mine}
          onPress={() => change({ assigneeId: mine ? undefined : member.id })}
        />
      )}
    </ChipStrip>
  );
  if (wide)
    return (
      <Row wrap gap={24} justify="space-between" style={{ rowGap: 0 }}>
        {strip}
        <Row wrap style={{ rowGap: 0, flexShrink: 1 }}>
          {pickers}
        </Row>
      </Row>
    );
  return (
    <Column gap={4}>
      <Row>
        <OrderSearch filtering={options.filtering} />
        <IconButton
          outlined
          label={picked ? 'Filters, in use' : 'Filters'}
          icon={picked ? 'funnel' : 'options-outline'}
          paint={picked ? 'brand' : 'softInk'}
          aria-expanded={unfolded}
          onPress={() => setUnfolded(!unfolded)}
        />
        {besideSearch}
      </Row>
      {strip}
      {unfolded && (
        <Row wrap style={{ rowGap: 0, marginTop: -4 }}>
          {pickers}
        </Row>
      )}
    </Column>
  );
}
