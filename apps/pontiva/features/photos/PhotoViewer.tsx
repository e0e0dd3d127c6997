import type { Attachment } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { FeedbackOutlet } from '@/components/ui/FeedbackOutlet';
import { Row } from '@/components/ui/Flex';
import { Layer } from '@/components/ui/Layer';
import { Placeholder } from '@/components/ui/Placeholder';
import { palettes } from '@/constants/palette';
import { corner, gutter } from '@/constants/tokens';
import { SchemeContext } from '@/lib/theme';
import { DownloadButton } from '../files/DownloadButton';
import { useDeskControls } from './use-desk-controls';
import { usePhoto } from './use-photo';
import { useZoom } from './use-zoom';
import { closestScale } from './zoom';

const zoomStep = 2;

interface PhotoViewerOptions {
  photo: Attachment;
  among: Attachment[];
  actions?: ReactNode;
  onShow: (id: string) => void;
  onClose: () => void;
}

function NotShown({ offline }: { offline: boolean }): ReactNode {
  return offline ? (
    <Placeholder
      icon="cloud-offline-outline"
      title="You are offline"
      text="The photo will load when you reconnect."
    />
  ) : (
    <Placeholder
      icon="image-outline"
      title="This photo can't be shown"
      text="Download it to open it in another app."
    />
  );
}

/** One photo over the whole window, to pinch, drag, scroll and double-tap. */
export function PhotoViewer({
  photo,
  among,
  actions,
  onShow,
  onClose,
}: PhotoViewerOptions): ReactNode {
  const insets = useSafeAreaInsets();
  const [thumbnail, viewing] = [usePhoto(photo.id, 'thumbnail'), usePhoto(photo.id, 'viewing')];
  const uri = viewing.data ?? thumbnail.data;
  const place = among.indexOf(photo);
  const showOther = (places: number): void =>
    onShow((among.at((place + places) % among.length) ?? photo).id);
  const { zoom, zoomBy, gestures, onLoad } = useZoom(uri, showOther);

  const [zoomIn, zoomOut] = [(): void => zoomBy(zoomStep), (): void => zoomBy(1 / zoomStep)];
  const stepBy = (places: number) => (): void => {
    zoomBy(1 / closestScale);
    showOther(places);
  };
  useDeskControls(
    { ArrowLeft: stepBy(-1), ArrowRight: stepBy(1), '+': zoomIn, '-': zoomOut },
    zoomBy,
  );

  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];
  return (
    <SchemeContext value="dark">
      <Layer label="Photo" onClose={onClose} style={styles.window}>
        <View {...gestures} style={styles.stage}>
          {uri ? (
            <Image
              alt={photo.name}
              aria-label={photo.name}
              source={{ uri }}
              onLoad={onLoad}
              resizeMode="contain"
              style={[styles.picture, { transform }]}
            />
          ) : null}
          {viewing.isFetching && <ActivityIndicator aria-label="Loading the photo" size="large" />}
          {!uri && !viewing.isFetching && <NotShown offline={viewing.isPaused} />}
        </View>
        <View style={[styles.bars, insets]}>
          <Row gap={0} style={[styles.bar, styles.top]}>
            <AppText variant="strong" grow numberOfLines={1}>
              {photo.name}
            </AppText>
            <DownloadButton file={photo} />
            {actions}
            <IconButton label="Close" icon="close" onPress={onClose} />
          </Row>
          <Row justify="center" style={styles.bottom}>
            {among.length > 1 && (
              <Row gap={0} style={styles.bar}>
                <IconButton label="Previous photo" icon="chevron-back" onPress={stepBy(-1)} />
                <AppText numeric aria-live="polite">{`${place + 1} of ${among.length}`}</AppText>
                <IconButton label="Next photo" icon="chevron-forward" onPress={stepBy(1)} />
              </Row>
            )}
            <Row gap={0} style={styles.bar}>
              <IconButton label="Zoom out" icon="remove" onPress={zoomOut} />
              <AppText numeric>{`${Math.round(zoom.scale * 100)}%`}</AppText>
              <IconButton label="Zoom in" icon="add" onPress={zoomIn} />
            </Row>
          </Row>
        </View>
        <FeedbackOutlet />
      </Layer>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  window: { backgroundColor: palettes.dark.page },
  stage: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    overflow: 'hidden',
    // Keeps a browser from taking the pinch for itself.
    ...{ touchAction: 'none' },
    userSelect: 'none',
  },
  picture: StyleSheet.absoluteFill,
  bars: {
    position: 'absolute',
    padding: 12,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  bar: { backgroundColor: palettes.dark.card, borderRadius: corner.field },
  top: { paddingLeft: gutter, width: '100%', maxWidth: 480, alignSelf: 'flex-end' },
  bottom: { pointerEvents: 'box-none' },
});
