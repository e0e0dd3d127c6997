import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { Rule } from '@/components/ui/Flex';
import { gutter } from '@/constants/tokens';
import { MeshRow } from './MeshRow';
import { standardViewNames, type StandardView } from './standard-views';
import type { OpenMeshes } from './use-meshes';

interface ViewerPanelOptions {
  open: OpenMeshes;
  view: StandardView | null;
  onView: (view: StandardView) => void;
  onComment?: () => void;
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: gutter, paddingVertical: 4 },
  foot: { paddingHorizontal: gutter, paddingVertical: 12 },
});

export function ViewerPanel({ open, view, onView, onComment }: ViewerPanelOptions): ReactNode {
  const { meshes, change, fetchAgain } = open;
  return (
    <>
      <View role="group" aria-label="Standard views" style={styles.views}>
        <ChipStrip>
          {standardViewNames.map((name) => (
            <Chip key={name} label={name} chosen={name === view} onPress={() => onView(name)} />
          ))}
        </ChipStrip>
      </View>
      <Rule />
      <ScrollView>
        {meshes.map((mesh) => (
          <MeshRow key={mesh.id} mesh={mesh} change={change} fetchAgain={fetchAgain} />
        ))}
      </ScrollView>
      {onComment && (
        <View style={styles.foot}>
          <Button
            icon="camera-outline"
            label="Comment on this view"
            disabled={!meshes.some(({ progress }) => progress.step === 'shown')}
            onPress={onComment}
          />
        </View>
      )}
    </>
  );
}
