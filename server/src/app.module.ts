import { Module, type DynamicModule, type Provider } from '@nestjs/common';
import { AccountModule } from './modules/account/account.module';
import { AuthModule } from './modules/auth/auth.module';
import { CatalogModule } from './modules/catalog/catalog.module';
import { CommentsModule } from './modules/comments/comments.module';
import { DesignsModule } from './modules/designs/designs.module';
import { FabricPicturesModule } from './modules/fabric-pictures/fabric-pictures.module';
import { FeedbackModule } from './modules/feedback/feedback.module';
import { GalleryModule } from './modules/gallery/gallery.module';
import { HealthModule } from './modules/health/health.module';
import { KitsModule } from './modules/kits/kits.module';
import { LegalModule } from './modules/legal/legal.module';
import { ModerationModule } from './modules/moderation/moderation.module';
import { PatternsModule } from './modules/patterns/patterns.module';
import { QuotaModule } from './modules/quota/quota.module';
import { ShelvesModule } from './modules/shelves/shelves.module';
import { StoreModule } from './modules/store/store.module';
import { VideosModule } from './modules/videos/videos.module';
import { PictureCache } from './modules/pictures/application/picture-cache';

@Module({})
class SharedModule {}

@Module({
  imports: [
    AccountModule,
    AuthModule,
    CatalogModule,
    CommentsModule,
    DesignsModule,
    FabricPicturesModule,
    FeedbackModule,
    GalleryModule,
    HealthModule,
    KitsModule,
    LegalModule,
    ModerationModule,
    PatternsModule,
    QuotaModule,
    ShelvesModule,
    StoreModule,
    VideosModule,
  ],
})
export class AppModule {
  /** Makes what the entry point handed in available to every feature. */
  static with(handedIn: Provider[]): DynamicModule {
    const providers = [...handedIn, PictureCache];
    return { module: AppModule, imports: [{ module: SharedModule, global: true, providers, exports: providers }] };
  }
}
