import { isRefusal, OfflineError, signedOut } from '../api/errors';

/** The connection or the session failed, not the thing being sent, and the request may have arrived all the same. */
export const isCutOff = (error: unknown): boolean => error instanceof OfflineError || isRefusal(error, 'signed_out');

/** Requests for one account. None leaves with another's token, and a reply that arrives after a sign-out is dropped. */
export class AccountRequests<Server> {
  constructor(
    private readonly server: Server,
    private readonly isSignedIn: () => boolean,
  ) {}

  async ask<Reply>(request: (server: Server) => Promise<Reply>): Promise<Reply> {
    const checkAccount = (): void => {
      if (!this.isSignedIn()) throw signedOut();
    };
    checkAccount();
    return request(this.server).finally(checkAccount);
  }

  /** Like `ask`, with null for what the server does not have. */
  askIfThere<Reply>(request: (server: Server) => Promise<Reply>): Promise<Reply | null> {
    return this.ask(request).catch((error: unknown) => {
      if (isRefusal(error, 'not_found')) return null;
      throw error;
    });
  }
}
