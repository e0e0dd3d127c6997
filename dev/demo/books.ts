import { addEntry, listEntries, totalEntries } from '@pontiva/contract/operations/entries';
import { giveCreditNote, payEntry, receiveOnAccount } from '@pontiva/contract/operations/payments';
import { daysAfter, monthOpens, monthsAfter } from '@pontiva/domain/calendar';
import { isAboveZero, toMoney } from '@pontiva/domain/money';
import { repeatPayables } from '@pontiva/server/jobs/ledger';
import { idOf } from '../sample-requests/fresh-records';
import type { Moment } from './agenda';
import { demoClinics, parkAvenue, riverside, type DemoClinic } from './clinics';
import { owner, type DemoLab } from './demo-lab';

const [week, month] = [5, 21];

const standingCosts = [
  ['Quay Street Properties', 'Rent', 'Workshop rent', '2600.00', 5],
  ['Alder Equipment Finance', 'Equipment', 'Milling machine lease', '1150.00', 15],
  ['Meridian CAD', 'Software', 'Design software', '385.00', 20],
  ['Payroll', 'Wages', 'Wages', '11400.00', 28],
] as const;

const supplies = [
  ['Northern Dental Supply', 'Materials', 'Zirconia discs and burs', 1500],
  ['Swift Couriers', 'Delivery', 'Clinic rounds', 380],
  ['Ceramica Trading', 'Materials', 'Ceramic powders and stains', 900],
  ['Port Alder Energy', 'Utilities', 'Electricity', 520],
] as const;

async function settleUp(lab: DemoLab, clinic: DemoClinic, moment: Moment): Promise<void> {
  const clientId = lab.idOf(clinic.clinicName);
  const issuedTo = daysAfter(lab.dayOf(moment), -(clinic.paysAfter ?? 0));
  const { left } = await lab.call(owner, totalEntries, {
    query: { kind: 'receivable', clientId, issuedTo },
  });
  if (!isAboveZero(left)) return;
  const reference = `TR-${lab.dice.whole(100_000, 999_999)}`;
  await lab.call(owner, receiveOnAccount, {
    body: { clientId, amount: left, method: 'transfer', reference },
  });
}

async function payBills(lab: DemoLab, moment: Moment): Promise<void> {
  await repeatPayables.run(lab.server.runtime);
  const { items } = await lab.call(owner, listEntries, {
    query: { kind: 'payable', status: ['unpaid'], dueTo: daysAfter(lab.dayOf(moment), 6) },
  });
  for (const bill of items)
    await lab.call(owner, payEntry, {
      params: idOf(bill),
      body: { amount: bill.amount, method: 'transfer' },
    });
}

/** A part payment, a credit note and a client with credit. */
async function oddsAndEnds(lab: DemoLab): Promise<void> {
  const clientId = lab.idOf(riverside.clinicName);
  const { items } = await lab.call(owner, listEntries, {
    query: { clientId, status: ['open'], sort: '-issueDate', limit: 1 },
  });
  for (const invoice of items)
    await lab.call(owner, giveCreditNote, {
      params: idOf(invoice),
      body: { amount: '25.00', reason: 'The courier came a day late.' },
    });
  await lab.call(owner, receiveOnAccount, { body: { clientId, amount: '100.00', method: 'card' } });
  await lab.call(owner, receiveOnAccount, {
    body: {
      clientId: lab.idOf(parkAvenue.clinicName),
      amount: '500.00',
      method: 'transfer',
      reference: 'Paid in advance',
      spread: [],
    },
  });
}

export function planIncome(lab: DemoLab, workingDays: number): void {
  for (const [position, clinic] of demoClinics.entries())
    for (let moment = -((11.3 + position * 5) % month); moment > -workingDays; moment -= month)
      lab.at(moment, () => settleUp(lab, clinic, moment));
  lab.at(-1.4, () => oddsAndEnds(lab));
}

export function planCosts(lab: DemoLab, workingDays: number): void {
  const firstMonth = monthsAfter(monthOpens(lab.dayOf(-workingDays)), 1);
  for (const [counterparty, category, description, amount, day] of standingCosts) {
    const dates = { issueDate: firstMonth, dueDate: daysAfter(firstMonth, day - 1) };
    const bill = { counterparty, category, description, amount, ...dates, monthly: true };
    lab.at(-workingDays, () => lab.call(owner, addEntry, { body: { kind: 'payable', ...bill } }));
  }
  for (const [position, [counterparty, category, description, usual]] of supplies.entries())
    for (let moment = -1 - position * week; moment > -workingDays; moment -= month) {
      const amount = toMoney(Math.round(usual * lab.dice.between(0.8, 1.25)));
      const dueDate = daysAfter(lab.dayOf(moment), 21);
      const bill = { counterparty, category, description, amount, dueDate };
      lab.at(moment, () => lab.call(owner, addEntry, { body: { kind: 'payable', ...bill } }));
    }
  for (let moment = -3; moment > -workingDays; moment -= week)
    lab.at(moment, () => payBills(lab, moment));
}
