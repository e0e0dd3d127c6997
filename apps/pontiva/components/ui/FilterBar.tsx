import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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

const styles = StyleSheet.create({ search: { width: 260 } });

/** A list's chips and search: on one line where there is room, and else the search above. */
export function FilterBar({ search, action, children }: FilterBarOptions): ReactNode {
  const chips = <ChipStrip>{children}</ChipStrip>;
  return useIsRoomy() ? (
    <Row align="flex-start">
      <Column grow>{chips}</Column>
      <View style={styles.search}>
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
