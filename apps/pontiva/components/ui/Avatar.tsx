import type { ReactNode } from 'react';
import { View } from 'react-native';
import { corner } from '@/constants/tokens';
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
  return (
    <View role="img" aria-label={name} style={[useStyles().disc, { width: size, height: size }]}>
      <AppText
        variant="label"
        paint="brand"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size }}
      >
        {monogram(name)}
      </AppText>
    </View>
  );
}
