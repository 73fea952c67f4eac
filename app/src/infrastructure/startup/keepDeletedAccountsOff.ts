import { eraseDeletedAccounts } from '../../data/account/deletion';
import { reportIfUnexpected } from '../../data/api/errors';
import { acknowledgeExpiry, sessionState, watchAccount } from '../../data/session/sessionState';
import { showToast } from '../../presentation/store/toastStore';
import { accountStrings } from '../../presentation/strings/account';
import { whenBackInTouch } from './whenBackInTouch';

/** An account leaves this device too when it was deleted on another, or when the server's reply was lost. */
export function keepDeletedAccountsOff(): void {
  let lastUserId = '';
  const explain = (erased: string[]): void => {
    if (!erased.includes(lastUserId) || !sessionState.getState().expired) return;
    // The prompt to sign in again says that the designs are safe.
    acknowledgeExpiry();
    showToast(accountStrings.deletion.done);
  };
  const check = (): void => void eraseDeletedAccounts().then(explain, reportIfUnexpected);
  watchAccount(userId => {
    lastUserId = userId ?? lastUserId;
    check();
  });
  whenBackInTouch(check);
}
