import { listedOperations } from '@pontiva/contract/catalogue';
import { limits } from '@pontiva/contract/limits';
import { pathPlaceholder } from '@pontiva/contract/operation';
import cookieParser from 'cookie-parser';
import express, { type Router } from 'express';
import type { Runtime } from '../core/context';
import { refuse } from '../core/refusal';
import { everyRoute } from '../routes';
import { Download, sendDownload } from './download';

const placeholderCount = (path: string): number => path.split('{').length;

/** Mounts the contract's operations, and nothing else. */
export function apiRouter(runtime: Runtime): Router {
  const router = express.Router();
  router.use(express.json({ limit: limits.jsonBytes }));
  router.use(['/auth', '/export'], cookieParser());

  // Fixed paths come first, so that /orders/counts is not taken for /orders/{id}.
  for (const { name, stated } of listedOperations.toSorted(
    (first, second) => placeholderCount(first.stated.path) - placeholderCount(second.stated.path),
  )) {
    const route = everyRoute.find((candidate) => candidate.stated === stated);
    if (!route) throw new Error(`The contract's operation ${name} has no route.`);
    router[stated.method](
      stated.path.replace(pathPlaceholder, ':$1'),
      async (request, response) => {
        response.set('Cache-Control', 'no-store');
        const answer = await route.answer(runtime, request, response);
        if (answer instanceof Download) await sendDownload(response, answer);
        else if (answer === '') response.status(204).end();
        else
          response
            .status(stated.creates ? 201 : 200)
            .type('json')
            .send(answer);
      },
    );
  }
  router.use(() => {
    throw refuse.missing('address');
  });
  return router;
}
