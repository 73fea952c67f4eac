import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import CreditsScreen from '../../presentation/screens/account/CreditsScreen';
import FeedbackScreen from '../../presentation/screens/account/FeedbackScreen';
import EditorScreen from '../../presentation/screens/editor/EditorScreen';
import BlockedQuiltersScreen from '../../presentation/screens/gallery/BlockedQuiltersScreen';
import GalleryDetailScreen from '../../presentation/screens/gallery/GalleryDetailScreen';
import MySubmissionsScreen from '../../presentation/screens/gallery/MySubmissionsScreen';
import OrderScreen from '../../presentation/screens/kit/OrderScreen';
import OrderHistoryScreen from '../../presentation/screens/kit/OrderHistoryScreen';
import OrderKitScreen from '../../presentation/screens/kit/OrderKitScreen';
import ModerationScreen from '../../presentation/screens/moderation/ModerationScreen';
import RecentlyDeletedScreen from '../../presentation/screens/myDesigns/RecentlyDeletedScreen';
import NewDesignScreen from '../../presentation/screens/newDesign/NewDesignScreen';
import CopyShopFileScreen from '../../presentation/screens/patterns/CopyShopFileScreen';
import DownloadPatternScreen from '../../presentation/screens/patterns/DownloadPatternScreen';
import GeneratePatternScreen from '../../presentation/screens/patterns/GeneratePatternScreen';
import MatFilesScreen from '../../presentation/screens/patterns/MatFilesScreen';
import MyPatternsScreen from '../../presentation/screens/patterns/MyPatternsScreen';
import PatternViewerScreen from '../../presentation/screens/patterns/PatternViewerScreen';
import RemakePatternScreen from '../../presentation/screens/patterns/RemakePatternScreen';
import SignInScreen from '../../presentation/screens/signIn/SignInScreen';
import PurchaseHistoryScreen from '../../presentation/screens/store/PurchaseHistoryScreen';
import StoreScreen from '../../presentation/screens/store/StoreScreen';
import VideoPlayerScreen from '../../presentation/screens/videos/VideoPlayerScreen';
import HomeTabs from './HomeTabs';
import type { ScreenProps, StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

// It brings the whole photo conversion with it, so it is loaded only when it is opened.
const loadPhotoScreen = (): ComponentType<ScreenProps<'Photo'>> =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  require('../../presentation/screens/photo/PhotoScreen').default;

export default function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen name="NewDesign" component={NewDesignScreen} />
      <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
      {/* Swiping back would fight with dragging a piece near the edge. */}
      <Stack.Screen name="Editor" component={EditorScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="Photo" getComponent={loadPhotoScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="GeneratePattern" component={GeneratePatternScreen} />
      <Stack.Screen name="DownloadPattern" component={DownloadPatternScreen} />
      <Stack.Screen name="PatternViewer" component={PatternViewerScreen} />
      <Stack.Screen name="RemakePattern" component={RemakePatternScreen} />
      <Stack.Screen name="MatFiles" component={MatFilesScreen} />
      <Stack.Screen name="CopyShopFile" component={CopyShopFileScreen} />
      <Stack.Screen name="MyPatterns" component={MyPatternsScreen} />
      <Stack.Screen name="OrderKit" component={OrderKitScreen} />
      <Stack.Screen name="Order" component={OrderScreen} />
      <Stack.Screen name="OrderHistory" component={OrderHistoryScreen} />
      <Stack.Screen name="Store" component={StoreScreen} />
      <Stack.Screen name="PurchaseHistory" component={PurchaseHistoryScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="GalleryDetail" component={GalleryDetailScreen} />
      <Stack.Screen name="MySubmissions" component={MySubmissionsScreen} />
      <Stack.Screen name="BlockedQuilters" component={BlockedQuiltersScreen} />
      <Stack.Screen name="VideoPlayer" component={VideoPlayerScreen} />
      <Stack.Screen name="Moderation" component={ModerationScreen} />
      <Stack.Screen name="Feedback" component={FeedbackScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
    </Stack.Navigator>
  );
}
