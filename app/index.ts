import { registerRootComponent } from 'expo';
import Config from 'react-native-config';
import { phoneServices } from './src/infrastructure/adapters';
import { readConfig } from './src/infrastructure/adapters/config';
import { noPurchases } from './src/infrastructure/adapters/purchases';
import { createApp } from './src/infrastructure/createApp';

registerRootComponent(createApp({ ...phoneServices, config: readConfig(Config), purchases: noPurchases }));
