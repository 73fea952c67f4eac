/** The browser's stand-ins keep these in localStorage, where the dev panel and the browser tests set them. */
export const SETTING_KEYS = {
  cameraRefused: 'pressleaf.cameraRefused',
  apiUrl: 'pressleaf.apiUrl',
  token: 'pressleaf.token',
  signOuts: 'pressleaf.signOuts',
  purchaseOutcome: 'pressleaf.purchaseOutcome',
} as const;

export const FILE_CACHE = 'pressleaf-files';
