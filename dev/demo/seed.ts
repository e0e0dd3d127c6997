import type { LocalServer } from '../local-server';
import { planCosts, planIncome } from './books';
import { demoLabOn, type DemoLab } from './demo-lab';
import { openDoors } from './opening';
import { arriveAtPresent, planLastDays } from './present';
import { stories } from './stories';
import { planOpenWork, planPastWork } from './workload';

const seed = 1;
const sixMonths = 128;
/** No order takes this many working days, so the lab is open before its first one comes. */
const runUp = 22;

/** Lives through the lab's last `workingDays` by calling the API, and ends at the server's present. */
async function liveThrough(lab: DemoLab, workingDays: number): Promise<void> {
  lab.at(-workingDays - runUp, () => openDoors(lab));
  for (const planStory of stories) planStory(lab);
  planIncome(lab, workingDays);
  planCosts(lab, workingDays);
  planLastDays(lab);
  await lab.play();
  await arriveAtPresent(lab);
}

export function seedDemoLab(server: LocalServer): Promise<void> {
  const lab = demoLabOn(server, seed);
  planOpenWork(lab);
  planPastWork(lab, sixMonths);
  return liveThrough(lab, sixMonths);
}

/** The same people, with only the few orders that it takes to fill every screen. */
export function seedSmallLab(server: LocalServer): Promise<void> {
  return liveThrough(demoLabOn(server, seed), 2);
}
