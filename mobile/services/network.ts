import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from './Services';

export function watchNetwork(apiUrl: string): Connectivity['onNetworkChange'] {
  // Left alone, NetInfo would ask Google whether the internet is there.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
    useNativeReachability: false,
  });
  return (handler) => NetInfo.addEventListener((state) => handler(state.isConnected !== false));
}
