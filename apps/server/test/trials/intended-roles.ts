const everyone = ['admin', 'technician', 'client'];
const staff = ['admin', 'technician'];

// Written from the rules and not from the contract, so that a wrong role there fails the trial.
const intentions = [
  ['public', /^get \/(health|openapi\.json|server|regions)$/],
  ['public', /^post \/auth\/(sign-|refresh|invite-offer|locked-out)/],

  [['admin'], / \/me\/test-mail|\/remake-charge/],
  [['client'], /\/remake-request/],

  [everyone, / \/(auth|me|notifications|notification-settings|push-token|files)(\/|$)/],
  [everyone, /^get \/(lab|lab\/logo|stages|services|clients\/:id)$/],
  [everyone, /^get \/orders(\/counts|\/:id|\/:id\/comments|\/:id\/device-statement\.pdf)?$/],
  [
    everyone,
    /^post \/(orders|orders\/:id\/(comments|attachments|cancel|try-in\/answer)|order-drafts\/warnings)$/,
  ],

  [['admin', 'client'], /^get \/finance\/(entries|payments|balances)($|\/:id)/],
  [['admin', 'client'], /^get \/(finance\/entries\/totals|clients\/:id\/statement)/],

  [staff, / \/(orders|order-drafts|selection|board|forecast|deliveries|materials)(\/|$)/],
  [staff, /^get \/(members|clients)$/],
];

/** Whatever is not named above is for admins alone. */
export function intendedRoles({ method, path }) {
  const call = `${method} ${path.replace(/\{\w+\}/g, ':id')}`;
  return intentions.find(([, pattern]) => pattern.test(call))?.[0] ?? ['admin'];
}
