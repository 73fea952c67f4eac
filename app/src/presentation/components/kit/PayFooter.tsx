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
  /** A swap is being priced, so the total on screen is the old one. */
  readonly repricing: boolean;
  readonly checkout: KitCheckout;
}

export default function PayFooter({ quote, repricing, checkout }: Props): ReactElement {
  const { pay, paying, error } = checkout;
  const discontinued = quote.lines.filter(line => line.fabric.discontinued).length;
  return (
    <>
      {discontinued > 0 ? (
        <Notice tint="danger" message={kitStrings.mustSwap(discontinued)} />
      ) : (
        <FailureNotice inForm error={error} onRetry={pay} />
      )}
      <Button
        label={kitStrings.pay(formatMoney(quote.totalCents, quote.currency))}
        busy={paying || repricing}
        disabled={discontinued > 0}
        onPress={pay}
      />
    </>
  );
}
