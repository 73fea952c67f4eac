import { useMutation } from '@tanstack/react-query';
import Gem from 'lucide-react-native/icons/gem';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { restorePurchases, type ClaimResult } from '../../../data/account/receipts';
import { buy, offers, type Offer } from '../../../data/store/offers';
import { PurchaseError } from '../../../domain/services';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useSource } from '../../hooks/useSource';
import { showFailure, showToast } from '../../store/toastStore';
import { commonStrings } from '../../strings/common';
import { storeStrings } from '../../strings/store';
import { colors } from '../../theme';
import Button from '../common/buttons/Button';
import Card from '../common/cards/Card';
import ListRow from '../common/cards/ListRow';
import Section from '../common/layout/Section';
import LoadingState from '../common/status/LoadingState';
import Notice from '../common/status/Notice';

const KINDS = {
  gems: { icon: Gem, section: storeStrings.gemPacks, name: storeStrings.gems, detail: storeStrings.patterns },
  pass: { icon: Ticket, section: storeStrings.passes, name: storeStrings.pass, detail: () => storeStrings.unlimited },
};

const nameOf = ({ kind, amount }: Offer): string => KINDS[kind].name(amount);

const isCredited = (result: ClaimResult): boolean => result === 'credited' || result === 'known';

function explain(error: unknown): void {
  if (!(error instanceof PurchaseError)) showFailure(error);
  else showToast(storeStrings.failures[error.reason], error.reason === 'cancelled' ? 'info' : 'error');
}

export default function Offers({ onCredited }: { readonly onCredited: () => void }): ReactElement {
  const largeText = useIsLargeText();
  const forSale = useSource(offers);
  const buying = useMutation({
    mutationFn: buy,
    onError: explain,
    onSuccess: (result, offer) =>
      isCredited(result)
        ? showToast(storeStrings.added(nameOf(offer)), 'success')
        : showToast(storeStrings.notAddedYet),
  });
  const restoring = useMutation({
    mutationFn: restorePurchases,
    onError: explain,
    onSuccess: count => showToast(storeStrings.restored(count), 'success'),
  });
  const busy = buying.isPending || restoring.isPending;

  if (forSale.isPending) return <LoadingState />;
  if (!forSale.data) {
    const retry = { label: commonStrings.retry, onPress: forSale.refetch };
    return <Notice message={storeStrings.failures.unavailable} action={retry} />;
  }
  if (forSale.data.length === 0) return <Notice {...storeStrings.closed} />;

  const renderOffer = (offer: Offer): ReactElement => (
    <ListRow
      key={offer.amount}
      icon={KINDS[offer.kind].icon}
      title={nameOf(offer)}
      subtitle={KINDS[offer.kind].detail(offer.amount)}
      trailing={
        <Button
          variant="quiet"
          // A price must be as easy to read as what it buys.
          compact={!largeText}
          label={offer.price}
          spokenLabel={storeStrings.buy(nameOf(offer), offer.price)}
          busy={buying.isPending && nameOf(buying.variables) === nameOf(offer)}
          disabled={busy}
          onPress={() => buying.mutate(offer, { onSuccess: result => isCredited(result) && onCredited() })}
          style={styles.price}
        />
      }
    />
  );
  return (
    <>
      {Object.entries(KINDS).map(([kind, { section }]) => (
        <Section key={kind} {...section}>
          <Card rows>{forSale.data.filter(offer => offer.kind === kind).map(renderOffer)}</Card>
        </Section>
      ))}
      <Button
        variant="quiet"
        label={storeStrings.restore}
        busy={restoring.isPending}
        disabled={busy}
        onPress={() => restoring.mutate()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  price: { minWidth: 80, borderColor: colors.accent, backgroundColor: colors.accentTint },
});
