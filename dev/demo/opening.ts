import { signUp } from '@pontiva/contract/operations/auth';
import { addClient } from '@pontiva/contract/operations/clients';
import { issueInvite } from '@pontiva/contract/operations/invites';
import { editLab, replaceLogo } from '@pontiva/contract/operations/lab';
import { setOwnPrice } from '@pontiva/contract/operations/prices';
import { addService } from '@pontiva/contract/operations/services';
import { addStage } from '@pontiva/contract/operations/stages';
import type { CallTo } from '../sample-requests/sample';
import { workingWeek } from './agenda';
import { demoServices, demoStages } from './catalogue';
import { demoClinics, oakStreet, riverside } from './clinics';
import { owner, type DemoLab } from './demo-lab';
import { demoLogins, demoPassword } from './logins';
import { logoPicture } from './pictures';

type Joining = Pick<NonNullable<CallTo<typeof signUp>['body']>, 'email' | 'lab' | 'inviteCode'>;

const firstWord = (name: string): string => name.replace(/ .*/, '').toLowerCase();

async function enter(lab: DemoLab, displayName: string, joining: Joining): Promise<void> {
  const { accessToken, member } = await lab.call(displayName, signUp, {
    body: { displayName, password: demoPassword, ...joining },
  });
  lab.ids.set(displayName, member.id);
  lab.logins.set(displayName, lab.server.runtime.secrets.claimsOf(accessToken));
}

async function welcome(
  lab: DemoLab,
  name: string,
  email: string,
  clientId?: string,
): Promise<void> {
  const role = clientId ? 'client' : 'technician';
  const { code } = await lab.call(owner, issueInvite, { body: { role, clientId } });
  await enter(lab, name, { email, inviteCode: code });
}

async function foundLab(lab: DemoLab): Promise<void> {
  const [{ workingDays }, { timeZone }] = [workingWeek, lab];
  await enter(lab, owner, {
    email: demoLogins.Admin,
    lab: { name: 'Harbour Dental Lab', currency: 'USD', workingDays, timeZone },
  });
  await lab.call(owner, editLab, {
    body: {
      address: '40 Quay Street\nPort Alder',
      taxId: '00-4417203',
      paymentInstructions: 'Please pay to account 0044 1720 at Alder Bank, quoting the invoice.',
      closedDates: [lab.dueIn(30), lab.dueIn(31)],
    },
  });
  await lab.call(owner, replaceLogo, { files: [await logoPicture()] });
}

async function setUpBenches(lab: DemoLab): Promise<void> {
  for (const [name, { technician }] of Object.entries(demoStages)) {
    const email =
      name === 'Ceramic' ? demoLogins.Technician : `${firstWord(technician)}@harbour.example`;
    if (!lab.ids.has(technician)) await welcome(lab, technician, email);
    const body = { name, defaultAssigneeId: lab.idOf(technician) };
    lab.ids.set(name, (await lab.call(owner, addStage, { body })).id);
  }
  for (const [name, { price, leadDays, route, site }] of Object.entries(demoServices)) {
    const body = {
      name,
      price,
      leadDays,
      pricedPer: site.pricedPer,
      stageIds: route.map(lab.idOf),
    };
    lab.ids.set(name, (await lab.call(owner, addService, { body })).id);
  }
}

async function winClients(lab: DemoLab): Promise<void> {
  for (const [position, { dentist, paysAfter, ...clinic }] of demoClinics.entries()) {
    const { id } = await lab.call(owner, addClient, {
      body: {
        ...clinic,
        contactName: dentist,
        address: `${clinic.address}, Port Alder`,
        email: `office@${firstWord(clinic.clinicName)}.example`,
        phone: `+1 202 555 01${10 + position * 7}`,
      },
    });
    lab.ids.set(clinic.clinicName, id);
  }
  const riversideId = lab.idOf(riverside.clinicName);
  await welcome(lab, riverside.dentist, demoLogins.Dentist, riversideId);
  await welcome(lab, oakStreet.dentist, 'hannah@oak.example', lab.idOf(oakStreet.clinicName));
  await lab.call(owner, setOwnPrice, {
    params: { id: riversideId, serviceId: lab.idOf('Zirconia crown') },
    body: { price: '150.00' },
  });
}

/** The lab's first day: its people, stages, services and clients. */
export async function openDoors(lab: DemoLab): Promise<void> {
  await foundLab(lab);
  await setUpBenches(lab);
  await winClients(lab);
}
