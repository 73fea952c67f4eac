import type { Provider } from '@nestjs/common';
import { FirstRelease1799280000000 } from './migrations/1799280000000-first-release';
import { DesignHistory1799360000000 } from './migrations/1799360000000-design-history';
import { EveryVersion1799370000000 } from './migrations/1799370000000-every-version';
import { DeletedAccounts1799371000000 } from './migrations/1799371000000-deleted-accounts';
import { NoHistoryGaps1799372000000 } from './migrations/1799372000000-no-history-gaps';
import { VersionIds1799497975000 } from './migrations/1799497975000-version-ids';
import { IdleSessions1799497975001 } from './migrations/1799497975001-idle-sessions';
import { PatternSnapshots1799498064000 } from './migrations/1799498064000-pattern-snapshots';
import { ClosedOrders1799498065000 } from './migrations/1799498065000-closed-orders';
import { GallerySafety1799498066000 } from './migrations/1799498066000-gallery-safety';
import { ShippedPacks1799498315000 } from './migrations/1799498315000-shipped-packs';
import { Shelves1799500062000 } from './migrations/1799500062000-shelves';
import { PatternVariants1799500151000 } from './migrations/1799500151000-pattern-variants';
import { DeletedAccountRow } from './modules/account/application/account.service';
import { SessionRow, SignInCodeRow } from './modules/auth/domain/auth.entities';
import { FabricRow, MotifRow, PackRow } from './modules/catalog/domain/catalog.entities';
import { CommentReportRow, CommentRow } from './modules/comments/domain/comment.entities';
import { DesignRow, DesignVersionRow } from './modules/designs/domain/design.entities';
import {
  FabricPictureRow,
  GalleryPictureRow,
  PatternPictureRow,
  PictureUseRow,
} from './modules/fabric-pictures/domain/picture.entities';
import { FeedbackRow } from './modules/feedback/application/feedback.service';
import {
  BlockRow,
  FavoriteRow,
  GalleryItemRow,
  GallerySnapshotRow,
  QuiltReportRow,
} from './modules/gallery/domain/gallery.entities';
import { KitOrderRow, RefundRow } from './modules/kits/domain/kit-order.entity';
import { PatternSnapshotRow } from './modules/patterns/domain/pattern-snapshot';
import { PatternRow } from './modules/patterns/domain/pattern.entity';
import { ShelfItemRow, ShelfItemVersionRow } from './modules/shelves/application/shelves.service';
import { EntitlementRow } from './modules/store/application/entitlements.service';
import { UserRow } from './modules/users/domain/user.entity';
import { VideoRow } from './modules/videos/application/videos.service';
import { Database } from './shared/database/database';
import { DataPaths } from './shared/files';

export const ENTITIES = [
  BlockRow,
  CommentReportRow,
  CommentRow,
  DeletedAccountRow,
  DesignRow,
  DesignVersionRow,
  EntitlementRow,
  FabricPictureRow,
  FabricRow,
  FavoriteRow,
  FeedbackRow,
  GalleryItemRow,
  GalleryPictureRow,
  GallerySnapshotRow,
  KitOrderRow,
  MotifRow,
  PackRow,
  PatternPictureRow,
  PatternRow,
  PatternSnapshotRow,
  PictureUseRow,
  QuiltReportRow,
  RefundRow,
  SessionRow,
  ShelfItemRow,
  ShelfItemVersionRow,
  SignInCodeRow,
  UserRow,
  VideoRow,
];

const MIGRATIONS = [
  FirstRelease1799280000000,
  DesignHistory1799360000000,
  EveryVersion1799370000000,
  DeletedAccounts1799371000000,
  NoHistoryGaps1799372000000,
  VersionIds1799497975000,
  IdleSessions1799497975001,
  PatternSnapshots1799498064000,
  ClosedOrders1799498065000,
  GallerySafety1799498066000,
  ShippedPacks1799498315000,
  Shelves1799500062000,
  PatternVariants1799500151000,
];

export interface Storage {
  readonly paths: DataPaths;
  readonly database: Database;
}

/** Creates the database if there is none, and brings it up to date. */
export const openDatabase = (file: string): Promise<Database> =>
  Database.open(file, { entities: ENTITIES, migrations: MIGRATIONS });

export async function openStorage(dataDir: string): Promise<Storage> {
  const paths = new DataPaths(dataDir);
  return { paths, database: await openDatabase(paths.database) };
}

export const storageProviders = ({ paths, database }: Storage): Provider[] => [
  { provide: DataPaths, useValue: paths },
  { provide: Database, useValue: database },
];
