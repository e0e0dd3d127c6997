import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Placeholder } from '@/components/ui/Placeholder';
import { corner, gutter } from '@/constants/tokens';
import { themedStyles } from '@/lib/theme';

const useStyles = themedStyles((palette) => ({
  cover: {
    ...StyleSheet.absoluteFill,
    margin: gutter,
    marginTop: 0,
    justifyContent: 'center',
    backgroundColor: palette.card,
    borderRadius: corner.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: palette.brand,
    pointerEvents: 'none',
  },
}));

export function DropCover(): ReactNode {
  return (
    <View style={useStyles().cover}>
      <Placeholder
        icon="cloud-upload-outline"
        title="Drop to add a scan"
        text="You choose its client next."
      />
    </View>
  );
}
