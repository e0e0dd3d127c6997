import * as scanner from '@pontiva/contract/operations/scanner';
import * as api from '@pontiva/contract/operations/scans';
import { uniqueWord } from './fresh-people';
import { freshOrder, idOf, orderBody } from './fresh-records';
import { callIn, sample, type CallTo, type ReplyTo, type SampleLab } from './sample';
import { meshFile } from './sample-files';

type SampleScan = ReplyTo<typeof api.readScan>;

const unknownScan = (): CallTo<typeof api.sendScan> => ({
  body: { externalId: uniqueWord(), scannerClinicId: uniqueWord(), patientRef: uniqueWord() },
  files: [meshFile],
});

const waitingScan = (lab: SampleLab): Promise<SampleScan> =>
  callIn(lab, api.sendScan, unknownScan());

async function matching(lab: SampleLab): Promise<CallTo<typeof api.matchScan>> {
  return { params: idOf(await waitingScan(lab)), body: { clientId: lab.dice.pick(lab.clientIds) } };
}

const matchedScan = async (lab: SampleLab): Promise<SampleScan> =>
  callIn(lab, api.matchScan, await matching(lab));

const linking = (): CallTo<typeof scanner.linkScanner> => ({ body: { accountKey: uniqueWord() } });
const namedKey = (): CallTo<typeof scanner.addIntakeKey> => ({ body: { name: 'Scanner bridge' } });

export const scanSamples = [
  sample(api.listScans),
  sample(api.countScans),
  sample(api.readScan, async (lab) => ({ params: idOf(await waitingScan(lab)) })),
  sample(api.sendScan, () => ({ ...unknownScan(), holds: ({ state }) => state === 'pending' })),
  sample(api.matchScan, matching),
  sample(api.confirmScan, async (lab) => ({
    params: idOf(await matchedScan(lab)),
    body: { lines: orderBody(lab).lines },
    holds: ({ orderId }) => orderId,
  })),
  sample(api.attachScan, async (lab) => {
    const { id, clientId } = await matchedScan(lab);
    const order = await freshOrder(lab, { clientId: String(clientId) });
    return {
      params: { id },
      body: { orderId: order.id },
      holds: ({ orderId }) => orderId === order.id,
    };
  }),
  sample(api.discardScan, async (lab) => ({ params: idOf(await waitingScan(lab)) })),
  sample(api.restoreScan, async (lab) => ({
    params: idOf(await callIn(lab, api.discardScan, { params: idOf(await waitingScan(lab)) })),
  })),

  sample(scanner.readScannerLink),
  sample(scanner.linkScanner, linking, 'scannerSourceFor'),
  sample(
    scanner.checkScanner,
    async (lab) => {
      const { available } = await callIn(lab, scanner.readScannerLink);
      if (available) await callIn(lab, scanner.linkScanner, linking());
      return {};
    },
    'scannerSourceFor',
  ),
  sample(scanner.unlinkScanner),
  sample(scanner.listIntakeKeys),
  sample(scanner.addIntakeKey, namedKey),
  sample(scanner.revokeIntakeKey, async (lab) => ({
    params: idOf(await callIn(lab, scanner.addIntakeKey, namedKey())),
  })),
  sample(scanner.listScannerClinics),
  sample(scanner.unlinkScannerClinic, async (lab) => {
    await matchedScan(lab);
    return { params: idOf(lab.dice.pick((await callIn(lab, scanner.listScannerClinics)).items)) };
  }),
];
