// Hermes has no `crypto.getRandomValues`, which uuid needs.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';

import { name } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/platform/createNativeServices';

const services = createNativeServices();

const Root = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Root);
