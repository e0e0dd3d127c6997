import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { themedStyles } from '@/lib/theme';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
  'aria-pressed'?: boolean;
  'aria-current'?: false | 'page';
}

const useStyles = themedStyles((palette) => ({
  tint: {
    ...StyleSheet.absoluteFill,
    backgroundColor: palette.hover,
    pointerEvents: 'none',
    zIndex: -1,
  },
  // Sign-in, toasts and the viewers are dark in either theme.
  focusRing: { outlineColor: palette.brand },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
}));

/** Anything that can be pressed, with the app's hover, pressed and disabled looks. */
export function Tappable({ style, children, ...rest }: TappableProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      // A phone's screen reader knows neither aria-pressed nor aria-current.
      accessibilityState={{ selected: Boolean(rest['aria-pressed'] ?? rest['aria-current']) }}
      {...rest}
      style={({ pressed }) => [
        styles.focusRing,
        rest.disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
    >
      {({ hovered }) => (
        <>
          {hovered && (
            <View
              style={[styles.tint, { borderRadius: StyleSheet.flatten(style ?? {}).borderRadius }]}
            />
          )}
          {children}
        </>
      )}
    </Pressable>
  );
}
