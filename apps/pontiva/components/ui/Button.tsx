import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { Paint } from '@/constants/palette';
import { corner, touchTarget } from '@/constants/tokens';
import { themedStyles, usePalette } from '@/lib/theme';
import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

const inks = {
  primary: 'onBrand',
  outlined: 'ink',
  plain: 'brand',
  danger: 'alarm',
} satisfies Record<string, Paint>;

export interface ButtonOptions extends Omit<TappableProps, 'children'> {
  label: string;
  /** A screen has one primary button. */
  kind?: keyof typeof inks;
  icon?: Glyph;
  endIcon?: Glyph;
  busy?: boolean;
  grow?: boolean;
}

const useStyles = themedStyles((palette) => ({
  button: {
    minHeight: touchTarget,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: corner.field,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    maxWidth: '100%',
  },
  primary: { backgroundColor: palette.brand },
  outlined: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.line },
  plain: { paddingHorizontal: 8, outlineOffset: -2 },
  danger: { backgroundColor: palette.alarmWash },
  grow: { flexGrow: 1, flexShrink: 1 },
  square: {
    width: touchTarget,
    height: touchTarget,
    outlineOffset: -2,
    borderRadius: corner.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

export function Button({
  label,
  kind = 'primary',
  icon,
  endIcon,
  busy,
  grow,
  disabled,
  style,
  onPress,
  ...rest
}: ButtonOptions): ReactNode {
  const [styles, palette, ink] = [useStyles(), usePalette(), inks[kind]];
  return (
    <Tappable
      {...rest}
      disabled={disabled}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[kind], grow && styles.grow, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={palette[ink]} />
      ) : (
        icon && <Icon name={icon} size={18} paint={ink} />
      )}
      <AppText variant="strong" paint={ink} centred>
        {label}
      </AppText>
      {endIcon && <Icon name={endIcon} size={18} paint={ink} />}
    </Tappable>
  );
}

interface IconButtonOptions extends TappableProps {
  /** What a screen reader says. */
  label: string;
  icon: Glyph;
  paint?: Paint;
  size?: number;
  outlined?: boolean;
}

export function IconButton({
  label,
  icon,
  paint,
  size = 22,
  outlined,
  style,
  children,
  ...rest
}: IconButtonOptions): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      {...rest}
      aria-label={label}
      style={[styles.square, outlined && styles.outlined, style]}
    >
      <Icon name={icon} size={size} paint={paint} />
      {children}
    </Tappable>
  );
}
