import type { Session } from '@pressleaf/core/api';
import axios, { AxiosError } from 'axios';
import { beginSession, currentUser, sessionState } from '../../src/data/session/sessionState';
import { sendSignOuts, signOut } from '../../src/data/session/signOut';
import { services } from '../../src/domain/services';
import { serverForSuite } from '../sync/server';

const server = serverForSuite();

const isOpen = async (session: Session) => (await server.as(session).get('/account')).ok;

async function signIn() {
  const session = await server.signIn();
  await beginSession(session);
  return session;
}

afterEach(() => void jest.restoreAllMocks());

test('sign-outs made offline are sent later, and leave the next session alone', async () => {
  const offline = jest.spyOn(axios, 'request').mockRejectedValue(new AxiosError('Network Error'));
  const left: Session[] = [];
  for (let count = 0; count < 2; count++) {
    left.push(await signIn());
    await signOut();
  }
  await sendSignOuts();
  expect([currentUser(), await services().sessionStore.read()]).toEqual([null, null]);
  expect(await Promise.all(left.map(isOpen))).toEqual([true, true]);

  offline.mockRestore();
  // As if the first sign-out had arrived, and only its reply had been lost.
  await server.as(left[0]).post('/auth/signout').expect(204);
  const next = await signIn();
  await sendSignOuts();
  expect(await Promise.all([...left, next].map(isOpen))).toEqual([false, false, true]);
  expect(sessionState.getState()).toEqual({ session: next, expired: false });
  expect(await services().signOutStore.read()).toBeNull();
});

test('a keychain that refuses to keep the token does not stop the sign-out', async () => {
  const session = await signIn();
  jest.spyOn(services().signOutStore, 'write').mockRejectedValue(new Error('Refused'));
  await signOut();
  await sendSignOuts();
  expect([currentUser(), await isOpen(session)]).toEqual([null, false]);
  expect(server.crashes.splice(0)).toEqual([new Error('Refused')]);
});
