import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../types';

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google address. Without that probe, iOS always reports
  // isInternetReachable=false, so only isConnected is read.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // isConnected=null means unknown, which must not disable the app.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
