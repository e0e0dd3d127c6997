import type { Period } from '@pontiva/domain/periods';
import type { LabContext } from '../../core/context';
import { csvDownload, type CsvCell } from '../../core/csv';
import type { Download } from '../../http/download';

type ReportHandler<Figures> = (
  context: LabContext,
  input: { query: Period & { format?: 'json' | 'csv' } },
) => Promise<Figures | Download>;

/** Answers with a report's figures, or with its rows under the headings of `columns`. */
export function jsonOrCsv<Figures extends { rows: unknown[] }>(
  name: string,
  figuresFor: (context: LabContext, period: Period) => Promise<Figures>,
  columns: Record<string, (row: Figures['rows'][number]) => CsvCell>,
): ReportHandler<Figures> {
  return async (context, { query: { from, to, format } }) => {
    const figures = await figuresFor(context, { from, to });
    if (format !== 'csv') return figures;
    return csvDownload(
      `${name}-${from}-to-${to}.csv`,
      Object.keys(columns),
      figures.rows.map((row) => Object.values(columns).map((cellOf) => cellOf(row))),
    );
  };
}
