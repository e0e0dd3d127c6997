import { DrizzleQueryError } from 'drizzle-orm';
import pino, { type DestinationStream, type Logger } from 'pino';
import { postgresErrorOf } from './sql-parts';

// Database errors quote the values of their query, which may be a patient reference or a secret.
function withoutValues(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = error.stack
    ?.split('\n')
    .filter((line) => line.startsWith('    at '))
    .join('\n');
  const postgres = postgresErrorOf(error);
  if (postgres)
    return {
      type: 'DatabaseError',
      code: postgres.code,
      routine: postgres.routine,
      constraint: postgres.constraint,
      message: postgres.message.replace(/: ".*/s, ''),
      frames,
    };
  if (error instanceof DrizzleQueryError) return { ...withoutValues(error.cause), frames };
  // A mail server's refusal quotes the recipient.
  return { type: error.name, message: error.message.replace(/[^\s@/]{1,64}@\S+/g, '*'), frames };
}

/** Log errors as `log.error({ err }, 'what failed')`: without a message, pino quotes the error's. */
export function redactingLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: withoutValues } }, destination);
}

/** If it leads to a file on a full disk, lines are lost and the server goes on. */
export function standardOutput(): DestinationStream {
  const output = pino.destination({ maxLength: 16 * 1024 ** 2 });
  // On exit, pino would try to write what is left for ever.
  output.once('error', () => process.prependListener('exit', () => output.destroy()));
  return output.on('error', () => undefined);
}
