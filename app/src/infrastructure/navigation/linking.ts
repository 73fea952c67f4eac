import { APP_LINK_PREFIX } from '@pressleaf/core/api';
import type { LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from './routes';

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [APP_LINK_PREFIX],
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: { screens: { MyDesigns: '', Gallery: 'gallery', Videos: 'videos', Account: 'account' } },
      GalleryDetail: 'gallery/:galleryId',
      Order: 'orders/:orderId',
    },
  },
};
