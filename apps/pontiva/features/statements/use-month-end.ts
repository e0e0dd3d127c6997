import { failedMailingStates } from '@pontiva/domain/statements';
import type { MonthEnd, MonthEndRow, StatementMailing } from '@pontiva/queries/models';
import { useReadMailings, useReadMonthEnd } from '@pontiva/queries/statements';
import { useMemo } from 'react';
import type { Reading } from '@/components/ui/Placeholder';

export type MailStanding =
  StatementMailing['state'] | NonNullable<MonthEndRow['skipped']> | 'unsent';

export interface ClientStatement extends MonthEndRow {
  standing: MailStanding;
  changedAt?: string;
}

export const awaitsMailing = ({ skipped, standing }: ClientStatement): boolean =>
  !skipped && ['unsent', ...failedMailingStates].includes(standing);

const progressEveryMs = { queued: 1000, delayed: 10_000 };

function nextLookMs(mailings: StatementMailing[] = []): number | false {
  const underWay = (['queued', 'delayed'] as const).find((state) =>
    mailings.some((mailing) => mailing.state === state),
  );
  return underWay ? progressEveryMs[underWay] : false;
}

/** Clients with nothing to state come last. */
function withStandings({ rows }: MonthEnd, mailings: StatementMailing[]): ClientStatement[] {
  const byClient = new Map(mailings.map((mailing) => [mailing.clientId, mailing]));
  const place = ({ skipped }: MonthEndRow): number => Number(skipped === 'nothing_to_state');
  return rows
    .map((row): ClientStatement => {
      const mailing = byClient.get(row.clientId);
      return {
        ...row,
        standing: mailing?.state ?? row.skipped ?? 'unsent',
        changedAt: mailing?.changedAt,
      };
    })
    .sort((first, second) => place(first) - place(second));
}

/** The month's figures, and its statements with how their mail stands. It follows mail that is under way. */
export function useMonthEnd(month: string): {
  figures: MonthEnd | undefined;
  statements: Reading<ClientStatement[]>;
} {
  const figures = useReadMonthEnd({ month });
  const mailings = useReadMailings(
    { month },
    { query: { refetchInterval: ({ state }) => nextLookMs(state.data?.rows) } },
  );
  const data = useMemo(
    () => figures.data && mailings.data && withStandings(figures.data, mailings.data.rows),
    [figures.data, mailings.data],
  );
  return {
    figures: figures.data,
    statements: {
      data,
      error: figures.error ?? mailings.error,
      isPaused: figures.isPaused || mailings.isPaused,
      refetch: () => Promise.all([figures.refetch(), mailings.refetch()]),
    },
  };
}
