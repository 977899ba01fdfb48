import { listSettingsReducer } from './listSettingsReducer';
import { notificationsReducer } from './notificationsReducer';
import { passwordResetReducer } from './passwordResetReducer';
import { readerReducer } from './readerReducer';
import {
  activityEventsReducer,
  remindersReducer,
  scanSessionsReducer,
  stockListsReducer,
} from './recordReducers';
import { settingsReducer } from './settingsReducer';
import { signOutReducer } from './signOutReducer';
import { subscriptionReducer } from './subscriptionReducer';
import { syncReducer } from './syncReducer';

export const reducers = {
  activityEvents: activityEventsReducer,
  listSettings: listSettingsReducer,
  notifications: notificationsReducer,
  passwordReset: passwordResetReducer,
  reader: readerReducer,
  reminders: remindersReducer,
  scanSessions: scanSessionsReducer,
  settings: settingsReducer,
  signOut: signOutReducer,
  stockLists: stockListsReducer,
  subscription: subscriptionReducer,
  sync: syncReducer,
};
