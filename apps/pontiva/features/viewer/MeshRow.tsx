import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { corner, gutter } from '@/constants/tokens';
import { counted, sizeInWords } from '@/lib/format';
import { themedStyles } from '@/lib/theme';
import { DownloadButton } from '../files/DownloadButton';
import type { OpenMesh, OpenMeshes } from './use-meshes';

type MeshRowOptions = { mesh: OpenMesh } & Pick<OpenMeshes, 'change' | 'fetchAgain'>;

const useStyles = themedStyles((palette) => ({
  row: { minHeight: 52, paddingLeft: gutter, paddingRight: 8, paddingVertical: 4 },
  key: { minWidth: 18, marginRight: 6 },
  swatch: {
    width: 16,
    height: 16,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: palette.firmLine,
  },
  on: { backgroundColor: palette.brandWash },
}));

function progressInWords({ progress, sizeBytes }: OpenMesh): string {
  switch (progress.step) {
    case 'fetching':
      return `${sizeInWords(progress.bytes)} of ${sizeInWords(sizeBytes)}`;
    case 'unfetched':
      return progress.why;
    case 'reading':
      return 'Preparing…';
    case 'unreadable':
      return 'This file is damaged or holds no surface. You can still download it.';
    case 'shown':
      return `${counted(progress.faces, 'face')} · ${sizeInWords(sizeBytes)}`;
  }
}

function MeshActions({ mesh, change, fetchAgain }: MeshRowOptions): ReactNode {
  const { id, name, hidden, seeThrough, progress } = mesh;
  const styles = useStyles();
  if (progress.step === 'unfetched')
    return (
      <IconButton
        label={`Try ${name} again`}
        icon="refresh"
        paint="brand"
        onPress={() => fetchAgain(id)}
      />
    );
  if (progress.step === 'unreadable') return <DownloadButton file={mesh} />;
  return (
    <>
      <IconButton
        label={`See through ${name}`}
        aria-pressed={seeThrough}
        icon={seeThrough ? 'contrast' : 'contrast-outline'}
        paint={seeThrough ? 'brand' : 'softInk'}
        style={seeThrough && styles.on}
        onPress={() => change(id, { seeThrough: !seeThrough, hidden: false })}
      />
      <IconButton
        label={`Hide ${name}`}
        aria-pressed={hidden}
        icon={hidden ? 'eye-off' : 'eye-outline'}
        paint={hidden ? 'brand' : 'softInk'}
        style={hidden && styles.on}
        onPress={() => change(id, { hidden: !hidden })}
      />
    </>
  );
}

function MeshColour({ mesh: { progress, colour } }: { mesh: OpenMesh }): ReactNode {
  const styles = useStyles();
  if (progress.step === 'shown' && progress.hasColours)
    return <Icon name="color-palette-outline" size={18} paint="softInk" />;
  return <View style={[styles.swatch, { backgroundColor: colour }]} />;
}

export function MeshRow(options: MeshRowOptions): ReactNode {
  const [styles, { mesh }] = [useStyles(), options];
  const failed = mesh.progress.step === 'unfetched' || mesh.progress.step === 'unreadable';
  return (
    <Row gap={4} style={styles.row}>
      <View style={styles.key}>
        {failed ? <Icon name="alert-circle" size={18} paint="alarm" /> : <MeshColour mesh={mesh} />}
      </View>
      <Column gap={0} grow>
        <AppText variant="medium">{mesh.name}</AppText>
        <AppText variant="caption" paint={failed ? 'alarm' : 'softInk'}>
          {progressInWords(mesh)}
        </AppText>
      </Column>
      <MeshActions {...options} />
    </Row>
  );
}
