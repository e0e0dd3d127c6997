import type { ReactNode } from 'react';
import { View } from 'react-native';
import { corner, touchTarget } from '@/constants/tokens';
import { arrowsGoRound } from '@/lib/key-strokes';
import { useIsCramped } from '@/lib/text-size';
import { themedStyles, useIsPhone } from '@/lib/theme';
import { AppText } from './AppText';
import type { Choice } from './ChoiceList';
import { Tappable } from './Tappable';

interface SegmentsOptions<Value extends string> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    borderRadius: corner.field,
    backgroundColor: palette.well,
    borderWidth: 1,
    borderColor: palette.line,
    maxWidth: '100%',
  },
  hugging: { alignSelf: 'flex-start' },
  wrapping: { flexWrap: 'wrap' },
  segment: {
    flexShrink: 1,
    minHeight: touchTarget,
    paddingHorizontal: 12,
    justifyContent: 'center',
    borderRadius: corner.field,
    outlineOffset: -2,
    borderWidth: 3,
    borderColor: palette.well,
  },
  narrowSegment: { flexGrow: 1, paddingHorizontal: 4 },
  chosen: { backgroundColor: palette.card, boxShadow: `inset 0 0 0 1px ${palette.firmLine}` },
}));

/** A few choices side by side, as a page's tabs or as a field. */
export function Segments<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: SegmentsOptions<Value>): ReactNode {
  const [styles, phone, cramped] = [useStyles(), useIsPhone(), useIsCramped()];
  return (
    <View
      {...arrowsGoRound.sideways}
      role="group"
      aria-label={label}
      style={[styles.track, !phone && styles.hugging, cramped && styles.wrapping]}
    >
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Tappable
            key={choice.value}
            aria-pressed={chosen}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, phone && styles.narrowSegment, chosen && styles.chosen]}
          >
            <AppText
              variant={chosen ? 'strong' : 'medium'}
              paint={chosen ? 'brand' : 'quiet'}
              centred
            >
              {choice.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}
