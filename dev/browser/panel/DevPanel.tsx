import type { ReactElement } from 'react';
import type { FakeOutcome } from '../../standIns/fakePurchases';
import { SETTING_KEYS } from '../settings';
import { purchaseOutcome } from '../standIns/purchaseOutcome';
import Inbox from './Inbox';

const OUTCOMES: Record<FakeOutcome, string> = {
  succeed: 'Succeeds',
  cancel: 'Buyer backs out',
  refuse: 'Vendor refuses',
  unavailable: 'Vendor is down',
  stall: 'Stalls until you choose another',
};

export default function DevPanel({ apiUrl }: { readonly apiUrl: string }): ReactElement {
  return (
    <aside className="panel">
      <h2>Dev panel</h2>
      <p>Stands in for a mail app and a billing vendor. No mail is sent and no money moves.</p>
      <h3>Test logins</h3>
      <p>
        Any address works. <code>quilter@example.com</code> starts with five gems, and{' '}
        <code>moderator@example.com</code> can moderate.
      </p>
      <h3>Inbox</h3>
      <Inbox apiUrl={apiUrl} />
      <h3 id="outcome">The next purchase</h3>
      <div role="radiogroup" aria-labelledby="outcome">
        {Object.entries(OUTCOMES).map(([outcome, label]) => (
          <label key={outcome}>
            <input
              type="radio"
              name="outcome"
              defaultChecked={outcome === purchaseOutcome()}
              onChange={() => localStorage.setItem(SETTING_KEYS.purchaseOutcome, outcome)}
            />
            {label}
          </label>
        ))}
      </div>
    </aside>
  );
}
