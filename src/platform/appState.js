import { AppState } from 'react-native';

import { skipRepeats } from './skipRepeats';

// iOS reports `inactive` under a system prompt or the Control Centre, where the app keeps running.
const isActiveState = state => state !== 'background';

export const appState = {
  onChange: listener => {
    const notifyListener = skipRepeats(listener, isActiveState(AppState.currentState));
    const subscription = AppState.addEventListener('change', state =>
      notifyListener(isActiveState(state))
    );
    return () => subscription.remove();
  },
};

/** Calls `listener` on each return from the background, where system settings may have changed. */
export const onForeground = listener =>
  appState.onChange(isActive => {
    if (isActive) listener();
  });
