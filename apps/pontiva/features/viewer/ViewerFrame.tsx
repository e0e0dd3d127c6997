import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Heading } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { FeedbackOutlet } from '@/components/ui/FeedbackOutlet';
import { Column, Row } from '@/components/ui/Flex';
import { Layer } from '@/components/ui/Layer';
import { corner, gutter, topBarHeight, wideGutter } from '@/constants/tokens';
import { themedStyles, useIsWide } from '@/lib/theme';
import { useFullScreen } from './use-full-screen';

interface ViewerFrameOptions {
  /** Beside the canvas on wide screens and under it on phones, where full screen puts it away. */
  panel: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

const useStyles = themedStyles((palette) => ({
  window: { flex: 1, backgroundColor: palette.card, overflow: 'hidden' },
  dialog: { margin: wideGutter, borderRadius: corner.sheet },
  head: { minHeight: topBarHeight, paddingLeft: gutter, paddingRight: 8, paddingVertical: 4 },
  body: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  canvas: { flex: 1, backgroundColor: palette.backdrop },
  leave: { position: 'absolute', top: 8, right: 8 },
  beside: { width: 340 },
  under: { maxHeight: '45%' },
}));

export function ViewerFrame({ panel, onClose, children }: ViewerFrameOptions): ReactNode {
  const [styles, wide, insets] = [useStyles(), useIsWide(), useSafeAreaInsets()];
  const [fullScreen, setFullScreen] = useFullScreen();
  const clearOfEdges = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <Layer dimmed label="3D view" onClose={fullScreen ? () => setFullScreen(false) : onClose}>
      <View style={[styles.window, wide && !fullScreen ? styles.dialog : clearOfEdges]}>
        {!fullScreen && (
          <Row gap={0} style={styles.head}>
            <Column gap={0} grow>
              <Heading>3D view</Heading>
              <AppText variant="caption" paint="softInk">
                {wide
                  ? 'Drag to turn, right-drag to move, scroll to zoom'
                  : 'One finger turns. Two move and zoom.'}
              </AppText>
            </Column>
            <IconButton
              label="Full screen"
              icon="expand-outline"
              paint="softInk"
              onPress={() => setFullScreen(true)}
            />
            <IconButton label="Close" icon="close" paint="softInk" onPress={onClose} />
          </Row>
        )}
        <View style={[styles.body, wide && styles.sideBySide]}>
          <View style={styles.canvas}>
            {children}
            {fullScreen && (
              <IconButton
                outlined
                label="Leave full screen"
                icon="contract-outline"
                style={styles.leave}
                onPress={() => setFullScreen(false)}
              />
            )}
          </View>
          {(wide || !fullScreen) && (
            <View style={wide ? styles.beside : styles.under}>{panel}</View>
          )}
        </View>
      </View>
      <FeedbackOutlet />
    </Layer>
  );
}
