// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import { Linking } from 'react-native';
import Config from 'react-native-config';
import type { Services } from '../../domain/services';
import { keepDownloadsOutOfBackups } from './backup';
import { captureSvg } from './captureSvg';
import { connectivity } from './connectivity';
import { startCrashReports } from './crashReports';
import { files } from './files';
import { mail } from './mail';
import PdfView from './PdfView';
import { pictures, removeTemporaryPictures } from './pictures';
import { createSessionStore } from './sessionStore';
import { share } from './share';
import { storage } from './storage';
import VideoView from './VideoView';

const crashReports = startCrashReports(Config.SENTRY_DSN);
keepDownloadsOutOfBackups(crashReports);
removeTemporaryPictures().catch(crashReports.report);

/** Import this before the app, so that a crash while the app's modules load is reported too. */
export const phoneServices: Omit<Services, 'config' | 'purchases'> = {
  sessionStore: createSessionStore(storage, crashReports, 'session'),
  signOutStore: createSessionStore(storage, crashReports, 'signOuts'),
  storage,
  files,
  pictures,
  share,
  mail,
  openLink: url => Linking.openURL(url),
  PdfView,
  VideoView,
  captureSvg,
  connectivity,
  crashReports,
};
