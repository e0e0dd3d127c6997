import { calendarDay } from '@pontiva/contract/inputs';
import { daysAfter, type Day } from '@pontiva/domain/calendar';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { DayPicker } from '@/components/ui/DayPicker';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Row } from '@/components/ui/Flex';
import { useFormats } from '@/lib/format';

interface ClosedDatesOptions {
  days: Day[];
  onChange: (days: Day[]) => void;
  error: string | undefined;
}

export function ClosedDates({ days, onChange, error }: ClosedDatesOptions): ReactNode {
  const { weekday, fullDay } = useFormats();
  const [picked, setPicked] = useState<Day | null>(null);
  const [refusal, setRefusal] = useState<string>();

  function add(): void {
    const { data: day, error: wrong } = calendarDay.safeParse(picked);
    setRefusal(wrong?.issues[0]?.message);
    if (!day) return;
    onChange([...new Set([...days, day])].sort());
    // A holiday of several days is then one tap for each.
    setPicked(daysAfter(day, 1));
  }

  return (
    <FieldFrame
      label="Closed dates"
      hint="Default due dates skip these days."
      error={refusal ?? error}
    >
      <Row>
        <DayPicker grow hideLabel label="Date to close on" value={picked} onChange={setPicked} />
        <Button kind="outlined" icon="add" label="Add date" onPress={add} />
      </Row>
      <Row wrap style={{ rowGap: 0 }}>
        {days.map((day) => (
          <Chip
            key={day}
            label={weekday(day)}
            aria-label={`Remove ${fullDay(day)}`}
            endIcon="close"
            onPress={() => onChange(days.filter((other) => other !== day))}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
