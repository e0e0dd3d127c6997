import { maxHeaderSize, STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import { limitInWords, limits } from '@pontiva/contract/limits';
import type { problemDetails } from '@pontiva/contract/outputs';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import type { z } from 'zod';
import { Refusal, refuse } from '../core/refusal';

// PostgreSQL's classes for lost connections, exhausted resources and shutdowns, then the socket's.
const databaseAwayCodes =
  /^(08|53|57)\w{3}$|^E(CONN\w+|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND|AI_AGAIN)$/;
// pg gives these failures no code.
const databaseAwayMessages =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

function refusalFrom(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (!(error instanceof Error))
    return new Refusal(500, 'internal', 'Something went wrong on the server. Try again.');
  const { code, status, syscall } = error as NodeJS.ErrnoException & { status?: number };
  if (
    syscall === 'connect' ||
    databaseAwayCodes.test(code ?? '') ||
    databaseAwayMessages.test(error.message)
  ) {
    return new Refusal(
      503,
      'unavailable',
      'The server cannot reach its database. Try again in a moment.',
      undefined,
      1,
    );
  }
  if (syscall)
    return new Refusal(
      503,
      'storage_failed',
      'The server could not use its file storage. Try again, or tell whoever runs it.',
    );
  if (status === 413)
    return refuse.tooLarge(`A JSON body can be at most ${limitInWords(limits.jsonBytes)}.`);
  if (status && status < 500)
    return new Refusal(
      400,
      'unreadable',
      'The request could not be read. Send well-formed JSON in UTF-8.',
    );
  return refusalFrom(error.cause);
}

function problemOf({ status, code, message, errors }: Refusal): z.input<typeof problemDetails> {
  const title = STATUS_CODES[status] ?? 'Error';
  return { type: 'about:blank', title, status, code, detail: message, errors };
}

/** The one place where an error becomes a response. */
export function answerWithProblem(log: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const refusal = refusalFrom(error);
    const { status, retryAfterSeconds } = refusal;
    if (status >= 500 && !request.socket.destroyed)
      log.error({ err: error, requestId: request.id }, 'request failed');
    if (response.headersSent) return void response.destroy();
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    response.removeHeader('Content-Disposition');
    response.status(status).type('application/problem+json').json(problemOf(refusal));
  };
}

/** For a request that Node itself gives up on, which has no response object to answer with. */
export function answerUnparsed({ code }: NodeJS.ErrnoException, socket: Duplex): void {
  if (!socket.writable) return void socket.destroy();
  const problem = problemOf(
    code === 'HPE_HEADER_OVERFLOW'
      ? refuse.tooLarge(`An address and its headers can be at most ${maxHeaderSize / 1024} kB.`)
      : new Refusal(400, 'unreadable', 'The request did not arrive as whole, well-formed HTTP.'),
  );
  const head = `HTTP/1.1 ${problem.status} ${problem.title}\r\nConnection: close\r\nContent-Type: application/problem+json`;
  socket.end(`${head}\r\n\r\n${JSON.stringify(problem)}`, () => socket.destroy());
}
