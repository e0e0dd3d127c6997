import type { Day } from '@pontiva/domain/calendar';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { use, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useFormats } from '@/lib/format';
import { SchemeContext } from '@/lib/theme';
import { AppText } from './AppText';
import { Button, IconButton } from './Button';
import { FieldFrame, useFieldStyles, type FieldOptions, type FieldRef } from './FieldFrame';
import { Row } from './Flex';
import { Icon } from './Icon';
import { SheetFrame } from './SheetFrame';
import { Tappable } from './Tappable';

export interface DayPickerOptions extends FieldOptions {
  value: Day | null | undefined;
  onChange: (day: Day | null) => void;
  earliest?: Day;
  /** It can be left empty. */
  optional?: boolean;
  ref?: FieldRef;
}

interface CalendarOptions {
  value: Date;
  minimumDate?: Date;
  timeZoneName: string;
  onValueChange: (event: unknown, date: Date) => void;
}

/** A calendar date. The picker works in UTC, so no time zone can shift the day. */
export function DayPicker({
  value,
  onChange,
  earliest,
  optional,
  ...field
}: DayPickerOptions): ReactNode {
  const [styles, formats, scheme] = [useFieldStyles(), useFormats(), use(SchemeContext)];
  const [marked, setMarked] = useState<Day>();
  const close = (): void => setMarked(undefined);

  const calendarAt = (day: Day, onPicked: (day: Day) => void): CalendarOptions => ({
    value: new Date(day),
    minimumDate: earliest ? new Date(earliest) : undefined,
    timeZoneName: 'UTC',
    onValueChange: (_event, date) => onPicked(date.toISOString().slice(0, 10)),
  });

  function open(): void {
    const day = value || formats.today;
    // As a component, Android's dialog would jump back to `day` whenever the form renders.
    if (Platform.OS === 'android') DateTimePickerAndroid.open(calendarAt(day, onChange));
    else setMarked(day);
  }

  function choose(day: Day): void {
    close();
    onChange(day);
  }

  return (
    <FieldFrame {...field}>
      <Row gap={0}>
        <Tappable
          aria-label={`${field.label}: ${value ? formats.fullDay(value) : 'none'}`}
          disabled={field.disabled}
          onPress={open}
          style={[styles.box, { flex: 1 }, Boolean(field.error) && styles.wrong]}
        >
          <AppText grow paint={value ? 'ink' : 'softInk'}>
            {value ? formats.dayInField(value) : 'Choose'}
          </AppText>
          <Icon name="calendar-outline" size={18} paint="softInk" />
        </Tappable>
        {optional && value ? (
          <IconButton
            label={`Clear ${field.label}`}
            icon="close-circle"
            paint="softInk"
            onPress={() => onChange(null)}
          />
        ) : null}
      </Row>
      {marked !== undefined && (
        <SheetFrame
          title={field.label}
          onClose={close}
          footer={<Button grow label="Done" onPress={() => choose(marked)} />}
        >
          <DateTimePicker
            {...calendarAt(marked, setMarked)}
            display="inline"
            themeVariant={scheme}
            style={{ alignSelf: 'center' }}
          />
        </SheetFrame>
      )}
    </FieldFrame>
  );
}
