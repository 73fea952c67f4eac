import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../../domain/services';

// Left alone, NetInfo polls Google. Our own requests already show whether the server can be reached.
// Configuring drops every listener, so it happens once, before the first.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  subscribe(listener) {
    let reported: boolean | undefined;
    return NetInfo.addEventListener(({ isConnected }) => {
      const online = isConnected !== false;
      if (online === reported) return;
      reported = online;
      listener(online);
    });
  },
};
