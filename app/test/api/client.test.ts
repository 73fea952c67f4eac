import { once } from 'node:events';
import { createServer, type RequestListener, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { z } from 'zod';
import { api, noReply } from '../../src/data/api/client';
import { ApiError, OfflineError } from '../../src/data/api/errors';
import { beginSession, currentToken, restoreSession, sessionState } from '../../src/data/session/sessionState';
import { sessionOf } from '../account/sessions';
import { provideTestServices } from '../support/services';

let handle: RequestListener;
const server = createServer((request, response) => handle(request, response));
const refuse = (response: ServerResponse) =>
  response.writeHead(401).end(JSON.stringify({ code: 'signed_out', message: 'Sign in' }));

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => void server.close().closeAllConnections());
beforeEach(() => {
  provideTestServices({ config: { apiUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}` } });
  return beginSession(sessionOf('first'));
});

it('sends the token as a bearer header, and holds the reply to its schema', async () => {
  handle = (request, response) => response.end(JSON.stringify({ heard: request.headers.authorization }));
  expect(await api.get('/', z.object({ heard: z.string() }))).toEqual({ heard: 'Bearer token-of-first' });
  await expect(api.get('/', z.object({ heard: z.number() }))).rejects.toBeInstanceOf(z.ZodError);
});

it('does not take a page for the empty reply that confirms a change', async () => {
  handle = (_request, response) => response.end('<h1>Back soon</h1>');
  await expect(api.delete('/account', noReply)).rejects.toBeInstanceOf(z.ZodError);
});

it.each<[string, RequestListener]>([
  ['the connection drops', request => request.socket.destroy()],
  ['a proxy has no server behind it', (_request, response) => response.writeHead(502).end('<h1>Bad Gateway</h1>')],
])('counts as offline, and stays signed in, when %s', async (_case, listener) => {
  handle = listener;
  await expect(api.get('/', noReply)).rejects.toBeInstanceOf(OfflineError);
  expect(currentToken()).toBe('token-of-first');
});

it('ends the session for good on a 401', async () => {
  handle = (_request, response) => refuse(response);
  await expect(api.get('/', noReply)).rejects.toBeInstanceOf(ApiError);
  await restoreSession();
  expect(sessionState.getState()).toEqual({ session: null, expired: true });
});

it('keeps a newer session when an old token is refused late', async () => {
  handle = (_request, response) => void beginSession(sessionOf('second')).then(() => refuse(response));
  await expect(api.get('/', noReply)).rejects.toMatchObject({ code: 'signed_out' });
  expect(currentToken()).toBe('token-of-second');
});
