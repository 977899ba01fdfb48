import { watchRecords } from '../../src/actions/recordActions';
import { openDatabase } from '../../src/database';
import { createI18n } from '../../src/localization';
import { createStore } from '../../src/store';
import { addDatabaseServices } from './databaseServices';
import { createTestServices } from './testServices';

/** Returns a signed-in store over a real database, with no watcher but `watchRecords`. */
export const createTestStore = async overrides => {
  const account = { id: 'account-1', email: 'shop@example.com' };
  const deviceServices = createTestServices({ account, i18n: createI18n('en'), ...overrides });
  const database = await openDatabase({
    storage: deviceServices.storage,
    accountId: deviceServices.account.id,
  });
  const services = addDatabaseServices({ ...deviceServices, database });
  const { store, persistor } = await createStore(services);
  store.dispatch(watchRecords());
  return { store, persistor, services };
};
