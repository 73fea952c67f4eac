import type { ReactElement } from 'react';
import { account } from '../../../data/account/account';
import type { ScreenProps } from '../../../infrastructure/navigation/routes';
import Loaded from '../../components/common/status/Loaded';
import Notice from '../../components/common/status/Notice';
import Screen from '../../components/common/layout/Screen';
import Offers from '../../components/store/Offers';
import UncreditedNotice from '../../components/store/UncreditedNotice';
import WalletCard from '../../components/store/WalletCard';
import { useSource } from '../../hooks/useSource';
import { useUser } from '../../hooks/useUser';
import { storeStrings } from '../../strings/store';

export default function StoreScreen({ navigation, route }: ScreenProps<'Store'>): ReactElement {
  const forPattern = Boolean(route.params?.forPattern);
  const loading = useSource(account);
  const user = useUser();
  return (
    <Screen title={storeStrings.title} subtitle={storeStrings.subtitle} scroll>
      <UncreditedNotice />
      <Loaded from={loading}>
        {loaded => (
          <>
            {forPattern && <Notice message={storeStrings.needGem} />}
            <WalletCard user={user ?? loaded} />
            <Offers onCredited={() => forPattern && navigation.goBack()} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
