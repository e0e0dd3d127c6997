import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { corner } from '@/constants/tokens';
import { themedStyles } from '@/lib/theme';

const useStyles = themedStyles((palette) => ({
  tile: {
    borderRadius: corner.field,
    backgroundColor: palette.inset,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
}));

/** A square picture. Its icon shows while it loads, and for a format that this device can't draw. */
export function PhotoTile({
  uri,
  size = 72,
}: {
  uri: string | undefined;
  size?: number;
}): ReactNode {
  return (
    <View aria-hidden style={[useStyles().tile, { width: size, height: size }]}>
      <Icon name="image-outline" paint="softInk" />
      {uri ? <Image source={{ uri }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}
