import type { ComponentType } from 'react';
import {
  RepeatedWriteError,
  type AppConfig,
  type Connectivity,
  type CrashReports,
  type KeyValueStorage,
  type SessionStore,
} from './device';
import type { FileService } from './files';
import type { PictureService } from './pictures';
import type { PurchaseService } from './purchases';
import type { MailService, ShareService } from './sharing';
import type { CaptureSvg, PdfViewProps, VideoViewProps } from './views';

export * from './device';
export * from './files';
export * from './pictures';
export * from './purchases';
export * from './sharing';
export * from './views';

/** Everything that the app needs from the device. An entry point hands it in. */
export interface Services {
  readonly config: AppConfig;
  readonly purchases: PurchaseService;
  readonly sessionStore: SessionStore;
  /** The tokens of sessions that were signed out here, until the server has heard. */
  readonly signOutStore: SessionStore;
  readonly storage: KeyValueStorage;
  readonly files: FileService;
  readonly pictures: PictureService;
  readonly share: ShareService;
  readonly mail: MailService;
  readonly openLink: (url: string) => Promise<void>;
  readonly PdfView: ComponentType<PdfViewProps>;
  readonly VideoView: ComponentType<VideoViewProps>;
  readonly captureSvg: CaptureSvg;
  readonly connectivity: Connectivity;
  readonly crashReports: CrashReports;
}

let provided: Services | undefined;

export function provideServices(given: Services): void {
  provided = given;
}

/** Call it where a service is used, not while a module loads. */
export function services(): Services {
  if (!provided) throw new Error('The app was started without its services');
  return provided;
}

/** For work that nobody waits on: `promise.catch(reportError)`. */
export function reportError(error: unknown): void {
  if (!(error instanceof RepeatedWriteError)) services().crashReports.report(error);
}
