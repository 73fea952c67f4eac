import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import TabBar from '../../presentation/components/shell/TabBar';
import AccountScreen from '../../presentation/screens/account/AccountScreen';
import GalleryScreen from '../../presentation/screens/gallery/GalleryScreen';
import MyDesignsScreen from '../../presentation/screens/myDesigns/MyDesignsScreen';
import VideosScreen from '../../presentation/screens/videos/VideosScreen';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

export default function HomeTabs(): ReactElement {
  return (
    <Tabs.Navigator tabBar={props => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="MyDesigns" component={MyDesignsScreen} />
      <Tabs.Screen name="Gallery" component={GalleryScreen} />
      <Tabs.Screen name="Videos" component={VideosScreen} />
      <Tabs.Screen name="Account" component={AccountScreen} />
    </Tabs.Navigator>
  );
}
