import authStrings from './auth.json';
import commonStrings from './common.json';
import findStrings from './find.json';
import guideStrings from './guide.json';
import homeStrings from './home.json';
import importStrings from './import.json';
import listsStrings from './lists.json';
import readerStrings from './reader.json';
import remindersStrings from './reminders.json';
import resultsStrings from './results.json';
import scanningStrings from './scanning.json';
import sessionsStrings from './sessions.json';
import settingsStrings from './settings.json';
import subscriptionStrings from './subscription.json';
import syncStrings from './sync.json';

export const strings = {
  auth: authStrings,
  common: commonStrings,
  find: findStrings,
  guide: guideStrings,
  home: homeStrings,
  import: importStrings,
  lists: listsStrings,
  reader: readerStrings,
  reminders: remindersStrings,
  results: resultsStrings,
  scanning: scanningStrings,
  sessions: sessionsStrings,
  settings: settingsStrings,
  subscription: subscriptionStrings,
  sync: syncStrings,
};
