// The browser's entry point: the app with stand-ins for everything that needs a phone.
import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';

import { App } from '../../src/App';
import { createBrowserServices } from './createBrowserServices';
import { DevPanel } from './panel/DevPanel';

const { services, standIns } = await createBrowserServices();

// Browser tests drive the stand-ins through this object.
window.standIns = standIns;

AppRegistry.registerComponent('Tallywave', () => App);
AppRegistry.runApplication('Tallywave', {
  rootTag: document.getElementById('app'),
  initialProps: { services },
});

if (new URLSearchParams(window.location.search).get('panel') !== 'off') {
  createRoot(document.getElementById('panel')).render(<DevPanel standIns={standIns} />);
}
