import type { Day } from '@pontiva/domain/calendar';
import DateTimePicker from '@react-native-community/datetimepicker';
import { use, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useFormats } from '@/lib/format';
import { SchemeContext } from '@/lib/theme';
import { AppText } from './AppText';
import { Button, IconButton } from './Button';
import { FieldFrame, useFieldStyles, type FieldOptions } from './FieldFrame';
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
  // Android's picker is a dialog with its own buttons. The iOS one is a bare calendar.
  const ownDialog = Platform.OS === 'android';

  const close = (): void => setMarked(undefined);
  function choose(day: Day): void {
    close();
    onChange(day);
  }

  const calendar = marked !== undefined && (
    <DateTimePicker
      value={new Date(marked)}
      minimumDate={earliest ? new Date(earliest) : undefined}
      timeZoneName="UTC"
      display={ownDialog ? 'default' : 'inline'}
      themeVariant={scheme}
      onValueChange={(_event, date) =>
        (ownDialog ? choose : setMarked)(date.toISOString().slice(0, 10))
      }
      onDismiss={close}
    />
  );
  return (
    <FieldFrame {...field}>
      <Row gap={0}>
        <Tappable
          aria-label={`${field.label}: ${value ? formats.fullDay(value) : 'none'}`}
          disabled={field.disabled}
          onPress={() => setMarked(value || formats.today)}
          style={[styles.box, { flex: 1 }, Boolean(field.error) && styles.wrong]}
        >
          <AppText grow paint={value ? 'ink' : 'softInk'}>
            {value ? formats.weekday(value) : 'Choose'}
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
      {ownDialog || marked === undefined ? (
        calendar
      ) : (
        <SheetFrame
          title={field.label}
          onClose={close}
          footer={<Button grow label="Done" onPress={() => choose(marked)} />}
        >
          {calendar}
        </SheetFrame>
      )}
    </FieldFrame>
  );
}
