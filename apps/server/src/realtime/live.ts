import type { LiveEvents } from '@pontiva/contract/events';
import type { Server } from 'socket.io';

/** The open sockets of every server. */
export interface Live {
  announce: <Name extends keyof LiveEvents>(
    rooms: string[],
    event: Name,
    payload: LiveEvents[Name],
  ) => void;
  /** Their apps reconnect, and get whatever rooms their logins now allow. */
  disconnect: (rooms: string[]) => void;
}

export function liveOver(io: Server): Live {
  // To Socket.IO, no room means every socket.
  return {
    announce: (rooms, event, payload) => {
      if (rooms.length > 0) io.to(rooms).emit<string>(event, payload);
    },
    disconnect: (rooms) => {
      if (rooms.length > 0) io.in(rooms).disconnectSockets(true);
    },
  };
}
