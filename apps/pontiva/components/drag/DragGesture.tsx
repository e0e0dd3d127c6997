// The web app's only import of the gesture libraries. A second would put them in the first download.
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
  PointerType,
  type PanGesture,
} from 'react-native-gesture-handler';
import { useLatest } from '@/lib/use-latest';
import type { DraggableOptions } from './grasp';
import { useDragSurface } from './use-drag-surface';

const longPressMs = 280;
const slack = 4;

export function DragGesture(options: DraggableOptions): ReactNode {
  const { afterLongPress, disabled = false, children } = options;
  const latest = useLatest(options);
  const lifted = useRef(false);
  const surface = useDragSurface(lifted, disabled);

  useEffect(() => () => void (lifted.current && latest.current.onRelease(false)), [latest]);

  const gesture = useMemo(() => {
    const pan = (): PanGesture =>
      Gesture.Pan()
        .runOnJS(true)
        .enabled(!disabled)
        .maxPointers(1)
        .onStart((event) => {
          // In a browser, a held Enter key counts as a long press.
          if (event.pointerType === PointerType.KEY) return;
          lifted.current = true;
          impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
          latest.current.onLift(event);
        })
        .onUpdate((event) => {
          if (lifted.current) latest.current.onCarry(event);
        })
        .onEnd((_event, dropped) => {
          if (lifted.current) latest.current.onRelease(dropped);
          lifted.current = false;
        });
    if (!afterLongPress) return pan().minDistance(slack);

    const byFinger = pan().activateAfterLongPress(longPressMs);
    if (Platform.OS !== 'web') return byFinger;
    const byMouse = pan()
      .minDistance(slack)
      .onTouchesDown(({ pointerType }, state) => {
        if (pointerType !== PointerType.MOUSE) state.fail();
      });
    return Gesture.Race(byMouse, byFinger);
  }, [afterLongPress, disabled, latest]);

  // On Android a sheet is a window of its own, which the app's gesture root does not reach.
  return (
    <GestureHandlerRootView style={{ flexGrow: 0 }}>
      <GestureDetector gesture={gesture} touchAction={afterLongPress ? 'manipulation' : 'none'}>
        <View collapsable={false}>
          <View ref={surface}>{children}</View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
