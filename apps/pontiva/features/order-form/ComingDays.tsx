import { daysAfter, isWorkingDay, type Day } from '@pontiva/domain/calendar';
import { useReadUnitsDue } from '@pontiva/queries/drafts';
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Meter } from '@/components/ui/Progress';
import { Tappable } from '@/components/ui/Tappable';
import { corner } from '@/constants/tokens';
import { counted, useFormats } from '@/lib/format';
import { useIdentity } from '@/lib/login/state';
import { useTextScale } from '@/lib/text-size';
import { themedStyles, useIsPhone } from '@/lib/theme';

const daysAhead = 28;
const gap = 4;
const dayName = new Intl.DateTimeFormat(undefined, { weekday: 'short', timeZone: 'UTC' });

const useStyles = themedStyles((palette) => ({
  strip: { gap },
  day: {
    padding: 8,
    gap: 2,
    borderRadius: corner.field,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
    outlineOffset: -2,
  },
  chosen: { borderColor: palette.brand, backgroundColor: palette.brandWash },
}));

/** The coming working days with the units already due on each. Pressing one makes it the due date. */
export function ComingDays({
  value,
  onChange,
}: {
  value: Day;
  onChange: (day: Day) => void;
}): ReactNode {
  const [styles, { today, fullDay }, { lab }] = [useStyles(), useFormats(), useIdentity()];
  const { data } = useReadUnitsDue({ query: { refetchOnMount: 'always' } });
  const dayWidth = 68 * useTextScale();
  const unitsOn = new Map(data?.days.map(({ date, units }) => [date, units]));
  const days = Array.from({ length: daysAhead }, (_, count) => daysAfter(today, count)).filter(
    (day) => isWorkingDay(day, lab) || unitsOn.has(day),
  );
  if (value >= today && !days.includes(value)) days.push(value);
  const roomBefore = useIsPhone() ? 144 : 504;
  const firstInView = days.sort().indexOf(value) - Math.floor(roomBefore / (dayWidth + gap));
  const busiest = Math.max(1, ...days.map((day) => unitsOn.get(day) ?? 0));

  const strip = useRef<ScrollView>(null);
  const pressed = useRef<Day>(undefined);
  useEffect(() => {
    if (pressed.current !== value)
      strip.current?.scrollTo({ x: Math.max(0, firstInView) * (dayWidth + gap), animated: false });
  }, [firstInView, value, dayWidth]);

  return (
    <FieldFrame label="Units already due on each day">
      <ScrollView
        ref={strip}
        horizontal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.strip}
      >
        {days.map((day) => {
          const [units, chosen] = [unitsOn.get(day) ?? 0, day === value];
          return (
            <Tappable
              key={day}
              aria-label={data ? `${fullDay(day)}, ${counted(units, 'unit')} due` : fullDay(day)}
              aria-pressed={chosen}
              onPress={() => {
                pressed.current = day;
                onChange(day);
              }}
              style={[styles.day, { minWidth: dayWidth }, chosen && styles.chosen]}
            >
              <AppText variant="caption" paint={chosen ? 'brand' : 'softInk'} centred>
                {day === today
                  ? 'Today'
                  : `${dayName.format(new Date(day))} ${new Date(day).getUTCDate()}`}
              </AppText>
              <AppText variant="strong" paint={units > 0 || chosen ? 'ink' : 'softInk'} centred>
                {data ? units : '–'}
              </AppText>
              <Meter label="Against the busiest day" share={units / busiest} />
            </Tappable>
          );
        })}
      </ScrollView>
    </FieldFrame>
  );
}
