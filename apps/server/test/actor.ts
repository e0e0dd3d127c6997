import { io } from 'socket.io-client';
import supertest from 'supertest';

/** Someone who calls the API: signed in when `login` has an access token, else a stranger. */
export function actorAt(url, login = {}) {
  const actor = {
    ...login,
    /** A supertest request, for headers, uploads and raw bodies. */
    request(method, path) {
      const request = supertest(url)[method](`/api${path}`);
      return actor.accessToken ? request.auth(actor.accessToken, { type: 'bearer' }) : request;
    },
    /** The whole response. Like the app, it refreshes once when the clock has outrun its token. */
    async send(method, path, body) {
      const response = await actor.request(method, path).send(body);
      if (response.status !== 401 || !(await actor.refresh())) return response;
      return actor.request(method, path).send(body);
    },
    async refresh() {
      if (!actor.refreshToken) return false;
      const { ok, body } = await supertest(url)
        .post('/api/auth/refresh')
        .send({ refreshToken: actor.refreshToken });
      if (ok) Object.assign(actor, body);
      return ok;
    },
    /** The problem details of a call that must fail. */
    async refused(method, path, body) {
      const response = await actor.send(method, path, body);
      if (response.ok) throw new Error(`${method} ${path} was not refused`);
      return response.body;
    },
    /** A real socket, with every event that it hears in `heard`. */
    async listen() {
      const socket = io(url, {
        auth: { token: actor.accessToken },
        transports: ['websocket'],
        reconnection: false,
        forceNew: true,
      });
      const heard = [];
      socket.onAny((event, payload) => heard.push({ event, ...payload }));
      await new Promise((resolve, reject) =>
        socket.once('connect', resolve).once('connect_error', reject),
      );
      return { socket, heard };
    },
  };
  // get, post and the rest give the body of a call that must succeed.
  for (const method of ['get', 'post', 'put', 'patch', 'delete']) {
    actor[method] = async (path, body) => {
      const response = await actor.send(method, path, body);
      if (!response.ok)
        throw new Error(`${method} ${path} answered ${response.status}: ${response.text}`);
      return response.body;
    };
  }
  return actor;
}
