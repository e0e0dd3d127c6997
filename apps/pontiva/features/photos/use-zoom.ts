import { useCallback, useRef, useState } from 'react';
import {
  Image,
  Platform,
  useWindowDimensions,
  type GestureResponderEvent,
  type ImageLoadEvent,
  type ViewProps,
} from 'react-native';
import {
  closestScale,
  fitted,
  followFingers,
  keptInView,
  swipeOf,
  zoomedAbout,
  type Extent,
  type Spot,
  type Zoom,
} from './zoom';

const doubleTap = { withinMs: 300, withinPoints: 30, factor: 3 };

export interface PagePoint {
  pageX: number;
  pageY: number;
}

interface Zooming {
  zoom: Zoom;
  zoomBy: (factor: number, at?: PagePoint) => void;
  /** Drag, pinch, double tap and swipe, for a view that fills the window. */
  gestures: ViewProps;
  /** For the image, whose shape decides how far it can be dragged. */
  onLoad: (event: ImageLoadEvent) => void;
}

export function useZoom(uri: string | undefined, onSwipe: (places: number) => void): Zooming {
  const stage = useWindowDimensions();
  const [picture, setPicture] = useState<Extent>(stage);
  const [zoom, setZoom] = useState(fitted);
  const fingers = useRef<Spot[]>([]);
  /** Set while one finger is on a picture that is not enlarged. */
  const swipeStart = useRef<Spot>(undefined);
  const lastTap = useRef({ time: 0, pageX: 0, pageY: 0 });

  const onLoad = useCallback<Zooming['onLoad']>(
    ({ nativeEvent }) => {
      // A browser's event has no size, and on Android getSize fails for a data: address.
      if (Platform.OS !== 'web') setPicture(nativeEvent.source);
      else if (uri) Image.getSize(uri, (width, height) => setPicture({ width, height }));
    },
    [uri],
  );

  const change = (next: (zoom: Zoom) => Zoom): void =>
    setZoom((present) => keptInView(next(present), stage, picture));
  const spotOf = ({ pageX, pageY }: PagePoint): Spot => ({
    x: pageX - stage.width / 2,
    y: pageY - stage.height / 2,
  });
  const zoomBy: Zooming['zoomBy'] = (factor, at) => {
    const spot = at && spotOf(at);
    change((present) => zoomedAbout(present, factor, spot));
  };

  function noteFingers({ nativeEvent }: GestureResponderEvent): Spot[] {
    fingers.current = Array.from(nativeEvent.touches, spotOf);
    if (fingers.current.length > 1) swipeStart.current = undefined;
    return fingers.current;
  }

  function onResponderMove(event: GestureResponderEvent): void {
    const [before, after] = [fingers.current, noteFingers(event)];
    change((present) => followFingers(present, before, after));
  }

  function onResponderGrant({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const [earlier, tap] = [lastTap.current, { time: Date.now(), pageX, pageY }];
    const doubled =
      tap.time - earlier.time < doubleTap.withinMs &&
      Math.hypot(pageX - earlier.pageX, pageY - earlier.pageY) < doubleTap.withinPoints;
    lastTap.current = doubled ? { ...tap, time: 0 } : tap;
    swipeStart.current = zoom.scale === 1 && !doubled ? spotOf(tap) : undefined;
    if (doubled) zoomBy(zoom.scale > 1 ? 1 / closestScale : doubleTap.factor, tap);
  }

  function onResponderRelease({ nativeEvent }: GestureResponderEvent): void {
    const places = swipeStart.current && swipeOf(swipeStart.current, spotOf(nativeEvent));
    if (places) onSwipe(places);
  }

  return {
    zoom,
    zoomBy,
    onLoad,
    gestures: {
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderGrant,
      onResponderStart: noteFingers,
      onResponderEnd: noteFingers,
      onResponderMove,
      onResponderRelease,
    },
  };
}
