import { periodInput } from '@pontiva/contract/schemas/periods';
import type { Day } from '@pontiva/domain/calendar';
import type { Period } from '@pontiva/domain/periods';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DayPicker } from '@/components/ui/DayPicker';
import { Row } from '@/components/ui/Flex';
import { Picker } from '@/components/ui/Picker';
import { useFormats } from '@/lib/format';
import { useTextScale } from '@/lib/text-size';
import { periodPresets } from './period-presets';

type Typed = Record<keyof Period, Day | null>;

const styles = StyleSheet.create({
  preset: { flexGrow: 1, flexShrink: 1 },
  days: { flexGrow: 2, flexShrink: 1 },
});

/** A usual period by name, or any first and last day. Only a period that the server takes is passed on. */
export function PeriodChooser({
  period,
  onChange,
}: {
  period: Period;
  onChange: (period: Period) => void;
}): ReactNode {
  const [{ today }, scale] = [useFormats(), useTextScale()];
  const [refused, setRefused] = useState<Typed>();
  const shown = refused ?? period;
  const issues = periodInput.safeParse(shown).error?.issues;
  const presets = Object.entries(periodPresets).map(([name, periodOn]) => ({
    name,
    ...periodOn(today),
  }));

  function propose(typed: Typed | undefined): void {
    const { data } = periodInput.safeParse(typed);
    setRefused(data ? undefined : typed);
    if (data) onChange(data);
  }

  const dayField = (end: keyof Period, label: string): ReactNode => (
    <DayPicker
      grow
      label={label}
      value={shown[end]}
      error={issues?.find(({ path }) => path[0] === end)?.message}
      onChange={(day) => propose({ ...shown, [end]: day })}
    />
  );

  return (
    <Row wrap align="flex-start" style={{ maxWidth: 640 * scale }}>
      <View style={[styles.preset, { flexBasis: 170 * scale }]}>
        <Picker
          label="Period"
          placeholder="Custom"
          choices={presets.map(({ name }) => ({ value: name, label: name }))}
          value={presets.find(({ from, to }) => from === shown.from && to === shown.to)?.name}
          onChange={(chosen) => propose(presets.find(({ name }) => name === chosen))}
        />
      </View>
      <Row align="flex-start" style={[styles.days, { flexBasis: 310 * scale }]}>
        {dayField('from', 'From')}
        {dayField('to', 'To')}
      </Row>
    </Row>
  );
}
