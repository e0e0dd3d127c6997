import { daysAfter, monthCloses, monthOpens, type Day } from '@pontiva/domain/calendar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { DayPicker } from '@/components/ui/DayPicker';
import { Row } from '@/components/ui/Flex';
import { Popover } from '@/components/ui/Popover';
import { gutter } from '@/constants/tokens';
import { useFormats, type Formats } from '@/lib/format';

interface DueRange {
  dueFrom?: Day;
  dueTo?: Day;
}

const styles = StyleSheet.create({
  panel: { padding: gutter, paddingTop: 0, gap: 12 },
  presets: { rowGap: 0 },
});

const presetsOn = (today: Day): [label: string, dueFrom?: Day, dueTo?: Day][] => [
  ['Any'],
  ['Today', today, today],
  ['Tomorrow', daysAfter(today, 1), daysAfter(today, 1)],
  ['Next 7 days', today, daysAfter(today, 6)],
  ['This month', monthOpens(today), monthCloses(today)],
];

function rangeInWords({ dueFrom, dueTo }: DueRange, { day }: Formats): string | undefined {
  if (!dueFrom) return dueTo && `Due by ${day(dueTo)}`;
  if (!dueTo) return `Due from ${day(dueFrom)}`;
  return dueFrom === dueTo ? `Due ${day(dueTo)}` : `${day(dueFrom)} – ${day(dueTo)}`;
}

export function DueRangeChip({
  range,
  onChange,
}: {
  range: DueRange;
  onChange: (changes: DueRange) => void;
}): ReactNode {
  const formats = useFormats();
  const words = rangeInWords(range, formats);
  const reversed = range.dueFrom && range.dueTo && range.dueTo < range.dueFrom;
  return (
    <Popover
      title="Due date"
      opener={(opener) => (
        <Chip
          {...opener}
          aria-label={`Due date: ${words ?? 'Any'}`}
          label={words ?? 'Due date'}
          chosen={Boolean(words)}
          endIcon="chevron-down"
        />
      )}
    >
      {(close) => (
        <ScrollView contentContainerStyle={styles.panel}>
          <Row wrap style={styles.presets}>
            {presetsOn(formats.today).map(([label, dueFrom, dueTo]) => (
              <Chip
                key={label}
                label={label}
                chosen={dueFrom === range.dueFrom && dueTo === range.dueTo}
                onPress={() => {
                  close();
                  onChange({ dueFrom, dueTo });
                }}
              />
            ))}
          </Row>
          <DayPicker
            label="From"
            value={range.dueFrom}
            onChange={(day) => onChange({ dueFrom: day ?? undefined })}
          />
          <DayPicker
            label="To"
            value={range.dueTo}
            error={reversed ? 'This is before the first date.' : undefined}
            onChange={(day) => onChange({ dueTo: day ?? undefined })}
          />
        </ScrollView>
      )}
    </Popover>
  );
}
