import type { Operation } from '@pontiva/contract/operation';
import type { AccessClaims } from '@pontiva/server/core/secrets';
import { seededDice, type Dice } from '../dice';
import type { LocalServer } from '../local-server';
import { callAs, type CallTo, type ReplyTo } from '../sample-requests/sample';
import { agendaOn, type Agenda } from './agenda';

export const owner = 'Ana Ribeiro';

/** The lab is planned by names before it exists. These maps fill as the plan is played. */
export interface DemoLab extends Agenda {
  server: LocalServer;
  dice: Dice;
  timeZone: string;
  ids: Map<string, string>;
  logins: Map<string, AccessClaims | null>;
  idOf: (name: string) => string;
  /** Calls the API as the person of that name, or as a stranger until they have signed up. */
  call: <Stated extends Operation>(
    person: string,
    stated: Stated,
    parts?: CallTo<NoInfer<Stated>>,
  ) => Promise<ReplyTo<Stated>>;
}

export function demoLabOn(server: LocalServer, seed: number): DemoLab {
  const { secrets, database } = server.runtime;
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const ids: DemoLab['ids'] = new Map();
  const logins: DemoLab['logins'] = new Map();
  const target = { ...server, sql: (text: string) => database.pool.query(text) };
  return {
    ...agendaOn(server.clock, timeZone),
    server,
    dice: seededDice(seed),
    timeZone,
    ids,
    logins,
    idOf: (name) => {
      const id = ids.get(name);
      if (!id) throw new Error(`The demo lab has no ${name} yet.`);
      return id;
    },
    call: (person, stated, parts) => {
      const claims = logins.get(person);
      // The clock leaps between calls, and a refresh before each would double their number.
      const by = claims ? { accessToken: secrets.accessTokenFor(claims) } : null;
      return callAs(target, by, stated, parts);
    },
  };
}
