import type { ReactNode } from 'react';
import { View } from 'react-native';
import { corner } from '@/constants/tokens';
import { useModestScale } from '@/lib/text-size';
import { themedStyles } from '@/lib/theme';
import { AppText } from './AppText';

const useStyles = themedStyles((palette) => ({
  disc: {
    borderRadius: corner.pill,
    backgroundColor: palette.brandWash,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

function monogram(name: string): string {
  const letters = name
    .replace(/^Dra?\.? /i, '')
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return [letters[0], letters.length > 1 ? letters.at(-1) : ''].join('').toUpperCase();
}

export function Avatar({ name, size = 24 }: { name: string; size?: number }): ReactNode {
  const side = size * useModestScale();
  return (
    <View role="img" aria-label={name} style={[useStyles().disc, { width: side, height: side }]}>
      <AppText
        variant="label"
        paint="brand"
        maxFontSizeMultiplier={1}
        style={{ fontSize: side * 0.4, lineHeight: side }}
      >
        {monogram(name)}
      </AppText>
    </View>
  );
}
