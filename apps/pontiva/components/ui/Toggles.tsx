import type { ReactNode } from 'react';
import { View } from 'react-native';
import { corner, touchTarget } from '@/constants/tokens';
import { onKeys } from '@/lib/key-strokes';
import { themedStyles } from '@/lib/theme';
import { AppText } from './AppText';
import { Column } from './Flex';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

export interface ToggleOptions {
  label: string;
  hideLabel?: boolean;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const useStyles = themedStyles((palette) => ({
  target: {
    minHeight: touchTarget,
    minWidth: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: corner.badge,
  },
  track: { width: 44, padding: 3, borderRadius: corner.pill, backgroundColor: palette.firmLine },
  trackOn: { backgroundColor: palette.brand, alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: corner.pill, backgroundColor: palette.card },
  words: { flexShrink: 1 },
  apart: { justifyContent: 'space-between' },
  alone: { justifyContent: 'center', outlineOffset: -2 },
}));

function toggling({ label, value, onChange, disabled }: ToggleOptions): TappableProps {
  const flip = (): void => onChange(!value);
  return {
    'aria-label': label,
    'aria-checked': value,
    disabled,
    onPress: flip,
    // In a browser only buttons answer to Space by themselves.
    ...(!disabled && onKeys({ ' ': flip })),
  };
}

function ToggleWords({ label, hideLabel, hint }: ToggleOptions): ReactNode {
  const styles = useStyles();
  if (hideLabel) return null;
  return (
    <Column gap={0} style={styles.words}>
      <AppText>{label}</AppText>
      {hint ? (
        <AppText variant="caption" paint="softInk">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

export function OnOff(options: ToggleOptions): ReactNode {
  const styles = useStyles();
  return (
    <Tappable role="switch" {...toggling(options)} style={[styles.target, styles.apart]}>
      <ToggleWords {...options} />
      <View style={[styles.track, options.value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Tappable>
  );
}

export function TickBox(options: ToggleOptions): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      role="checkbox"
      {...toggling(options)}
      style={[styles.target, options.hideLabel && styles.alone]}
    >
      <Icon
        name={options.value ? 'checkbox' : 'square-outline'}
        size={22}
        paint={options.value ? 'brand' : 'firmLine'}
      />
      <ToggleWords {...options} />
    </Tappable>
  );
}
