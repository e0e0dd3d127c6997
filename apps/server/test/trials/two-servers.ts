import { setTimeout as pause } from 'node:timers/promises';
import { afterAll, beforeAll } from 'vitest';
import { launchLocalServer } from '../../../../dev/local-server';
import { sendEncoded } from './calls';
import { useTrialServer } from './trial-server';

const waitersBehindUs =
  'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))';

/** Takes the lab's turn, as a slow write would, and keeps it until `release`. */
export function holdTurn({ runtime }, labId) {
  return new Promise((resolve, reject) => {
    const hold = ({ $client }) =>
      new Promise((release) => {
        let unanswered = 0;
        /** Resolves once the request waits for the turn, or with false once it has been answered. */
        async function holdsUp(request) {
          let answered = false;
          unanswered += 1;
          request.finally(() => ([answered, unanswered] = [true, unanswered - 1]));
          for (let waiting = 0; waiting < unanswered;) {
            await pause(2);
            waiting = (await $client.query(waitersBehindUs)).rowCount;
          }
          return !answered;
        }
        resolve({ holdsUp, release });
      });
    runtime.database.inTurn(labId, hold).catch(reject);
  });
}

/** Two servers on one database and one files folder. */
export function useTwoServers() {
  const [server, twin] = [useTrialServer(), {}];
  beforeAll(async () => {
    const [{ filesFolder }, { settings, scannerSourceFor }] = [server, server.runtime];
    Object.assign(
      twin,
      await launchLocalServer({ settings, filesFolder, parts: { scannerSourceFor } }),
    );
  });
  afterAll(() => twin.stop());

  /**
   * Sends one call to each server while the lab's turn is taken. So both have made every check that
   * comes before the turn by the time that the first one writes.
   */
  async function collide(labId, calls) {
    const [turn, replies, waited] = [await holdTurn(server, labId), [], []];
    for (const [index, call] of calls.entries()) {
      replies.push(sendEncoded([server, twin][index], call));
      waited.push(await turn.holdsUp(replies[index]));
    }
    turn.release();
    return { waited: waited.every(Boolean), replies: await Promise.all(replies) };
  }

  const sendAtOnce = (calls) =>
    Promise.all(calls.map((call, index) => sendEncoded([server, twin][index % 2], call)));

  return { server, collide, sendAtOnce };
}
