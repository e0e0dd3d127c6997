import * as entries from '@pontiva/contract/operations/entries';
import * as api from '@pontiva/contract/operations/payments';
import { freshCredit, freshEntry, idOf, invoiceBody, someYear } from './fresh-records';
import { callIn, hasItems, sample, type SampleLab } from './sample';

const openReceivables = { kind: 'receivable', status: 'unpaid' } as const;

const someClient = ({ dice, clientIds }: SampleLab): { clientId: string } => ({
  clientId: dice.favouring(clientIds),
});

/** An unpaid invoice of a client who also holds credit. */
async function invoiceBesideCredit(lab: SampleLab): Promise<{ id: string; clientId: string }> {
  const { clientId } = someClient(lab);
  await freshCredit(lab, clientId);
  return { clientId, id: (await freshEntry(lab, { clientId })).id };
}

const entrySamples = [
  sample(entries.listEntries, () => ({
    query: { ...openReceivables, sort: 'dueDate' as const },
    holds: ({ items }) => items.every(({ left }) => Number(left) > 0),
  })),
  sample(entries.totalEntries, () => ({ query: openReceivables })),
  sample(entries.suggestForEntry, () => ({ query: { kind: 'payable' as const } })),
  sample(entries.readEntry, ({ dice, invoiceIds }) => ({ params: { id: dice.pick(invoiceIds) } })),
  sample(entries.addEntry, (lab) => ({ body: invoiceBody(lab), holds: ({ number }) => number })),
  sample(entries.editEntry, async (lab) => ({
    params: idOf(await freshEntry(lab)),
    body: { amount: '180.00', ...someClient(lab) },
    holds: ({ left }) => left === '180.00',
  })),
  sample(entries.voidEntry, async (lab) => ({
    params: idOf(await freshEntry(lab)),
    body: { reason: 'Entered twice' },
    holds: ({ status }) => status === 'void',
  })),
  sample(entries.listMonthlyPayables),
  sample(entries.stopMonthlyPayable, async (lab) => {
    const rent = {
      kind: 'payable',
      clientId: null,
      counterparty: 'Landlord',
      monthly: true,
    } as const;
    return { params: { id: String((await freshEntry(lab, rent)).monthlyId) } };
  }),
];

const settlingSamples = [
  sample(api.payEntry, async (lab) => ({
    params: idOf(await freshEntry(lab)),
    body: { amount: '50.00', method: 'transfer' as const, reference: 'March' },
    holds: ({ appliedTo }) => appliedTo[0]?.amount === '50.00',
  })),
  ...[api.giveCreditNote, api.writeEntryOff].map((stated) =>
    sample(stated, async (lab) => ({
      params: idOf(await freshEntry(lab)),
      body: { amount: '20.00', reason: 'Chipped margin' },
    })),
  ),
  sample(api.receiveOnAccount, (lab) => ({ body: { ...someClient(lab), amount: '500.00' } })),
  sample(api.refundClientCredit, async (lab) => ({
    body: { clientId: String((await freshCredit(lab)).clientId), amount: '10.00' },
  })),
  sample(api.refundUnapplied, async (lab) => ({
    params: idOf(await freshCredit(lab)),
    body: { amount: '10.00' },
  })),
  sample(api.reverseSettlement, async (lab) => {
    const params = idOf(await freshEntry(lab));
    return {
      params: idOf(await callIn(lab, api.payEntry, { params, body: { amount: '50.00' } })),
      body: { reason: 'Wrong invoice' },
      holds: ({ reversedAt }) => reversedAt,
    };
  }),
  sample(api.payEntryFromCredit, async (lab) => ({
    params: idOf(await invoiceBesideCredit(lab)),
    holds: ({ status }) => status !== 'open',
  })),
  sample(api.spendClientCredit, async (lab) => {
    const { id, clientId } = await invoiceBesideCredit(lab);
    return { body: { clientId, spread: [{ entryId: id, amount: '50.00' }] } };
  }),
];

const accountSamples = [
  sample(api.listSettlements, () => ({ holds: hasItems })),
  sample(api.totalSettlements, (lab) => ({ query: someYear(lab) })),
  sample(api.readSettlement, ({ dice, paymentIds }) => ({ params: { id: dice.pick(paymentIds) } })),
  sample(api.listBalances, ({ dice }) => ({
    query: { sort: dice.pick(['-balance', 'name', '-overdue'] as const) },
    holds: hasItems,
  })),
  sample(api.totalBalances),
  sample(api.readBalance, (lab) => ({ params: someClient(lab) })),
  sample(api.listMovements, (lab) => ({ params: someClient(lab), holds: hasItems })),
];

export const ledgerSamples = [...entrySamples, ...settlingSamples, ...accountSamples];
