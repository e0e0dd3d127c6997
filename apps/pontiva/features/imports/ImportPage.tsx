import { importKinds } from '@pontiva/domain/vocabulary';
import type { ReactNode } from 'react';
import { Page } from '@/components/page/Page';
import { Card } from '@/components/ui/Card';
import { ItemRow } from '@/components/ui/Rows';
import { useUrlValues } from '@/lib/navigation';
import { kindWords } from './import-words';
import { openImport } from './ImportButton';
import { ImportSteps } from './ImportSteps';
import { NextNumbersCard } from './NextNumbersCard';

export function ImportPage(): ReactNode {
  const [url] = useUrlValues<'kind'>();
  const chosen = importKinds.find((kind) => kind === url.kind);
  if (chosen) return <ImportSteps key={chosen} kind={chosen} />;
  return (
    <Page narrow parent="/settings" title="Import" subtitle="Move in from your spreadsheets">
      <Card flush title="Work from the top down">
        {importKinds.map((kind) => {
          const { title, caption, icon } = kindWords[kind];
          return (
            <ItemRow
              key={kind}
              icon={icon}
              title={title}
              caption={caption}
              onPress={() => openImport(kind)}
            />
          );
        })}
      </Card>
      <NextNumbersCard />
    </Page>
  );
}
