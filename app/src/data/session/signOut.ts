import { Mutex } from 'async-mutex';
import { reportError, services } from '../../domain/services';
import { closeSession } from '../api/client';
import { isRefusal, reportIfUnexpected } from '../api/errors';
import { currentToken, endSession } from './sessionState';

const storing = new Mutex();
const sending = new Mutex();

const unsentTokens = async (): Promise<string[]> => (await services().signOutStore.read())?.split(' ') ?? [];

const changeUnsent = (change: (tokens: string[]) => string[]): Promise<void> =>
  storing.runExclusive(async () => {
    const tokens = change(await unsentTokens());
    await (tokens.length > 0 ? services().signOutStore.write(tokens.join(' ')) : services().signOutStore.clear());
  });

async function send(token: string): Promise<void> {
  await closeSession(token).catch((error: unknown) => {
    // That refusal means that the session has ended already.
    if (!isRefusal(error, 'signed_out')) throw error;
  });
  await changeUnsent(tokens => tokens.filter(other => other !== token));
}

/** Tells the server of the sign-outs that it has not heard of. It never rejects: what is left waits for the next call. */
export const sendSignOuts = (): Promise<void> =>
  sending
    .runExclusive(async () => {
      for (const token of await storing.runExclusive(unsentTokens)) await send(token);
    })
    .catch(reportIfUnexpected);

/** Does not wait for the server. The token is kept, for this purpose only, until the server has ended its session. */
export async function signOut(): Promise<void> {
  const token = currentToken();
  if (!token) return;
  await changeUnsent(tokens => [...tokens, token]).catch(reportError);
  const ended = endSession();
  sending.runExclusive(() => send(token)).catch(reportIfUnexpected);
  await ended;
}
