import type { AppConfig } from '../../domain/services';

/** Takes the values that react-native-config built in from app/.env. */
export function readConfig(settings: { readonly API_URL?: string }): AppConfig {
  const apiUrl = (settings.API_URL ?? '').trim().replace(/\/+$/, '');
  if (!/^https?:\/\/\S+$/.test(apiUrl)) {
    throw new Error("Set API_URL in app/.env to the server's address, then build the app again");
  }
  return { apiUrl };
}
