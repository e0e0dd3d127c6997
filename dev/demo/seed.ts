import type { LocalServer } from '../local-server';
import { planCosts, planIncome } from './books';
import { demoLabOn } from './demo-lab';
import { openDoors } from './opening';
import { arriveAtPresent, planLastDays } from './present';
import { stories } from './stories';
import { planOpenWork, planPastWork } from './workload';

const seed = 1;
const sixMonths = 128;
/** No order takes this many working days, so the lab is open before its first one comes. */
const runUp = 22;

/** Lives through the lab's last `workingDays` by calling the API, and ends at the server's present. */
export async function seedDemoLab(server: LocalServer, workingDays = sixMonths): Promise<void> {
  const lab = demoLabOn(server, seed);
  lab.at(-workingDays - runUp, () => openDoors(lab));
  for (const planStory of stories) planStory(lab);
  planOpenWork(lab);
  planPastWork(lab, workingDays);
  planIncome(lab, workingDays);
  planCosts(lab, workingDays);
  planLastDays(lab);
  await lab.play();
  await arriveAtPresent(lab);
}
