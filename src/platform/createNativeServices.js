import { createSheetClient } from '../importer';
import { appearance } from './appearance';
import { appState } from './appState';
import { clock } from './clock';
import { configuration } from './configuration';
import { createBleManager } from './createBleManager';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { createKeychain } from './keychain';
import { links } from './links';
import { locale } from './locale';
import { network } from './network';
import { createNotifications } from './notifications';
import { payments } from './payments';
import { permissions } from './permissions';
import { share } from './share';
import { createSound } from './sound';
import { storage } from './storage';

/** Returns the `services` of `<App>` on a phone. Call it once, while the bundle loads. */
export const createNativeServices = () => ({
  appearance,
  appState,
  clock,
  configuration,
  createBleManager,
  DateTimePicker,
  files,
  haptics,
  keepAwake,
  keychain: createKeychain({ storage }),
  links,
  locale,
  network,
  notifications: createNotifications({ storage }),
  payments,
  permissions,
  share,
  sheetClient: createSheetClient(),
  sound: createSound(),
  storage,
});
