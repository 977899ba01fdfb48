import { Appearance } from 'react-native';

export const appearance = {
  /** Applies `theme` to what the system draws: dialogs, pickers and the iOS keyboard. */
  setTheme: theme => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
