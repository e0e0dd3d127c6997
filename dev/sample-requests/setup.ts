import * as clients from '@pontiva/contract/operations/clients';
import * as labs from '@pontiva/contract/operations/lab';
import { changePriceList, setOwnPrice } from '@pontiva/contract/operations/prices';
import * as services from '@pontiva/contract/operations/services';
import * as stages from '@pontiva/contract/operations/stages';
import { checkHealth, getContract } from '@pontiva/contract/operations/system';
import { uniqueWord } from './fresh-people';
import { freshClient, freshService, freshStage, idOf, serviceBody } from './fresh-records';
import { callIn, hasItems, sample, type SampleLab } from './sample';
import { photoFile } from './sample-files';

async function withLogo(lab: SampleLab): Promise<object> {
  await callIn(lab, labs.replaceLogo, { files: [await photoFile(300, 150)] });
  return {};
}

export const setupSamples = [
  sample(checkHealth),
  sample(getContract),
  sample(labs.listRegions),
  sample(labs.readLab),
  sample(labs.editLab, () => ({ body: { address: `${uniqueWord()} Quay Street` } })),
  sample(labs.replaceLogo, async () => ({
    files: [await photoFile(300, 150)],
    holds: ({ logoKey }) => logoKey,
  })),
  sample(labs.readLogo, withLogo),
  sample(labs.dropLogo, withLogo),

  sample(clients.listClients, () => ({ holds: hasItems })),
  sample(clients.readClient, ({ dice, clientIds }) => ({ params: { id: dice.pick(clientIds) } })),
  sample(clients.addClient, () => ({
    body: {
      clinicName: `Clinic ${uniqueWord()}`,
      contactName: 'Front desk',
      creditLimit: '900.00',
    },
  })),
  sample(clients.editClient, ({ dice, clientIds }) => ({
    params: { id: dice.pick(clientIds) },
    body: { contactName: `Desk ${uniqueWord()}` },
  })),
  sample(clients.dropClient, async (lab) => ({ params: idOf(await freshClient(lab)) })),

  sample(stages.listStages, () => ({ holds: hasItems })),
  sample(stages.addStage, ({ technician }) => ({
    body: { name: `Stage ${uniqueWord()}`, defaultAssigneeId: technician.memberId },
  })),
  sample(stages.editStage, async (lab) => ({
    params: idOf(await freshStage(lab)),
    body: { name: `Stage ${uniqueWord()}`, defaultAssigneeId: lab.technician.memberId },
  })),
  sample(stages.arrangeStages, ({ stageIds }) => ({ body: { stageIds } })),
  sample(stages.dropStage, async (lab) => ({ params: idOf(await freshStage(lab)) })),

  sample(services.listServices, ({ dice, clientIds }) => ({
    query: { clientId: dice.pick(clientIds) },
    holds: hasItems,
  })),
  sample(services.addService, (lab) => ({ body: serviceBody(lab) })),
  sample(services.addStarterCatalogue),
  sample(services.editService, async (lab) => ({
    params: idOf(await freshService(lab)),
    body: serviceBody(lab),
  })),
  sample(services.dropService, async (lab) => ({ params: idOf(await freshService(lab)) })),
  sample(setOwnPrice, ({ dice, clientIds, serviceIds }) => ({
    params: { id: dice.pick(clientIds), serviceId: dice.pick(serviceIds) },
    body: { price: '95.00' },
  })),
  sample(changePriceList, () => ({ body: { percent: 1 }, holds: ({ changed }) => changed > 0 })),
];
