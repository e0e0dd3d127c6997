import { signOut } from '@pontiva/contract/operations/auth';
import { issueInvite } from '@pontiva/contract/operations/invites';
import { listOwnNotifications, markSeen } from '@pontiva/contract/operations/notifications';
import { addIntakeKey, checkScanner, linkScanner } from '@pontiva/contract/operations/scanner';
import { confirmScan, matchScan, sendScan } from '@pontiva/contract/operations/scans';
import { morningRound } from '@pontiva/server/features/notifications/morning-round';
import { repeatPayables } from '@pontiva/server/jobs/ledger';
import { idOf } from '../sample-requests/fresh-records';
import { fixedClinicIds } from '../stand-ins/scanner';
import { riverside } from './clinics';
import { owner, type DemoLab } from './demo-lab';
import { lineFor } from './journey';
import { jawScans } from './pictures';

const leftUnread = 5;

/** Teaches the lab Riverside's scanner ID, so that the clinic's next scan needs no matching. */
async function takeFirstScan(lab: DemoLab): Promise<void> {
  const body = { scannerClinicId: fixedClinicIds.riverside, patientRef: 'RV-5087' };
  const params = idOf(await lab.call(owner, sendScan, { body, files: jawScans() }));
  await lab.call(owner, matchScan, { params, body: { clientId: lab.idOf(riverside.clinicName) } });
  await lab.call(owner, confirmScan, { params, body: { lines: [lineFor(lab, 'Implant crown')] } });
  await lab.call(owner, addIntakeKey, { body: { name: 'Front desk computer' } });
}

export function planLastDays(lab: DemoLab): void {
  lab.at(-1.6, () => takeFirstScan(lab));
  lab.at(-1, async () => {
    const body = { role: 'technician', email: 'noor@harbour.example' } as const;
    await lab.call(owner, issueInvite, { body });
    for (const person of lab.logins.keys()) await lab.call(person, markSeen, { body: {} });
  });
}

/** What the recurring jobs would have done by now. Then everyone catches up and signs out. */
export async function arriveAtPresent(lab: DemoLab): Promise<void> {
  await repeatPayables.run(lab.server.runtime);
  await morningRound.run(lab.server.runtime);
  await lab.call(owner, linkScanner, { body: { accountKey: 'harbour-demo-account' } });
  await lab.call(owner, checkScanner);
  for (const person of lab.logins.keys()) {
    const { items } = await lab.call(person, listOwnNotifications, {
      query: { unread: 'true', limit: 100 },
    });
    const ids = items.slice(leftUnread).map(({ id }) => id);
    await lab.call(person, markSeen, { body: { ids } });
    await lab.call(person, signOut, { body: {} });
  }
}
