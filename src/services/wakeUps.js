import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// By default NetInfo polls a Google address on iOS. Our own sync is the only probe.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back on reconnect and on return to the foreground. Gives a way to stop. */
export const onWakeUp = listener => {
  let wasConnected = true;
  const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && !wasConnected) {
      listener();
    }
    wasConnected = isConnected;
  });
  const appState = AppState.addEventListener('change', state => {
    if (state === 'active') {
      listener();
    }
  });
  return () => {
    stopWatchingNetwork();
    appState.remove();
  };
};
