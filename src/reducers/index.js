import { accountReducer } from './accountReducer';
import { notificationsReducer } from './notificationsReducer';
import { passwordResetReducer } from './passwordResetReducer';
import { readerReducer } from './readerReducer';
import { remindersReducer, scanSessionsReducer, stockListsReducer } from './recordReducers';
import { scanReducer } from './scanReducer';
import { settingsReducer } from './settingsReducer';
import { subscriptionReducer } from './subscriptionReducer';
import { syncReducer } from './syncReducer';

export const reducers = {
  account: accountReducer,
  notifications: notificationsReducer,
  passwordReset: passwordResetReducer,
  reader: readerReducer,
  reminders: remindersReducer,
  scan: scanReducer,
  scanSessions: scanSessionsReducer,
  settings: settingsReducer,
  stockLists: stockListsReducer,
  subscription: subscriptionReducer,
  sync: syncReducer,
};
