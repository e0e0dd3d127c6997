// The routes of the small demo lab, for the browser's walk and the phones' alike.
const today = new Date().toISOString().slice(0, 10);
const lately = `from=${Number(today.slice(0, 4)) - 1}-01-01&to=${today}`;

/** The address of the first record that `list` gives. */
const firstOf = (list, pattern) => async (read) => {
  const [record] = (await read(list)).items;
  return pattern.replace(/{(\w+)}/, (_, field) => record[field]);
};
export const lateOrder = (rest = '') => firstOf('/orders?q=JM-2291', `/orders/{id}${rest}`);

const report = (name, text) => ['(lab)/reports/index', text, `/reports?report=${name}&${lately}`];

/** By role: a file in app/, something of the lab's that it shows, and an address if the file's is not enough. */
export const routesByRole = {
  Stranger: [
    ['sign-in', 'Sign in to Pontiva'],
    ['sign-in-code', 'E-mail'],
    ['sign-up', 'Password'],
    ['join', 'Invite code'],
    ['+not-found', 'There is no page at this address', '/nowhere'],
  ],
  Admin: [
    ['(lab)/index', 'Where work waits'],
    ['(lab)/dashboard', /JM-2291/],
    ['(lab)/orders/index', /JM-2291/],
    ['(lab)/orders/new', 'Create order'],
    ['(lab)/orders/[id]/index', /next firing/, lateOrder()],
    ['(lab)/orders/[id]/edit', /Layered zirconia crown/, lateOrder('/edit')],
    ['(lab)/scans/index', /CL-77305/],
    ['(lab)/scans/[id]', /^upper\./, firstOf('/scans?state=pending', '/scans/{id}')],
    ['(lab)/clients/index', 'Cedar Implant Centre'],
    ['(lab)/clients/[id]', /Light contacts/, firstOf('/clients?q=Riverside', '/clients/{id}')],
    ['(lab)/finance/index', /Riverside Dental/],
    ['(lab)/finance/index', /Northern Dental Supply/, '/finance?tab=payables'],
    ['(lab)/finance/index', /Oak Street Clinic/, '/finance?tab=balances'],
    ['(lab)/finance/payments', /Park Avenue Dentistry/],
    [
      '(lab)/finance/month-end',
      /Riverside Dental/,
      async (read) => `/finance/month-end?month=${(await read('/dashboard')).today.slice(0, 7)}`,
    ],
    [
      '(lab)/finance/entries/[id]',
      /Credit note/,
      firstOf('/finance/entries?q=Riverside', '/finance/entries/{id}'),
    ],
    report('revenue-by-service', 'Zirconia crown'),
    report('revenue-by-client', 'Riverside Dental'),
    report('receivables-by-age', /Not yet due/),
    report('cash-by-month', /600/),
    report('on-time-by-month', /%/),
    report('turnaround-by-service', 'Zirconia crown'),
    report('units-by-technician', 'Tom Keller'),
    report('remakes-by-client', 'Riverside Dental'),
    ['(lab)/reports/revenue', /Riverside Dental/, `/reports/revenue?${lately}`],
    ['(lab)/services', 'Bridge'],
    ['(lab)/team', 'Daria Volkova'],
    ['(lab)/import', /Next order/],
    ['(lab)/more', 'Scan inbox'],
    ['(lab)/settings/index', /admin@harbour\.example/],
    ['(lab)/settings/lab', 'Working days'],
    ['(lab)/settings/scanner', 'Front desk computer'],
    ['(lab)/settings/close-lab', /Harbour Dental Lab/],
  ],
  Technician: [
    ['(lab)/my-work', /JM-2291/],
    ['(lab)/board', /Riverside Dental/],
    ['(lab)/orders/[id]/index', /next firing/, lateOrder()],
    ['(lab)/deliveries', /Ferry Lane/],
    ['(lab)/read-ticket', /ticket/],
    ['(lab)/lots', /Zirconia disc/],
    ['(lab)/notifications', /#\d+/],
    ['(lab)/settings/notifications', /comment/i],
    ['(lab)/settings/devices', /Pontiva on (iOS|Android)/],
  ],
  Dentist: [
    ['(lab)/home', /JM-2291/],
    ['(lab)/orders/new', 'Send to the lab'],
    ['(lab)/orders/[id]/index', /That looks right/, lateOrder()],
    ['(lab)/invoices/index', /25\.00/],
    ['(lab)/invoices/[id]', /Alder Bank/, firstOf('/finance/entries', '/invoices/{id}')],
    ['(lab)/settings/labs', 'Harbour Dental Lab'],
    ['(lab)/settings/delete-account', /former member/],
  ],
};

export async function addressOf(
  read,
  file,
  address = `/${file.replace(/^\(lab\)\/|\/?index$/g, '')}`,
) {
  return typeof address === 'function' ? address(read) : address;
}
