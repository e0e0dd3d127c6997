import type { ReactNode } from 'react';
import { useIsPhone } from '@/lib/theme';
import { Column, Row } from './Flex';

/** Side by side on tablets and computers, and one after the other on phones. */
export function TwoColumns({
  children: [first, second],
}: {
  children: [ReactNode, ReactNode];
}): ReactNode {
  return !useIsPhone() ? (
    <Row gap={16} align="flex-start">
      <Column grow gap={16}>
        {first}
      </Column>
      <Column grow gap={16}>
        {second}
      </Column>
    </Row>
  ) : (
    <Column>
      {first}
      {second}
    </Column>
  );
}
