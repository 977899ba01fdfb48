// The browser's entry point: the app with stand-ins for everything that needs a phone.
import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { App } from '../../src/App';
import { createBrowserServices } from './createBrowserServices';
import { DevPanel } from './panel/DevPanel';

// As on a phone, covered screens are detached and the fonts are available offline.
enableScreens();
await Promise.all([...document.fonts].map(font => font.load()));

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
