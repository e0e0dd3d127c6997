import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { touchTarget } from '@/constants/tokens';
import { looksLikePhoto, type FileFacts } from '@/lib/files/local-file';
import { dotted, sizeInWords } from '@/lib/format';
import { isMesh } from '../viewer/mesh-files';

interface FileLineOptions {
  file: FileFacts;
  /** Follows its size. */
  note?: string;
  /** In place of its size. */
  detail?: ReactNode;
  /** Icon buttons. */
  children: ReactNode;
}

const styles = StyleSheet.create({
  line: { minHeight: touchTarget },
  buttons: { marginRight: -12 },
});

function glyphFor(file: FileFacts): Glyph {
  if (isMesh(file)) return 'cube-outline';
  if (looksLikePhoto(file)) return 'image-outline';
  return /\.zip$/i.test(file.name) ? 'archive-outline' : 'document-outline';
}

export function FileLine({ file, note, detail, children }: FileLineOptions): ReactNode {
  return (
    <Row gap={12} style={styles.line}>
      <Icon name={glyphFor(file)} paint="brand" size={22} />
      <Column gap={0} grow>
        {/* In full, since a scanner's long names differ only at their ends. */}
        <AppText>{file.name}</AppText>
        {detail ?? (
          <AppText variant="caption" paint="softInk">
            {dotted(sizeInWords(file.sizeBytes), note)}
          </AppText>
        )}
      </Column>
      <Row gap={0} style={styles.buttons}>
        {children}
      </Row>
    </Row>
  );
}
