import { monthsAfter } from '@pontiva/domain/calendar';
import type { ReactNode } from 'react';
import { Heading } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { useFormats } from '@/lib/format';

export function MonthStepper({
  month,
  onChange,
}: {
  month: string;
  onChange: (month: string) => void;
}): ReactNode {
  const formats = useFormats();
  const step = (months: number): void => onChange(monthsAfter(`${month}-01`, months).slice(0, 7));
  return (
    <Row>
      <Heading grow aria-live="polite">
        {formats.month(`${month}-01`)}
      </Heading>
      <IconButton outlined label="Previous month" icon="chevron-back" onPress={() => step(-1)} />
      <IconButton
        outlined
        label="Next month"
        icon="chevron-forward"
        disabled={month >= formats.today.slice(0, 7)}
        onPress={() => step(1)}
      />
    </Row>
  );
}
