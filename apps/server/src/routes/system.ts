import * as api from '@pontiva/contract/operations/system';
import { open, type Route } from '../http/route';

let contract: Promise<object> | undefined;

export const routes: Route[] = [
  open(api.checkHealth, async ({ runtime }) => {
    await runtime.database.pool.query('select');
    return { status: 'ok' as const };
  }),
  open(api.getContract, async () => {
    contract ??= import('@pontiva/contract/openapi').then(({ openApiDocument }) =>
      openApiDocument(),
    );
    return { ...(await contract) };
  }),
];
