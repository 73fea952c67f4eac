import { userSchema, type Session, type User } from '@pressleaf/core/api';
import { createStore } from 'zustand/vanilla';
import { reportError, services } from '../../domain/services';
import { readJson, writeJson } from '../storedJson';

const USER_KEY = 'session/user';

interface SessionState {
  readonly session: Session | null;
  /** The server ended the session, and the user has not been told yet. */
  readonly expired: boolean;
}

export const sessionState = createStore<SessionState>(() => ({ session: null, expired: false }));

export const currentUser = (): User | null => sessionState.getState().session?.user ?? null;
export const currentToken = (): string | null => sessionState.getState().session?.token ?? null;

/** Calls back at once, then whenever someone signs in or out. A guest is null. */
export function watchAccount(listener: (userId: string | null) => void): () => void {
  listener(currentUser()?.id ?? null);
  return sessionState.subscribe(({ session }, before) => {
    if (session?.user.id !== before.session?.user.id) listener(session?.user.id ?? null);
  });
}

/** The user is kept beside the token, so that the app starts signed in while offline. */
export async function restoreSession(): Promise<void> {
  const [token, user] = await Promise.all([
    services().sessionStore.read().catch(reportError),
    readJson(USER_KEY, userSchema),
  ]);
  sessionState.setState({ session: token && user ? { token, user } : null });
}

export async function beginSession(session: Session): Promise<void> {
  // In this order, an interruption never leaves one account's token beside another's user.
  await services().storage.removeMany([USER_KEY]);
  await services().sessionStore.write(session.token);
  await writeJson(USER_KEY, session.user);
  sessionState.setState({ session, expired: false });
}

export async function endSession({ expired = false } = {}): Promise<void> {
  sessionState.setState({ session: null, expired });
  await Promise.all([services().sessionStore.clear(), services().storage.removeMany([USER_KEY])]);
}

/** A reply that arrives after its account has signed out changes nothing. */
export function updateUser(change: Partial<User> & Pick<User, 'id'>): void {
  const { session } = sessionState.getState();
  if (session?.user.id !== change.id) return;
  const user = { ...session.user, ...change };
  sessionState.setState({ session: { ...session, user } });
  writeJson(USER_KEY, user).catch(reportError);
}

export const acknowledgeExpiry = (): void => sessionState.setState({ expired: false });
