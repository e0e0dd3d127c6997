// The money rules over plain lists and whole cents, sharing no code with the server.
// Invoices and settlements are known by their place in their list.

export const emptyBooks = () => ({ invoices: [], settlements: [], links: [] });

export const sum = (items, of = (item) => item.cents) =>
  items.reduce((total, item) => total + of(item), 0);
export const standing = (books) => books.settlements.filter((row) => !row.reversed);
export const isReduction = (row) => row.kind === 'credit_note' || row.kind === 'write_off';

const by = (field) => (first, second) => first[field].localeCompare(second[field]);

export function leftOn(books, invoice, day = '9999') {
  if (invoice.void || invoice.issued > day) return 0;
  return (
    invoice.cents -
    sum(books.links.filter((link) => link.invoice === invoice.at && link.date <= day))
  );
}

export function creditIn(books, row) {
  if (row.reversed || row.kind === 'refund') return 0;
  return row.cents - sum(books.links.filter((link) => link.from === row.at));
}

function append(list, item) {
  list.push({ ...item, at: list.length });
  return list.at(-1);
}

const unpaidOf = (books, client, date) =>
  books.invoices
    .filter((invoice) => invoice.client === client)
    .toSorted(by('due'))
    .map((invoice) => ({ invoice: invoice.at, date, cents: leftOn(books, invoice) }));

const creditOf = (books, client, day) =>
  books.settlements
    .filter((row) => row.client === client && row.date <= day)
    .toSorted(by('date'))
    .map((row) => ({ from: row.at, date: row.date, cents: creditIn(books, row) }));

/** Moves cents from the sources to the needs, and leaves in each what remains of it. */
function pour(books, sources, needs) {
  for (const need of needs)
    for (const source of sources) {
      const cents = Math.min(need.cents, source.cents);
      if (cents === 0) continue;
      books.links.push({
        ...need,
        from: source.from,
        cents,
        date: [need.date, source.date].sort()[1],
      });
      need.cents -= cents;
      source.cents -= cents;
    }
}

function unlink(books, matches) {
  const taken = books.links.filter(matches);
  books.links = books.links.filter((link) => !matches(link));
  return taken;
}

function settle(books, { kind, client, cents, date, invoice }, needs) {
  const row = append(books.settlements, { kind, client, cents, date, invoice });
  pour(books, [{ from: row.at, date, cents }], needs);
  return true;
}

function giveBack(books, { client, cents, date }, sources) {
  const row = append(books.settlements, { kind: 'refund', client, cents, date });
  pour(books, sources, [{ refund: row.at, date, cents }]);
  return true;
}

function chargeBack(books, client, uncovered, today) {
  for (const need of uncovered.filter((link) => link.refund !== undefined && link.cents > 0)) {
    const { cents, date } = need;
    const invoice = append(books.invoices, {
      client,
      cents,
      issued: date,
      due: today,
      notRevenue: true,
    }).at;
    settle(books, { kind: 'recharge', client, cents, date, invoice }, [need]);
  }
}

function settleOne(books, step) {
  const invoice = books.invoices[step.invoice];
  const left = leftOn(books, invoice);
  const room =
    invoice.cents -
    sum(standing(books).filter((row) => isReduction(row) && row.invoice === invoice.at));
  const most = { payment: left, credit_note: room, write_off: Math.min(left, room) }[step.kind];
  if (invoice.void || step.cents > most) return false;
  return settle(books, { ...step, client: invoice.client }, [
    { invoice: invoice.at, date: step.date, cents: left },
  ]);
}

function issue(books, { client, cents, date, due }) {
  append(books.invoices, { client, cents, issued: date, due });
  return true;
}

function makeVoid(books, { invoice: at, paidMoney, today }) {
  const invoice = books.invoices[at];
  if (invoice.void) return false;
  invoice.void = true;
  const reductions = standing(books).filter((row) => isReduction(row) && row.invoice === at);
  for (const row of reductions) row.reversed = true;
  const uncovered = reductions.flatMap((row) => unlink(books, (link) => link.from === row.at));
  const freed = unlink(books, (link) => link.invoice === at);
  pour(
    books,
    freed,
    uncovered.filter((link) => link.invoice !== at),
  );
  chargeBack(books, invoice.client, uncovered, today);
  if (paidMoney === 'returned' && sum(freed) > 0)
    giveBack(books, { client: invoice.client, cents: sum(freed), date: today }, freed);
  return true;
}

function reverse(books, { settlement, today }) {
  const row = books.settlements[settlement];
  if (row.reversed || row.kind === 'recharge') return false;
  row.reversed = true;
  chargeBack(
    books,
    row.client,
    unlink(books, (link) => link.from === row.at),
    today,
  );
  const behindRefund = unlink(books, (link) => link.refund === row.at).map(
    (link) => books.settlements[link.from],
  );
  for (const recharge of behindRefund.filter(({ kind }) => kind === 'recharge')) {
    recharge.reversed = true;
    makeVoid(books, { invoice: recharge.invoice, today });
  }
  return true;
}

/** Each changes the books and gives true, or leaves them alone and gives false. */
export const rules = {
  delivery: (books, step) => issue(books, { ...step, date: step.today, due: step.dueByTerms }),
  invoice: issue,
  payment: settleOne,
  credit_note: settleOne,
  write_off: settleOne,
  void: makeVoid,
  reversal: reverse,
  on_account: (books, step) =>
    settle(books, { ...step, kind: 'payment' }, unpaidOf(books, step.client, step.date)),
  refund(books, step) {
    const credit = creditOf(books, step.client, step.date);
    return step.cents <= sum(credit) && giveBack(books, step, credit);
  },
  credit_use(books, { client, today }) {
    const [credit, unpaid] = [creditOf(books, client, today), unpaidOf(books, client, today)];
    if (sum(credit) === 0 || sum(unpaid) === 0) return false;
    pour(books, credit, unpaid);
    return true;
  },
};
