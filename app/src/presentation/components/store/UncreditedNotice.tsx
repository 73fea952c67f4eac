import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { account } from '../../../data/account/account';
import { uncreditedPurchases } from '../../../data/account/receipts';
import { useSource } from '../../hooks/useSource';
import { useUser } from '../../hooks/useUser';
import { storeStrings } from '../../strings/store';
import Notice from '../common/status/Notice';

const CLAIM_AGAIN_MS = 10_000;

/** Stays for as long as a purchase is paid for but not on the account. Otherwise it draws nothing. */
export default function UncreditedNotice(): ReactElement {
  const { waiting = 0, refused = 0 } = useSource(uncreditedPurchases, { enabled: useUser() !== null }).data ?? {};
  // Loading the account sends the kept receipts again.
  useSource(account, { enabled: waiting > 0, refetchInterval: CLAIM_AGAIN_MS });
  return (
    <>
      {waiting > 0 && <Notice icon={Clock} {...storeStrings.waiting(waiting)} />}
      {refused > 0 && <Notice tint="danger" {...storeStrings.unverified} />}
    </>
  );
}
