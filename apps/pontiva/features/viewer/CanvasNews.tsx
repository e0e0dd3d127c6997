import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Placeholder } from '@/components/ui/Placeholder';
import { Meter } from '@/components/ui/Progress';
import { gutter } from '@/constants/tokens';
import { sizeInWords } from '@/lib/format';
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

function Arriving({ meshes }: { meshes: OpenMesh[] }): ReactNode {
  const total = meshes.reduce((sum, mesh) => sum + mesh.sizeBytes, 0);
  const arrived = meshes.reduce(
    (sum, { progress, sizeBytes }) =>
      sum + (progress.step === 'fetching' ? progress.bytes : sizeBytes),
    0,
  );
  return (
    <>
      <AppText variant="medium" centred>
        {arrived < total
          ? `Loading ${sizeInWords(arrived)} of ${sizeInWords(total)}`
          : 'Preparing the view…'}
      </AppText>
      <Meter label="Loading the scans" share={arrived / Math.max(1, total)} />
    </>
  );
}

function newsOf({ meshes, hasGraphics }: CanvasNewsOptions): ReactNode {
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
  const news = newsOf(options);
  return news ? (
    <View style={styles.over}>
      <Card style={styles.card}>{news}</Card>
    </View>
  ) : null;
}
