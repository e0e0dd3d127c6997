import type { Operation, ResultOf } from '@pontiva/contract/operation';
import type { Role } from '@pontiva/domain/vocabulary';
import type { Request, Response } from 'express';
import type { ReadContext, Runtime, WriteContext } from '../core/context';
import { takeTurn } from '../core/lab-write';
import { removeFiles, type ReceivedFile } from '../core/received-files';
import { Refusal } from '../core/refusal';
import { admit, credentialOf } from '../middlewares/access';
import { onlyOnce } from '../middlewares/idempotency';
import { receiveFiles } from '../middlewares/uploads';
import { inputReader, type InputOf } from '../middlewares/validation';
import type { FileStore } from '../ports/file-store';
import { Download } from './download';
import { presenter } from './presenter';
import type { Visit } from './visit';

type JsonAnswer<Stated extends Operation> = Stated extends { result: unknown }
  ? ResultOf<Stated>
  : Stated extends { downloads: unknown }
    ? never
    : void;
type Answer<Stated extends Operation> =
  JsonAnswer<Stated> | (Stated extends { downloads: unknown } ? Download : never);
type Guarded = Operation & { roles: readonly Role[] };
type Commit<Stated extends Operation> = (context: WriteContext) => Promise<JsonAnswer<Stated>>;

/** An operation of the contract, bound to the code that carries it out. */
export interface Route {
  stated: Operation;
  /** Resolves to a file, to JSON text, or to an empty text for no content. */
  answer: (runtime: Runtime, request: Request, response: Response) => Promise<Download | string>;
}

/** Needs no login. A handler that writes opens its own transaction. */
export function open<Stated extends Operation & { roles: 'public' }>(
  stated: Stated,
  handle: (
    visit: Visit,
    input: InputOf<Stated>,
  ) => Promise<JsonAnswer<Stated>> | JsonAnswer<Stated>,
): Route {
  const [readInput, present] = [inputReader(stated), presenter(stated)];
  return {
    stated,
    answer: async (runtime, request, response) =>
      present(null, await handle({ runtime, request, response }, readInput(request))),
  };
}

/** Runs on the pool, outside the lab's turn. */
export function read<Stated extends Guarded>(
  stated: Stated,
  handle: (
    context: ReadContext,
    input: InputOf<Stated>,
    visit: Visit,
  ) => Promise<Answer<Stated>> | Answer<Stated>,
): Route {
  const [readInput, present] = [inputReader(stated), presenter(stated)];
  return {
    stated,
    answer: async (runtime, request, response) => {
      const context = await admit(
        runtime,
        runtime.database.db,
        await credentialOf(runtime, request, stated),
        stated.roles,
      );
      const result = await handle(context, readInput(request), { runtime, request, response });
      return result instanceof Download ? result : present(context.member.role, result);
    },
  };
}

/** Acts on the caller's account rather than their lab, and takes whatever turns it needs itself. */
export const forAccount: typeof read = read;

/** Runs in one transaction, in the lab's turn, and once for each Idempotency-Key. */
export function write<Stated extends Guarded>(
  stated: Stated,
  handle: (context: WriteContext, input: InputOf<Stated>) => Promise<JsonAnswer<Stated>>,
): Route {
  const [readInput, present] = [inputReader(stated), presenter(stated)];
  return {
    stated,
    answer: async (runtime, request) => {
      const credential = await credentialOf(runtime, request, stated);
      return takeTurn(runtime, credential.labId, async (db, effects) => {
        // Admitted inside the turn, so that a member deactivated a moment ago can't write.
        const context = { ...(await admit(runtime, db, credential, stated.roles)), ...effects };
        const input = readInput(request);
        return onlyOnce(context, request, input, async () =>
          present(context.member.role, await handle(context, input)),
        );
      });
    },
  };
}

/**
 * A write with slow work first, such as taking uploads or hashing a password. `prepare` does that
 * outside the lab's turn, and returns the step that `write` would run. `unpack` may put other
 * files in the place of those that were sent.
 */
export function preparedWrite<Stated extends Guarded>(
  stated: Stated,
  prepare: (
    context: ReadContext,
    input: InputOf<Stated> & { files: ReceivedFile[] },
  ) => Promise<Commit<Stated>>,
  unpack = (_store: FileStore, files: ReceivedFile[]): Promise<ReceivedFile[]> =>
    Promise.resolve(files),
): Route {
  const [readInput, present] = [inputReader(stated), presenter(stated)];
  return {
    stated,
    answer: async (runtime, request, response) => {
      const credential = await credentialOf(runtime, request, stated);
      const reader = await admit(runtime, runtime.database.db, credential, stated.roles);
      const sent = stated.upload
        ? await receiveFiles(runtime.files, stated.upload, request, response)
        : [];
      const files = await unpack(runtime.files, sent);
      let unusedFiles = files;
      try {
        const input = readInput(request);
        const commit = await prepare(reader, { ...input, files });
        return await takeTurn(runtime, credential.labId, async (db, effects) => {
          const context = { ...(await admit(runtime, db, credential, stated.roles)), ...effects };
          return onlyOnce(context, request, [input, files.map((file) => file.sha256)], async () => {
            // From here only a refusal proves that no row names the files: a lost commit may have landed.
            unusedFiles = [];
            return present(context.member.role, await commit(context));
          });
        });
      } catch (error) {
        if (error instanceof Refusal) unusedFiles = files;
        throw error;
      } finally {
        await removeFiles(runtime.files, unusedFiles);
      }
    },
  };
}
