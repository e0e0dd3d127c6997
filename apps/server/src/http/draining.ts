import type { Server, ServerResponse } from 'node:http';
import type { Socket } from 'node:net';

/**
 * Returns a function that ends every connection once the last answer has gone out. Closing a server
 * alone would wait for a proxy's kept connections, a browser's spare ones and sleeping phones.
 */
export function connectionDrain(http: Server): () => void {
  const connections = new Set<Socket>();
  const underWay = new Set<ServerResponse>();
  let draining = false;

  function hangUpIfDrained(): void {
    if (draining && underWay.size === 0) for (const socket of connections) socket.destroySoon();
  }

  http.on('connection', (socket) => {
    connections.add(socket.once('close', () => connections.delete(socket)));
  });
  http.prependListener('request', (_request, response) => {
    if (draining) response.shouldKeepAlive = false;
    underWay.add(response);
    response.once('close', () => {
      underWay.delete(response);
      hangUpIfDrained();
    });
  });

  return () => {
    draining = true;
    for (const response of underWay) response.shouldKeepAlive = false;
    hangUpIfDrained();
  };
}
