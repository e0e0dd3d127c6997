import type { ImportPreview } from '@pontiva/queries/models';
import { useState, type ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { ItemRow } from '@/components/ui/Rows';
import { gutter } from '@/constants/tokens';
import { cellInWords } from './import-words';

const outcomes = [
  { name: 'refused', label: 'Refused' },
  { name: 'changed', label: 'To change' },
  { name: 'added', label: 'To add' },
  { name: 'unchanged', label: 'Unchanged' },
  { name: 'skipped', label: 'Skipped' },
] as const;

type Outcome = (typeof outcomes)[number]['name'];

function OutcomeRows({
  preview,
  outcome,
}: {
  preview: ImportPreview;
  outcome: Outcome;
}): ReactNode {
  const refusals = outcome === 'refused' ? preview.refusals : [];
  const rows = preview.rows.filter((row) => row.outcome === outcome);
  const unlisted =
    preview.counts[outcome] - new Set([...refusals, ...rows].map(({ row }) => row)).size;
  return (
    <>
      {refusals.map((refusal, index) => (
        <ItemRow
          key={index}
          leading={<Icon name="alert-circle" paint="alarm" />}
          title={cellInWords(refusal)}
          caption={refusal.cause}
        />
      ))}
      {rows.map(({ row, title, detail }) => (
        <ItemRow
          key={row}
          title={title}
          caption={detail}
          trailing={
            <AppText numeric variant="caption" paint="softInk" style={{ flexShrink: 0 }}>
              Row {row}
            </AppText>
          }
        />
      ))}
      {unlisted > 0 && <ItemRow title={`And ${unlisted.toLocaleString()} more`} />}
    </>
  );
}

export function OutcomesCard({ preview }: { preview: ImportPreview }): ReactNode {
  const [chosen, setChosen] = useState<Outcome>();
  const present = outcomes.filter(({ name }) => preview.counts[name] > 0);
  const shown = present.find(({ name }) => name === chosen) ?? present[0];
  return (
    <Card flush title="Preview">
      <Column style={{ paddingHorizontal: gutter, paddingBottom: gutter }}>
        {shown ? (
          <Row wrap>
            {present.map(({ name, label }) => (
              <Chip
                key={name}
                label={label}
                count={preview.counts[name]}
                chosen={name === shown.name}
                onPress={() => setChosen(name)}
              />
            ))}
          </Row>
        ) : (
          <AppText paint="softInk">The rows show here once it is clear how to read them.</AppText>
        )}
        {preview.counts.refused > 0 && (
          <Notice
            tone="alarm"
            text="A file is imported whole or not at all. Mend the refused rows, save it, and choose it again."
          />
        )}
      </Column>
      {shown && <OutcomeRows preview={preview} outcome={shown.name} />}
    </Card>
  );
}
