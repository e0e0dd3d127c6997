import { limitInWords, limits } from '@pontiva/contract/limits';
import type { ImportKind } from '@pontiva/domain/vocabulary';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Placeholder } from '@/components/ui/Placeholder';
import { Meter } from '@/components/ui/Progress';
import { ItemRow } from '@/components/ui/Rows';
import { SaveFileButton } from '@/components/ui/SaveFileButton';
import { useIsOnline } from '@/lib/connection';
import { chooseDocuments } from '@/lib/files/choose';
import { useDroppedFiles } from '@/lib/files/use-dropped-files';
import { themedStyles, useIsWide } from '@/lib/theme';
import { kindWords } from './import-words';
import type { Importing } from './use-import';

const useStyles = themedStyles((palette) => ({
  inviting: { borderColor: palette.brand, borderStyle: 'dashed' },
}));

export function FilePrompt({
  kind,
  importing,
}: {
  kind: ImportKind;
  importing: Importing;
}): ReactNode {
  const { file, work, failure, take } = importing;
  const [styles, online, wide, hovering] = [
    useStyles(),
    useIsOnline(),
    useIsWide(),
    useDroppedFiles(take),
  ];
  const invitation = wide ? 'Drop a CSV or Excel file here' : 'Start with a CSV or Excel file';
  return (
    <>
      {!online && <Notice text="Importing needs a connection." />}
      {failure ? <Notice tone="alarm" text={`${file?.name}: ${failure}`} /> : null}
      <Card style={hovering && styles.inviting}>
        <Placeholder
          icon="cloud-upload-outline"
          title={work ? `Checking ${file?.name}…` : invitation}
          text={`Up to ${limits.importRows.toLocaleString()} rows and ${limitInWords(limits.importBytes)}. You see a preview before anything is stored.`}
          action={
            <Button
              label="Choose a file"
              busy={Boolean(work)}
              disabled={!online}
              onPress={() => void chooseDocuments().then(take)}
            />
          }
        />
        {work && <Meter label="Progress" share={work.share} />}
      </Card>
      <Card
        title="What it should hold"
        action={
          <SaveFileButton
            kind="plain"
            label="Template"
            file={{ path: `/imports/${kind}/template.csv`, name: `${kind}-template.csv` }}
          />
        }
      >
        {[...kindWords[kind].tips, 'Your own headings and column order will do.'].map((tip) => (
          <Row key={tip} align="flex-start">
            <Icon name="checkmark" size={18} paint="brand" />
            <AppText grow>{tip}</AppText>
          </Row>
        ))}
      </Card>
    </>
  );
}

export function ChosenFileCard({
  importing: { file, work, take },
}: {
  importing: Importing;
}): ReactNode {
  const [styles, hovering] = [useStyles(), useDroppedFiles(take)];
  return (
    <Card flush style={hovering && styles.inviting}>
      <ItemRow
        icon="document-text-outline"
        title={file?.name ?? ''}
        trailing={
          <Button
            kind="plain"
            label="Replace"
            disabled={Boolean(work)}
            onPress={() => void chooseDocuments().then(take)}
          />
        }
      />
    </Card>
  );
}
