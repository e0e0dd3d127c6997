import { calendarDay } from '@pontiva/contract/inputs';
import type { Day } from '@pontiva/domain/calendar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { gutter } from '@/constants/tokens';
import { useFormats, type Formats } from '@/lib/format';
import { Chip, WrappingChips } from './Chip';
import { DayPicker } from './DayPicker';
import { Popover } from './Popover';

interface DaySpan {
  from?: Day;
  to?: Day;
}

export interface DaysChipOptions extends DaySpan {
  /** Leads the chip's words, as in "Due by 14 Jan". */
  label: string;
  presets: (DaySpan & { label: string })[];
  onChange: (span: DaySpan) => void;
}

const styles = StyleSheet.create({
  panel: { padding: gutter, paddingTop: 0, gap: 12 },
});

function daysInWords({ from, to }: DaySpan, { day }: Formats): string | undefined {
  if (!from) return to && `by ${day(to)}`;
  if (!to) return `from ${day(from)}`;
  return from === to ? day(to) : `${day(from)} – ${day(to)}`;
}

/** A filter by a range of dates, open at either end. */
export function DaysChip({ label, presets, onChange, ...span }: DaysChipOptions): ReactNode {
  // The dates come from the address, where anything can be typed.
  const [from, to] = [span.from, span.to].map((day) => calendarDay.safeParse(day).data);
  const words = daysInWords({ from, to }, useFormats());
  return (
    <Popover
      title={label}
      opener={(opener) => (
        <Chip
          {...opener}
          aria-label={`${label}: ${words ?? 'Any'}`}
          label={words ? `${label} ${words}` : label}
          chosen={Boolean(words)}
          endIcon="chevron-down"
        />
      )}
    >
      {(close) => (
        <ScrollView contentContainerStyle={styles.panel}>
          <WrappingChips>
            {[{ label: 'Any' }, ...presets].map((preset) => (
              <Chip
                key={preset.label}
                label={preset.label}
                chosen={preset.from === from && preset.to === to}
                onPress={() => {
                  close();
                  onChange(preset);
                }}
              />
            ))}
          </WrappingChips>
          <DayPicker
            label="From"
            value={from}
            onChange={(day) => onChange({ from: calendarDay.safeParse(day).data, to })}
          />
          <DayPicker
            label="To"
            value={to}
            error={from && to && to < from ? 'This is before the first date.' : undefined}
            onChange={(day) => onChange({ from, to: calendarDay.safeParse(day).data })}
          />
        </ScrollView>
      )}
    </Popover>
  );
}
