import type { PatternVariant } from '@pressleaf/core/api';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Picture } from '../../domain/services';

export type TabRoutes = {
  MyDesigns: undefined;
  Gallery: undefined;
  Videos: undefined;
  Account: undefined;
};

/** What the user was doing when sign-in came up. */
export type SignInReason =
  'account' | 'pattern' | 'buy' | 'favorite' | 'comment' | 'report' | 'block' | 'feedback' | 'import';

export type StackRoutes = {
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  NewDesign: undefined;
  RecentlyDeleted: undefined;
  Editor: { designId: string };
  Photo: { designId: string; picture: Picture };
  GeneratePattern: { designId: string };
  DownloadPattern: { galleryId: string };
  PatternViewer: { patternId: string };
  RemakePattern: { patternId: string; name: string; variant: PatternVariant };
  MatFiles: { patternId: string };
  CopyShopFile: { patternId: string };
  MyPatterns: undefined;
  OrderKit: { patternId: string };
  Order: { orderId: string };
  Store: { forPattern?: boolean } | undefined;
  SignIn: { reason?: SignInReason } | undefined;
  GalleryDetail: { galleryId: string };
  VideoPlayer: { videoId: string };
  Moderation: undefined;
  MySubmissions: undefined;
  BlockedQuilters: undefined;
  PurchaseHistory: undefined;
  OrderHistory: undefined;
  Feedback: undefined;
  Credits: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type -- how React Navigation types useNavigation */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
