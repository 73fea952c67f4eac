import type { Outcome, Services } from '@pressleaf/app/src/domain/services';
import { connectivity } from '@pressleaf/app/src/infrastructure/adapters/connectivity';
import { storage } from '@pressleaf/app/src/infrastructure/adapters/storage';
import { showToast } from '@pressleaf/app/src/presentation/store/toastStore';
import { createFakePurchases } from '../standIns/fakePurchases';
import { SETTING_KEYS } from './settings';
import { captureSvg } from './standIns/captureSvg';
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

export async function browserServices(): Promise<Services> {
  const apiUrl =
    localStorage.getItem(SETTING_KEYS.apiUrl) ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000';
  const files = await openBrowserFiles();
  return {
    config: { apiUrl },
    purchases: createFakePurchases({ apiUrl, chooseOutcome: async () => purchaseOutcome() }),
    sessionStore: {
      read: async () => localStorage.getItem(SETTING_KEYS.token),
      write: async token => localStorage.setItem(SETTING_KEYS.token, token),
      clear: async () => localStorage.removeItem(SETTING_KEYS.token),
    },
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
