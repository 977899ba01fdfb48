// The entry point of `npm run start:simulated`: real adapters, but a simulated reader and store.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';

import { name } from '../../app.json';
import { App } from '../../src/App';
import { createNativeServices } from '../../src/platform/createNativeServices';
import { createFakePayments } from '../payments';
import { createReaderSimulation } from '../reader';
import { loadOpenSession } from '../standIns/loadOpenSession';
import { addDevMenuItems } from './addDevMenuItems';

const nativeServices = createNativeServices();
const { configuration, keychain, storage } = nativeServices;

const reader = createReaderSimulation({
  loadOpenSession: () => loadOpenSession({ storage, keychain }),
});
const payments = createFakePayments({ apiBaseUrl: configuration.apiBaseUrl, storage, keychain });
addDevMenuItems({ reader, payments });

const services = { ...nativeServices, createBleManager: reader.createBleManager, payments };

const Root = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Root);
