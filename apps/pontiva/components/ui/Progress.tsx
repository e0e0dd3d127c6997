import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Paint } from '@/constants/palette';
import { corner } from '@/constants/tokens';
import { themedStyles, usePalette } from '@/lib/theme';

const useStyles = themedStyles((palette) => ({
  steps: { flexDirection: 'row', gap: 3 },
  step: { flex: 1, height: 5, borderRadius: corner.pill, backgroundColor: palette.line },
  passed: { backgroundColor: palette.brand },
  current: { backgroundColor: palette.brandSoft },
  track: {
    height: 6,
    borderRadius: corner.pill,
    backgroundColor: palette.line,
    overflow: 'hidden',
  },
}));

/** A dash for each step. Say the same in words beside it. */
export function StepDashes({
  steps,
  passed,
  underWay,
}: {
  steps: number;
  passed: number;
  underWay?: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.steps}>
      {Array.from({ length: steps }, (_, step) => (
        <View
          key={step}
          style={[
            styles.step,
            step < passed && styles.passed,
            underWay && step === passed && styles.current,
          ]}
        />
      ))}
    </View>
  );
}

/** `share` runs from 0 to 1. */
export function Meter({
  label,
  share,
  paint = 'brand',
}: {
  label: string;
  share: number;
  paint?: Paint;
}): ReactNode {
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      style={useStyles().track}
    >
      <View style={{ flex: 1, width: `${percent}%`, backgroundColor: usePalette()[paint] }} />
    </View>
  );
}
