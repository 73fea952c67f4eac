import type { Outcome, Services, SessionStore } from '@pressleaf/app/src/domain/services';
import { storage } from '@pressleaf/app/src/infrastructure/adapters/storage';
import { showToast } from '@pressleaf/app/src/presentation/store/toastStore';
import { createFakePurchases } from '../standIns/fakePurchases';
import { SETTING_KEYS } from './settings';
import { captureSvg } from './standIns/captureSvg';
import { connectivity } from './standIns/connectivity';
import { openBrowserFiles } from './standIns/files';
import PdfView from './standIns/PdfView';
import { browserPictures } from './standIns/pictures';
import { purchaseOutcome } from './standIns/purchaseOutcome';
import VideoView from './standIns/VideoView';

async function copyLink({ url }: { url: string }): Promise<Outcome> {
  const message = await navigator.clipboard.writeText(url).then(
    () => `Link copied: ${url}`,
    () => `Link to share: ${url}`,
  );
  showToast(message);
  return 'done';
}

const keychainEntry = (key: string): SessionStore => ({
  read: async () => localStorage.getItem(key),
  write: async secret => localStorage.setItem(key, secret),
  clear: async () => localStorage.removeItem(key),
});

export async function browserServices(): Promise<Services> {
  const apiUrl =
    localStorage.getItem(SETTING_KEYS.apiUrl) ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000';
  const files = await openBrowserFiles();
  return {
    config: { apiUrl },
    purchases: createFakePurchases({ apiUrl, chooseOutcome: async () => purchaseOutcome() }),
    sessionStore: keychainEntry(SETTING_KEYS.token),
    signOutStore: keychainEntry(SETTING_KEYS.signOuts),
    storage,
    files,
    pictures: browserPictures(files),
    share: { shareLink: copyLink, shareFile: files.saveToFiles },
    // Like a phone with no mail account.
    mail: { compose: async () => 'unavailable' },
    openLink: async url => void window.open(url, '_blank'),
    PdfView,
    VideoView,
    captureSvg,
    connectivity,
    crashReports: { report: error => console.error(error) },
  };
}
