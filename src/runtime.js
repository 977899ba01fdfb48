import { getSignOutOptions } from './actions/accountActions';
import { watchDeletedAccounts } from './actions/deletedAccountActions';
import { watchListStates } from './actions/listStateActions';
import { watchNotifications } from './actions/notificationActions';
import { watchReader } from './actions/readerActions';
import { watchRecords } from './actions/recordActions';
import { watchScanSession } from './actions/scanActions';
import { watchSubscription } from './actions/subscriptionActions';
import { watchSync } from './actions/syncActions';
import { ActivityLog } from './activity';
import { createApiClient } from './api';
import { Reader } from './bluetooth';
import { openDatabase } from './database';
import { ListRepository, SourceReader } from './lists';
import { createI18n } from './localization';
import { settingsChanged } from './reducers/settingsReducer';
import { signOutReasonChanged } from './reducers/signOutReducer';
import { ListStateTracker, ResultRepository } from './results';
import { Scanner } from './scanning';
import { selectLanguage } from './selectors/settingsSelectors';
import { createStore } from './store';
import { SyncEngine } from './sync';

// Each thunk subscribes to its services, or to the store, and returns the function that stops it.
const SIGNED_IN_WATCHERS = [
  watchRecords,
  watchSync,
  watchListStates,
  watchSubscription,
  watchReader,
  watchScanSession,
  watchNotifications,
  watchDeletedAccounts,
];
// Without an account there are no reminders, so this cancels the last account's notifications.
const SIGNED_OUT_WATCHERS = [watchNotifications, watchDeletedAccounts];

const createAccountServices = async baseServices => {
  const { account, configuration, storage } = baseServices;
  const services = { ...baseServices };
  // Each service takes those before it.
  services.database = await openDatabase({ storage, accountId: account.id });
  services.reader = new Reader(services);
  services.syncEngine = new SyncEngine({
    ...services,
    apiBaseUrl: configuration.apiBaseUrl,
    getToken: account.getToken,
  });
  services.sourceReader = new SourceReader(services);
  services.activityLog = new ActivityLog(services);
  services.resultRepository = new ResultRepository(services);
  services.listRepository = new ListRepository(services);
  services.listStateTracker = new ListStateTracker(services);
  services.scanner = new Scanner(services);
  return services;
};

const watchLanguage = (store, { i18n, locale }) => {
  const unsubscribeStore = store.subscribe(() => {
    const language = selectLanguage(store.getState());
    if (language !== i18n.language) i18n.changeLanguage(language);
  });
  const updateDeviceLanguage = () =>
    store.dispatch(settingsChanged({ deviceLanguage: locale.getLanguage() }));
  const unsubscribeLocale = locale.onChange(updateDeviceLanguage);
  updateDeviceLanguage();

  return () => {
    unsubscribeStore();
    unsubscribeLocale();
  };
};

/**
 * Starts the store and services of one sign-in, or of the signed-out screens when `credentials`
 * is `null`. Nothing in a runtime outlives `stop()`, so no state passes to the next account.
 */
export const startRuntime = async ({
  deviceServices,
  credentials,
  changeCredentials,
  signOutReason = null,
  previousEmail = null,
}) => {
  const stopController = new AbortController();
  let token = credentials?.token ?? null;
  let tokenWrite = null;
  const { accountId: id = null, email = null } = credentials ?? {};
  const account = {
    id,
    email,
    previousEmail,
    getToken: () => token,
    changeCredentials,
  };

  const api = createApiClient({
    baseUrl: deviceServices.configuration.apiBaseUrl,
    adapter: deviceServices.httpAdapter,
    signal: stopController.signal,
    getToken: account.getToken,
    onTokenRenewed: renewedToken => {
      token = renewedToken;
      // After a failed write the keychain keeps a valid token, which the next launch renews.
      tokenWrite = deviceServices.keychain
        .saveCredentials({ ...credentials, token })
        .catch(() => {});
    },
    onUnauthorized: errorCode => changeCredentials(null, getSignOutOptions(errorCode)),
  });

  const i18n = createI18n(deviceServices.locale.getLanguage());
  const baseServices = { ...deviceServices, account, api, i18n };
  const services = credentials ? await createAccountServices(baseServices) : baseServices;
  const { store, persistor } = await createStore(services);
  store.dispatch(signOutReasonChanged(signOutReason));

  const watchers = credentials ? SIGNED_IN_WATCHERS : SIGNED_OUT_WATCHERS;
  const stopFunctions = [
    watchLanguage(store, services),
    ...watchers.map(watch => store.dispatch(watch(store.subscribe))),
  ];

  const stopRuntime = async () => {
    stopController.abort();
    for (const stopWatcher of stopFunctions.toReversed()) await stopWatcher();
    await persistor.flush();
    persistor.pause();
    await services.database?.close();
    // A write that ended after sign-out would sign the next launch in again.
    await tokenWrite;
  };

  return { store, services, stop: stopRuntime };
};
