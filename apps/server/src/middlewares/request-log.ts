import { randomUUID } from 'node:crypto';
import { listedOperations } from '@pontiva/contract/catalogue';
import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

const contractWords = new Set([
  'api',
  ...listedOperations.flatMap(({ stated }) => stated.path.split('/')),
]);
const recordId = /^[\da-f-]{36}$/;

/** Whatever else stands in a path was typed by someone, and may be a patient reference. */
const withoutTypedText = (url: string): string =>
  url
    .replace(/\?.*/s, '')
    .replace(/[^/]+/g, (part) => (contractWords.has(part) || recordId.test(part) ? part : '*'));

/** One line a request. It leaves out the query and headers, which hold search text and tokens. */
export function requestLog(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    genReqId: (_request, response) => {
      const id = randomUUID();
      response.setHeader('X-Request-Id', id);
      return id;
    },
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({
        id: request.id,
        method: request.method,
        path: withoutTypedText(request.originalUrl),
        address: request.ip,
      }),
      res: (response: Response) => ({ status: response.statusCode }),
      err: () => undefined,
    },
  });
}
