import axios from 'axios';

import { version } from '../../app.json';
import { createGzipAdapter } from '../standIns/gzipAdapter';
import { createClock } from './standIns/clock';
import { DateTimePicker } from './standIns/DateTimePicker';
import { createAppState, createLocale, createNetwork } from './standIns/deviceState';
import { createHaptics, createKeepAwake, createLinks, createSound } from './standIns/feedback';
import { createFiles, createShare } from './standIns/files';
import { createNotifications } from './standIns/notifications';
import { createPaymentsStandIn } from './standIns/payments';
import { createPermissions } from './standIns/permissions';
import { createReaderStandIn } from './standIns/reader';
import { createSheetClientStandIn } from './standIns/sheetClient';
import { createKeychain, createStorage } from './standIns/storage';
import { createTextSize } from './standIns/textSize';

/** Returns the app's `services`, and `standIns`: the same objects plus the remaining controls. */
export const createBrowserServices = async () => {
  const apiBaseUrl = `${window.location.origin}/api`;
  const devApi = axios.create({ baseURL: `${apiBaseUrl}/dev` });
  const clock = await createClock(devApi);
  const storage = createStorage();
  const keychain = createKeychain();
  const reader = createReaderStandIn({ storage, keychain });

  const services = {
    configuration: {
      apiBaseUrl,
      appVersion: version,
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
    },
    // The browser has no native dialogs to theme.
    appearance: { setTheme: () => {} },
    appState: createAppState(),
    clock,
    createBleManager: reader.createBleManager,
    DateTimePicker,
    files: createFiles(),
    haptics: createHaptics(),
    httpAdapter: createGzipAdapter('xhr'),
    keepAwake: createKeepAwake(),
    keychain,
    links: createLinks(),
    locale: createLocale(),
    network: createNetwork(),
    notifications: createNotifications(clock),
    payments: createPaymentsStandIn({ apiBaseUrl, storage, keychain }),
    permissions: createPermissions(),
    share: createShare(),
    sheetClient: createSheetClientStandIn({ apiBaseUrl }),
    sound: createSound(),
    storage,
  };

  return { services, standIns: { ...services, devApi, reader, textSize: createTextSize() } };
};
