import type { ImportPreview } from '@pontiva/queries/models';
import { useState, type ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Picker } from '@/components/ui/Picker';
import { useIsWide } from '@/lib/theme';
import type { ReadingChoices } from './use-import';

interface ColumnsOptions {
  preview: ImportPreview;
  onChoose: (changes: ReadingChoices) => void;
}

const leftOut = { value: 'none', label: 'Leave out' };
const furtherRowsOffered = 10;

function ColumnPickers({ preview: { columns, fields }, onChoose }: ColumnsOptions): ReactNode {
  const choices = [leftOut, ...fields.map(({ name, label }) => ({ value: name, label }))];

  /** A field has one column, so the column that had it loses it. */
  function assign(letter: string, value: string): void {
    const chosen = value === leftOut.value ? null : value;
    const assigned = columns.map((column) => {
      if (column.letter === letter) return chosen;
      return column.field === chosen ? null : column.field;
    });
    onChoose({ columns: assigned.join(',') });
  }

  return columns
    .filter(({ heading, example }) => heading || example)
    .map(({ letter, heading, example, field }) => (
      <Picker
        key={letter}
        label={heading ? `${letter} · ${heading}` : `Column ${letter}`}
        hint={example && `For example: ${example}`}
        choices={choices}
        value={field ?? leftOut.value}
        onChange={(value) => assign(letter, value)}
      />
    ));
}

function TablePickers({
  preview: { sheet, sheets, headingRow },
  onChoose,
}: ColumnsOptions): ReactNode {
  return (
    <>
      {sheets.length > 1 && (
        <Picker
          label="Sheet"
          choices={sheets.map((name) => ({ value: name, label: name }))}
          value={sheet}
          onChange={(name) => onChoose({ sheet: name, headingRow: undefined, columns: undefined })}
        />
      )}
      <Picker
        label="Headings"
        choices={Array.from({ length: headingRow + furtherRowsOffered }, (_, row) => ({
          value: String(row),
          label: row === 0 ? 'The file has none' : `In row ${row}`,
        }))}
        value={String(headingRow)}
        onChange={(row) => onChoose({ headingRow: row, columns: undefined })}
      />
    </>
  );
}

function summaryOf({ columns, sheet, sheets }: ImportPreview): string {
  const unused = columns
    .filter(({ field, example }) => !field && example)
    .map(({ heading, letter }) => heading || letter);
  return [
    sheets.length > 1 ? `From the sheet "${sheet}". ` : '',
    unused.length > 0 ? `Left out: ${unused.join(', ')}.` : 'Every column is matched.',
  ].join('');
}

export function ColumnsCard(options: ColumnsOptions): ReactNode {
  const missing = options.preview.fields.filter((field) => field.missing).map(({ label }) => label);
  const [opened, setOpened] = useState(missing.length > 0);
  const wide = useIsWide();
  return (
    <Card
      title="Columns"
      action={
        !wide && (
          <Button
            kind="plain"
            label={opened ? 'Hide' : 'Change'}
            aria-expanded={opened}
            onPress={() => setOpened(!opened)}
          />
        )
      }
    >
      {missing.length > 0 ? (
        <Notice text={`Choose the column for: ${missing.join(', ')}.`} />
      ) : (
        <AppText paint="softInk">{summaryOf(options.preview)}</AppText>
      )}
      {(wide || opened) && (
        <>
          <TablePickers {...options} />
          <ColumnPickers {...options} />
        </>
      )}
    </Card>
  );
}
