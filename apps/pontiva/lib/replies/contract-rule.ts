// Holds every JSON reply to the contract. That takes zod, so a browser gets it with the deferred screens.
import { listedOperations } from '@pontiva/contract/catalogue';
import { pathPlaceholder } from '@pontiva/contract/operation';
import type { AxiosResponse } from 'axios';
import { replyRules } from './check';

// Placeholders come last, since /orders/{id} would also match /orders/counts.
const operations = listedOperations
  .map(({ stated }) => ({
    ...stated,
    address: new RegExp(`^${stated.path.replace(pathPlaceholder, '[^/?]+')}(\\?|$)`),
  }))
  .sort((one, other) => Number(one.path.includes('{')) - Number(other.path.includes('{')));

/** Fields that a newer server adds pass, and so does the lack of those that are for other roles. */
function keepsToContract({ config, data }: AxiosResponse<unknown>): boolean {
  const { method, url = '', responseType } = config;
  const called = operations.find((stated) => stated.method === method && stated.address.test(url));
  try {
    if (!responseType) called?.result?.parse(data);
    return true;
  } catch {
    return false;
  }
}

replyRules.push({
  holds: keepsToContract,
  otherwise: "This version of Pontiva can't read the server's answer. Reload or update the app.",
});
