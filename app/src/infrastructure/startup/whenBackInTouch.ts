import { AppState } from 'react-native';
import { services } from '../../domain/services';

/** Calls back at launch, on reconnecting and on returning to the app. */
export function whenBackInTouch(listener: () => unknown): void {
  // The first report comes soon after subscribing, which makes the call at launch.
  services().connectivity.subscribe(online => online && listener());
  AppState.addEventListener('change', state => state === 'active' && listener());
}
