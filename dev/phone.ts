import { registerRootComponent } from 'expo';
import { Alert } from 'react-native';
import Config from 'react-native-config';
import { phoneServices } from '@pressleaf/app/src/infrastructure/adapters';
import { readConfig } from '@pressleaf/app/src/infrastructure/adapters/config';
import { createApp } from '@pressleaf/app/src/infrastructure/createApp';
import { createFakePurchases, type FakeOutcome } from './standIns/fakePurchases';

/** Android's alerts hold three buttons. Leave this one open to see a slow purchase. */
const chooseOutcome = (): Promise<FakeOutcome> =>
  new Promise(resolve =>
    Alert.alert('Test purchase', 'No money is taken.', [
      { text: 'Cancel', style: 'cancel', onPress: () => resolve('cancel') },
      { text: 'Refuse', style: 'destructive', onPress: () => resolve('refuse') },
      { text: 'Succeed', onPress: () => resolve('succeed') },
    ]),
  );

const config = readConfig({ API_URL: Config.API_URL || process.env.EXPO_PUBLIC_API_URL });
const purchases = createFakePurchases({ apiUrl: config.apiUrl, chooseOutcome });

registerRootComponent(createApp({ ...phoneServices, config, purchases }));
