import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

const useConnection = create(() => ({ online: true }));

export function watchConnection(): () => void {
  // NetInfo would otherwise ask a server of Google's whether the internet is there.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) =>
    useConnection.setState({ online: isConnected !== false }),
  );
}

export function useOnline(): boolean {
  return useConnection(state => state.online);
}
