import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/palette';
import { corner, modestTextScale } from '@/constants/tokens';
import { usePalette } from '@/lib/theme';
import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: corner.sheet,
    maxWidth: '100%',
  },
  count: { minWidth: 18, paddingHorizontal: 4, paddingVertical: 1, borderRadius: corner.pill },
});

export function Badge({
  label,
  tone = 'quiet',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: usePalette()[`${tone}Wash`] }]}>
      {icon && <Icon name={icon} size={12} paint={tone} />}
      <AppText variant="label" paint={tone} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

/** How many things wait, on a bell or a menu entry. Nothing shows for zero. */
export function CountBubble({ count }: { count: number }): ReactNode {
  const { brand } = usePalette();
  if (count === 0) return null;
  return (
    <View style={[styles.count, { backgroundColor: brand }]}>
      <AppText variant="label" paint="onBrand" centred maxFontSizeMultiplier={modestTextScale}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}
