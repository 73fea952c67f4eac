import type { FakeOutcome } from '../../standIns/fakePurchases';
import { SETTING_KEYS } from '../settings';

export const purchaseOutcome = (): FakeOutcome =>
  (localStorage.getItem(SETTING_KEYS.purchaseOutcome) as FakeOutcome | null) ?? 'succeed';
