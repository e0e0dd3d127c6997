import * as production from '@pontiva/contract/operations/production';
import * as reports from '@pontiva/contract/operations/reports';
import * as statements from '@pontiva/contract/operations/statements';
import { monthsAfter } from '@pontiva/domain/calendar';
import { addUp } from '@pontiva/domain/money';
import { monthAround } from '@pontiva/domain/periods';
import { freshClient, freshEntry, someYear } from './fresh-records';
import { sample, type SampleLab } from './sample';

const lastMonth = ({ today }: SampleLab): { month: string } => ({
  month: monthsAfter(today, -1).slice(0, 7),
});

export const reportSamples = [
  ...[
    reports.reportRevenueByService,
    reports.reportRevenueByClient,
    reports.reportReceivablesByAge,
  ].map((stated) =>
    sample(stated, (lab) => ({
      query: someYear(lab),
      holds: ({ rows, total }) => addUp(rows.map(({ amount }) => amount)) === total,
    })),
  ),
  sample(reports.reportCashByMonth, (lab) => ({
    query: someYear(lab),
    holds: ({ rows }) => rows.length >= 12,
  })),
  sample(reports.listRevenueLines, (lab) => ({
    query: { ...someYear(lab), serviceId: lab.dice.favouring(lab.serviceIds) },
  })),
  ...Object.values(production).map((stated) => sample(stated, (lab) => ({ query: someYear(lab) }))),

  sample(statements.printEntry, ({ dice, invoiceIds }) => ({
    params: { id: dice.pick(invoiceIds) },
  })),
  ...[statements.readStatement, statements.printClientStatement].map((stated) =>
    sample(stated, ({ dice, clientIds, today }) => ({
      params: { id: dice.favouring(clientIds) },
      query: monthAround(monthsAfter(today, -dice.whole(0, 11))),
    })),
  ),
  sample(statements.readMonthEnd, (lab) => ({ query: lastMonth(lab) })),
  sample(statements.readMailings, (lab) => ({ query: lastMonth(lab) })),
  sample(statements.printMonthEnd, async (lab) => {
    await freshEntry(lab, { issueDate: monthsAfter(lab.today, -1) });
    return { query: lastMonth(lab) };
  }),
  sample(statements.mailMonthEnd, async (lab) => {
    const { id: clientId } = await freshClient(lab);
    await freshEntry(lab, { clientId, issueDate: monthsAfter(lab.today, -1) });
    return {
      body: { ...lastMonth(lab), clientId },
      holds: ({ queued }) => queued === 1,
    };
  }),
];
