import type { BodyOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/auth';
import { Refusal } from '../../core/refusal';
import type { Visitor } from '../../middlewares/visitor';
import { reopen, reopenable } from '../account/closing';
import { grantLogin, type GrantedLogin } from './logins';
import { provenAccount } from './passwords';
import { enterable, seatsOf, type AccountRecord, type Seat } from './seats';
import { holdAccount, inTurnOf, type AccountWrite } from './turns';

async function seatToEnter({ db, now }: AccountWrite, account: AccountRecord): Promise<Seat> {
  const seats = await seatsOf(db, account.id, enterable);
  const seat = seats.find(({ lab }) => lab.id === account.lastLabId) ?? seats[0];
  if (seat) return seat;
  const [closed] = await seatsOf(db, account.id, reopenable(now));
  if (closed)
    throw new Refusal(
      403,
      'lab_can_reopen',
      `${closed.lab.name} is closed. With your password you can still reopen it.`,
    );
  throw new Refusal(
    403,
    'no_lab',
    "Your access has been turned off, or the lab has closed. Ask the lab's admin.",
  );
}

/** Signs a proven person in to the lab that they used last. */
export function enterAs(visitor: Visitor, account: AccountRecord): Promise<GrantedLogin> {
  return inTurnOf(visitor.runtime, [], async (write) =>
    grantLogin(write, await seatToEnter(write, await holdAccount(write.db, account)), visitor),
  );
}

export async function enterWithPassword(
  visitor: Visitor,
  body: BodyOf<typeof api.signIn>,
): Promise<GrantedLogin> {
  const { runtime } = visitor;
  const account = await provenAccount(visitor, body);
  if (body.reopenLab) {
    const [closed] = await seatsOf(
      runtime.database.db,
      account.id,
      reopenable(runtime.clock.now()),
    );
    if (closed) await reopen(runtime, account.id, closed.lab.id);
  }
  return enterAs(visitor, account);
}
