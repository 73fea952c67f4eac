import { DeletionCheck } from '../../data/account/deletion';
import { reportIfUnexpected } from '../../data/api/errors';
import { acknowledgeExpiry, sessionState, watchAccount } from '../../data/session/sessionState';
import { showToast } from '../../presentation/store/toastStore';
import { accountStrings } from '../../presentation/strings/account';
import { whenBackInTouch } from './whenBackInTouch';

/** An account leaves this device too when it was deleted on another, or when the server's reply was lost. */
export function keepDeletedAccountsOff(): void {
  const deletions = new DeletionCheck();
  let lastUserId = '';
  const explain = (erased: string[]): void => {
    if (!erased.includes(lastUserId) || !sessionState.getState().expired) return;
    // The prompt to sign in again would say that the designs are safe, so it is closed.
    acknowledgeExpiry();
    showToast(accountStrings.deletion.done);
  };
  const check = (): void => void deletions.eraseDeleted().then(explain, reportIfUnexpected);
  watchAccount(userId => {
    if (userId) deletions.watch((lastUserId = userId));
    // Only when a session ends: the check at launch comes from whenBackInTouch.
    else if (lastUserId) check();
  });
  whenBackInTouch(check);
}
