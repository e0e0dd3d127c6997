import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { useTextScale } from '@/lib/text-size';
import { useIsRoomy } from '@/lib/theme';
import { ChipStrip } from './Chip';
import { Column, Row } from './Flex';
import { SearchBox } from './SearchBox';

interface FilterBarOptions {
  search: ComponentProps<typeof SearchBox>;
  /** Acts on what the filters leave, as an export does. */
  action?: ReactNode;
  /** The chips. */
  children: ReactNode;
}

const searchWidth = 260;

/** A list's chips and search: on one line where there is room, and else the search above. */
export function FilterBar({ search, action, children }: FilterBarOptions): ReactNode {
  const chips = <ChipStrip>{children}</ChipStrip>;
  const width = searchWidth * useTextScale();
  return useIsRoomy() ? (
    <Row align="flex-start">
      <Column grow>{chips}</Column>
      <View style={{ width }}>
        <SearchBox {...search} />
      </View>
      {action}
    </Row>
  ) : (
    <Column gap={4}>
      <Row>
        <SearchBox grow {...search} />
        {action}
      </Row>
      {chips}
    </Column>
  );
}
