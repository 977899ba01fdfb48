import { createMemoryStorage } from '../dev/standIns/memoryStorage';
import { settingsChanged } from './reducers/settingsReducer';
import { createStore } from './store';

const openStore = storage => createStore({ storage, account: { id: null } });

const saveTheme = async (storage, theme) => {
  const { store, persistor } = await openStore(storage);
  store.dispatch(settingsChanged({ theme }));
  await persistor.flush();
};

const readTheme = async storage => (await openStore(storage)).store.getState().settings.theme;

it('restores the settings after a restart', async () => {
  const storage = createMemoryStorage();

  await saveTheme(storage, 'dark');

  expect(await readTheme(storage)).toBe('dark');
});

it('does not write over settings that it failed to read', async () => {
  const storage = createMemoryStorage();
  await saveTheme(storage, 'dark');

  storage.failReads();
  await saveTheme(storage, 'light');
  storage.clearFaults();

  expect(await readTheme(storage)).toBe('dark');
});
