import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Placeholder } from '@/components/ui/Placeholder';
import { Meter } from '@/components/ui/Progress';
import { gutter } from '@/constants/tokens';
import { useIsOnline } from '@/lib/connection';
import { sizeInWords } from '@/lib/format';
import { usePalette } from '@/lib/theme';
import type { OpenMesh } from './use-meshes';

interface CanvasNewsOptions {
  meshes: OpenMesh[];
  hasGraphics: boolean;
}

const styles = StyleSheet.create({
  over: {
    ...StyleSheet.absoluteFill,
    padding: gutter,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  card: { width: '100%', maxWidth: 340 },
});

function Preparing(): ReactNode {
  return (
    <>
      <ActivityIndicator aria-label="Preparing the view" size="large" color={usePalette().brand} />
      <AppText variant="medium" centred>
        Preparing the view…
      </AppText>
      <AppText variant="caption" paint="softInk" centred>
        A large scan takes a few seconds.
      </AppText>
    </>
  );
}

function Arriving({ meshes }: { meshes: OpenMesh[] }): ReactNode {
  const total = meshes.reduce((sum, mesh) => sum + mesh.sizeBytes, 0);
  const arrived = meshes.reduce(
    (sum, { progress, sizeBytes }) =>
      sum + (progress.step === 'fetching' ? progress.bytes : sizeBytes),
    0,
  );
  if (arrived >= total) return <Preparing />;
  return (
    <>
      <AppText variant="medium" centred>
        Loading {sizeInWords(arrived)} of {sizeInWords(total)}
      </AppText>
      <Meter label="Loading the scans" share={arrived / total} />
    </>
  );
}

function newsOf({ meshes, hasGraphics }: CanvasNewsOptions, online: boolean): ReactNode {
  const steps = meshes.map((mesh) => mesh.progress.step);
  if (!hasGraphics)
    return (
      <Placeholder
        icon="desktop-outline"
        title="3D is switched off here"
        text="Turn on graphics acceleration for this browser or device, or close the viewer and download the files."
      />
    );
  if (steps.includes('fetching') || steps.includes('reading')) return <Arriving meshes={meshes} />;
  if (steps.includes('shown')) return null;
  if (!online)
    return (
      <Placeholder
        icon="cloud-offline-outline"
        title="You are offline"
        text="The scans will load when you reconnect."
      />
    );
  return (
    <Placeholder
      icon="alert-circle-outline"
      title="Nothing could be shown"
      text="The list of files says why."
    />
  );
}

/** Lies over the canvas while files arrive, or when there is nothing to draw. */
export function CanvasNews(options: CanvasNewsOptions): ReactNode {
  const news = newsOf(options, useIsOnline());
  return news ? (
    <View style={styles.over}>
      <Card style={styles.card}>{news}</Card>
    </View>
  ) : null;
}
