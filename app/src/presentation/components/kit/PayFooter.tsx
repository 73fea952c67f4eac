import { formatMoney } from '@pressleaf/core';
import type { KitQuote } from '@pressleaf/core/api';
import type { ReactElement } from 'react';
import { kitStrings } from '../../strings/kit';
import Button from '../common/buttons/Button';
import Notice from '../common/status/Notice';
import FailureNotice from '../common/status/FailureNotice';
import type { KitCheckout } from './useKitCheckout';

interface Props {
  readonly quote: KitQuote;
  /** A change is being priced, so the total on screen is the old one. */
  readonly repricing: boolean;
  readonly checkout: KitCheckout;
}

/** Why the kit cannot be ordered as it stands. */
function problemWith(quote: KitQuote): string | undefined {
  const lines = quote.lines.filter(line => line.included);
  const discontinued = lines.filter(line => line.fabric.discontinued).length;
  if (discontinued > 0) return kitStrings.mustSwap(discontinued);
  return lines.length === 0 ? kitStrings.nothingChosen : undefined;
}

export default function PayFooter({ quote, repricing, checkout }: Props): ReactElement {
  const { pay, paying, error } = checkout;
  const problem = problemWith(quote);
  return (
    <>
      {problem ? <Notice tint="danger" message={problem} /> : <FailureNotice inForm error={error} onRetry={pay} />}
      <Button
        label={kitStrings.pay(formatMoney(quote.totalCents, quote.currency))}
        busy={paying || repricing}
        disabled={problem !== undefined}
        onPress={pay}
      />
    </>
  );
}
