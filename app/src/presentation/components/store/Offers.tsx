import Gem from 'lucide-react-native/icons/gem';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { services } from '../../../domain/services';
import { useSource } from '../../hooks/useSource';
import { commonStrings } from '../../strings/common';
import { storeStrings } from '../../strings/store';
import { colors } from '../../theme';
import Button from '../common/buttons/Button';
import Card from '../common/cards/Card';
import type { IconGlyph } from '../common/basics/Icon';
import ListRow from '../common/cards/ListRow';
import LoadingState from '../common/status/LoadingState';
import Notice from '../common/status/Notice';
import Section from '../common/layout/Section';
import { usePurchase, type Offer, type Purchase } from './usePurchase';

interface RowProps extends Offer {
  readonly icon: IconGlyph;
  readonly purchase: Purchase;
}

function OfferRow({ icon, purchase, ...offer }: RowProps): ReactElement {
  return (
    <ListRow
      icon={icon}
      title={offer.name}
      subtitle={offer.detail}
      trailing={
        <Button
          variant="quiet"
          compact
          label={offer.price}
          spokenLabel={storeStrings.buy(offer.name, offer.price)}
          busy={purchase.buying === offer.name}
          disabled={purchase.busy}
          onPress={() => purchase.buy(offer)}
          style={styles.price}
        />
      }
    />
  );
}

export default function Offers({ onCredited }: { readonly onCredited: () => void }): ReactElement {
  const { purchases } = services();
  const products = useSource({ queryKey: ['products'], queryFn: () => purchases.loadProducts() });
  const purchase = usePurchase(onCredited);
  if (products.isPending) return <LoadingState />;
  if (!products.data) {
    return (
      <Notice
        message={storeStrings.failures.unavailable}
        action={{ label: commonStrings.retry, onPress: products.refetch }}
      />
    );
  }
  return (
    <>
      <Section {...storeStrings.gemPacks}>
        <Card rows>
          {products.data.gemPacks.map(({ id, gems, price }) => (
            <OfferRow
              key={id}
              icon={Gem}
              name={storeStrings.gems(gems)}
              detail={storeStrings.patterns(gems)}
              price={price}
              buy={() => purchases.buyGems(id)}
              purchase={purchase}
            />
          ))}
        </Card>
      </Section>
      <Section {...storeStrings.passes}>
        <Card rows>
          {products.data.passes.map(({ days, price }) => (
            <OfferRow
              key={days}
              icon={Ticket}
              name={storeStrings.pass(days)}
              detail={storeStrings.unlimited}
              price={price}
              buy={() => purchases.buyPass(days)}
              purchase={purchase}
            />
          ))}
        </Card>
      </Section>
      <Button
        variant="quiet"
        label={storeStrings.restore}
        busy={purchase.restoring}
        disabled={purchase.busy}
        onPress={purchase.restore}
      />
    </>
  );
}

const styles = StyleSheet.create({
  price: { minWidth: 80, borderColor: colors.accent, backgroundColor: colors.accentTint },
});
