import { once } from 'node:events';
import { createServer } from 'node:http';

import cors from 'cors';
import express from 'express';

import { createEventSockets } from './createEventSockets.js';
import { createState } from './fixtures.js';
import { buildErrorReply, HttpError } from './replies.js';
import { ROUTES } from './routes/index.js';

function requireAccess(access, account) {
  if (access === 'public') return;
  if (!account) throw new HttpError(401, 'unauthenticated');
  if (access === 'partner' && account.agent?.status !== 'active') {
    throw new HttpError(403, 'agent_not_active');
  }
}

function computeReply({ access, handle }, state, { headers, params, query, body = {} }) {
  const session = state.sessions.find(({ token }) => headers.authorization === `Bearer ${token}`);
  const account = state.accounts.find(({ id }) => id === session?.accountId);
  try {
    requireAccess(access, account);
    return handle({ state, session, account, agent: account?.agent, params, query, body });
  } catch (error) {
    if (error instanceof HttpError) return error.reply;
    throw error;
  }
}

function sendReply(response, { status = 200, headers, body }) {
  // Node's own Date header would ignore a test's fake clock.
  response
    .status(status)
    .set({ Date: new Date().toUTCString(), ...headers })
    .send(body);
}

/** Creates the in-memory API. A `routeName` is a key of ROUTES, such as 'PATCH /visits/:id'. */
export function createFakeApi() {
  const app = express();
  const server = createServer(app);
  // An interceptor takes a function that computes the normal reply. It returns the reply to send,
  // or null to close the connection instead.
  const interceptors = new Map();

  function interceptAll(routeName, interceptor) {
    if (!ROUTES[routeName]) throw new Error(`The fake API has no routeName=${routeName}`);
    interceptors.set(routeName, interceptor);
    return () => interceptors.delete(routeName);
  }

  function interceptNext(routeName, interceptor) {
    const removeInterceptor = interceptAll(routeName, (getNormalReply) => {
      removeInterceptor();
      return interceptor(getNormalReply);
    });
  }

  const fakeApi = {
    state: createState(),
    requests: [],
    eventSockets: createEventSockets(server),

    /** Returns the `{ params, query, body }` of each request to the route, oldest first. */
    getRequests: (routeName) =>
      fakeApi.requests.filter((request) => request.routeName === routeName),

    forceNextReply: (routeName, reply) => interceptNext(routeName, () => reply),

    /** Sends `reply` to every request, until the returned function is called. */
    forceReplies: (routeName, reply) => interceptAll(routeName, () => reply),

    /** Applies the next request, then closes its connection without a response. */
    loseNextResponse(routeName) {
      interceptNext(routeName, (getNormalReply) => {
        getNormalReply();
        return null;
      });
    },

    /** Applies the next request, and holds its response until the returned function is called. */
    holdNextResponse(routeName) {
      const { promise: released, resolve: releaseResponse } = Promise.withResolvers();
      interceptNext(routeName, (getNormalReply) => {
        const reply = getNormalReply();
        return released.then(() => reply);
      });
      return releaseResponse;
    },

    /** Leaves every request pending, until the returned function is called. */
    pauseRequests(routeName) {
      const { promise: resumed, resolve: resumeRequests } = Promise.withResolvers();
      interceptAll(routeName, (getNormalReply) => resumed.then(getNormalReply));
      return resumeRequests;
    },

    reset() {
      interceptors.clear();
      Object.assign(fakeApi, { state: createState(), requests: [] });
    },

    /** Starts the server and returns its port. */
    async listen({ port = 0, host = '127.0.0.1' } = {}) {
      await once(server.listen(port, host), 'listening');
      return server.address().port;
    },

    close() {
      fakeApi.eventSockets.terminateAll();
      server.close();
      server.closeAllConnections();
    },
  };

  app.use(cors({ exposedHeaders: ['Content-Disposition', 'Date', 'Retry-After'] }), express.json());

  for (const [routeName, route] of Object.entries(ROUTES)) {
    const [method, path] = routeName.split(' ');
    app[method.toLowerCase()](path, async (request, response) => {
      const { params, query, body } = request;
      fakeApi.requests.push({ routeName, params, query, body });

      const getNormalReply = () => computeReply(route, fakeApi.state, request);
      const interceptor = interceptors.get(routeName);
      const reply = interceptor ? await interceptor(getNormalReply) : getNormalReply();
      if (reply) sendReply(response, reply);
      else response.destroy();
    });
  }

  // Lets a developer force an error by hand during `npm run dev:fake`.
  app.post('/fake/next-error', ({ body: { routeName, status, code, ...fields } }, response) => {
    fakeApi.forceNextReply(routeName, buildErrorReply(status, code, fields));
    response.sendStatus(204);
  });

  // The fake sends no mail, so a developer reads a password reset code here.
  app.get('/fake/reset-codes', (request, response) => {
    const accounts = fakeApi.state.accounts.filter(({ resetCode }) => resetCode);
    response.json(accounts.map(({ email, resetCode }) => ({ email, resetCode })));
  });

  app.use((request, response) => sendReply(response, buildErrorReply(404, 'not_found')));

  return fakeApi;
}
