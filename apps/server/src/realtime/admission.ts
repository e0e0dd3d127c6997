import { everyRole } from '@pontiva/contract/operation';
import type { Server, Socket } from 'socket.io';
import type { ReadContext, Runtime } from '../core/context';
import { Refusal, refuse } from '../core/refusal';
import { admit } from '../middlewares/access';
import { roomOf, roomsFor } from './rooms';

/** The server picks a socket's rooms from its login; a socket can ask for none. */
export function admitSockets(io: Server, runtime: Runtime): void {
  async function callerOf(socket: Socket): Promise<ReadContext> {
    const token: unknown = socket.handshake.auth.token;
    const claims = typeof token === 'string' && runtime.secrets.claimsOf(token);
    if (!claims) throw refuse.signedOut();
    return admit(runtime, runtime.database.db, claims, everyRole);
  }

  async function seat(socket: Socket): Promise<void> {
    const { member, loginId } = await callerOf(socket);
    await socket.join([...roomsFor(member), roomOf.login(String(loginId))]);
  }

  // Socket.IO's client never returns after a refusal, so a failing database only drops the connection.
  io.use((socket, next) => {
    seat(socket).then(
      () => next(),
      (error: unknown) =>
        error instanceof Refusal ? next(new Error(error.code)) : socket.conn.close(),
    );
  });

  // A sign-out or a new role during the handshake found no socket to close, so look once more.
  io.on('connection', (socket) => {
    callerOf(socket)
      .then(({ member }) => {
        const allowed = roomsFor(member);
        const ownRooms = 2;
        if (
          socket.rooms.size !== allowed.length + ownRooms ||
          !allowed.every((room) => socket.rooms.has(room))
        )
          throw refuse.notAllowed();
      })
      .catch(() => socket.conn.close());
  });
}
