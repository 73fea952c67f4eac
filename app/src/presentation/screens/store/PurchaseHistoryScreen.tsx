import { GRANT_PRODUCT_ID } from '@pressleaf/core/api';
import Gem from 'lucide-react-native/icons/gem';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { entitlements } from '../../../data/account/receipts';
import type { ScreenProps } from '../../../infrastructure/navigation/routes';
import Badge from '../../components/common/basics/Badge';
import Card from '../../components/common/cards/Card';
import EmptyState from '../../components/common/status/EmptyState';
import ListRow from '../../components/common/cards/ListRow';
import PagedList from '../../components/common/cards/PagedList';
import Screen from '../../components/common/layout/Screen';
import UncreditedNotice from '../../components/store/UncreditedNotice';
import { usePages } from '../../hooks/usePages';
import { formatDate } from '../../strings/common';
import { storeStrings } from '../../strings/store';

export default function PurchaseHistoryScreen({ navigation }: ScreenProps<'PurchaseHistory'>): ReactElement {
  const pages = usePages(entitlements);
  const openStore = { label: storeStrings.history.openStore, onPress: () => navigation.navigate('Store') };
  return (
    <Screen title={storeStrings.history.title} scroll>
      <UncreditedNotice />
      <PagedList
        pages={pages}
        empty={<EmptyState icon={ReceiptText} {...storeStrings.history.empty} action={openStore} />}
      >
        {purchases => (
          <Card rows>
            {purchases.map(({ id, productId, kind, quantity, daysGranted, createdAt }) => (
              <ListRow
                key={id}
                icon={kind === 'gems' ? Gem : Ticket}
                title={kind === 'gems' ? storeStrings.gems(quantity) : storeStrings.pass(daysGranted)}
                subtitle={formatDate(createdAt)}
              >
                {productId === GRANT_PRODUCT_ID && <Badge tint="success" label={storeStrings.history.gift} />}
              </ListRow>
            ))}
          </Card>
        )}
      </PagedList>
    </Screen>
  );
}
