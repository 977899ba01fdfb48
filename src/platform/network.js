import NetInfo from '@react-native-community/netinfo';

import { onForeground } from './appState';
import { skipRepeats } from './skipRepeats';

// By default NetInfo polls a Google server on iOS. Only the connection state is used here.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  onChange: listener => {
    const notifyListener = skipRepeats(listener);
    // `isConnected` is null while unknown, and a request is then worth trying.
    const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) =>
      notifyListener(isConnected !== false)
    );
    // iOS does not report a change that happened in the background.
    const unsubscribeFromForeground = onForeground(() => NetInfo.refresh());

    return () => {
      unsubscribeFromNetInfo();
      unsubscribeFromForeground();
    };
  },
};
