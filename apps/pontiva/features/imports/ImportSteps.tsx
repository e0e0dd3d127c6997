import { importKinds, type ImportKind } from '@pontiva/domain/vocabulary';
import type { ImportPreview } from '@pontiva/queries/models';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Page } from '@/components/page/Page';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Placeholder } from '@/components/ui/Placeholder';
import { Meter } from '@/components/ui/Progress';
import { useIsOnline } from '@/lib/connection';
import { useTextScale } from '@/lib/text-size';
import { useIsWide } from '@/lib/theme';
import { ColumnsCard } from './ColumnsCard';
import { ChosenFileCard, FilePrompt } from './file-cards';
import { kindWords, recordsInWords } from './import-words';
import { OutcomesCard } from './OutcomesCard';
import { QuestionCard } from './QuestionCard';
import { useImport, type Importing } from './use-import';

interface StepOptions {
  importing: Importing;
  preview: ImportPreview;
}

function Review({ importing, preview }: StepOptions): ReactNode {
  const scale = useTextScale();
  const source = (
    <>
      <ChosenFileCard importing={importing} />
      {importing.failure ? <Notice tone="alarm" text={importing.failure} /> : null}
      <ColumnsCard preview={preview} onChoose={importing.choose} />
    </>
  );
  const result = (
    <>
      {preview.questions.map((question) => (
        <QuestionCard key={question.name} question={question} onChoose={importing.choose} />
      ))}
      {preview.remarks.map((remark) => (
        <Notice key={remark} tone="open" text={remark} />
      ))}
      <OutcomesCard preview={preview} />
    </>
  );
  return useIsWide() ? (
    <Row gap={16} align="flex-start">
      <Column gap={16} style={{ width: 340 * scale }}>
        {source}
      </Column>
      <Column gap={16} grow>
        {result}
      </Column>
    </Row>
  ) : (
    <Column>
      {source}
      {result}
    </Column>
  );
}

function StoreBar({ importing: { work, store }, preview }: StepOptions): ReactNode {
  const online = useIsOnline();
  const count = preview.counts.added + preview.counts.changed;
  const obstacle = online
    ? (preview.obstacle ?? (count === 0 ? 'This file would change nothing.' : null))
    : 'Importing needs a connection.';
  return (
    <Row grow gap={16}>
      <Column grow gap={4}>
        <AppText role="status" paint="softInk">
          {work
            ? { checking: 'Checking…', storing: 'Importing…' }[work.doing]
            : (obstacle ?? 'Nothing is stored yet.')}
        </AppText>
        {work && <Meter label="Progress" share={work.share} />}
      </Column>
      <Button
        label={obstacle ? 'Import' : `Import ${recordsInWords(preview.kind, count)}`}
        busy={work?.doing === 'storing'}
        disabled={Boolean(obstacle ?? work)}
        onPress={store}
      />
    </Row>
  );
}

function Stored({ preview: { kind, counts } }: { preview: ImportPreview }): ReactNode {
  const next = importKinds[importKinds.indexOf(kind) + 1];
  const tally = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([outcome, count]) => `${count.toLocaleString()} ${outcome}`);
  return (
    <Card>
      <Placeholder
        icon="checkmark-done-outline"
        title={`${recordsInWords(kind, counts.added + counts.changed)} imported`}
        text={`${tally.join(', ')}. Nobody was notified.`}
        action={
          <Column gap={8}>
            {next && (
              <Button
                label={`Next: ${kindWords[next].title.toLowerCase()}`}
                onPress={() => router.setParams({ kind: next })}
              />
            )}
            <Button
              kind={next ? 'plain' : 'primary'}
              label="See them"
              onPress={() => router.replace(kindWords[kind].list)}
            />
          </Column>
        }
      />
    </Card>
  );
}

/** Choose a file, review what it would do, store it. */
export function ImportSteps({ kind }: { kind: ImportKind }): ReactNode {
  const importing = useImport(kind);
  const { preview } = importing;
  const reviewing = preview && !preview.stored && { importing, preview };
  return (
    <Page
      narrow={!reviewing}
      parent="/import"
      title={`Import ${kindWords[kind].title.toLowerCase()}`}
      subtitle={kindWords[kind].caption}
      footer={reviewing && <StoreBar {...reviewing} />}
    >
      {!preview && <FilePrompt kind={kind} importing={importing} />}
      {reviewing && <Review {...reviewing} />}
      {preview?.stored && <Stored preview={preview} />}
    </Page>
  );
}
