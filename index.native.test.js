import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import './dev/testing/nativeModules';

// MainActivity.kt and SceneDelegate.swift start the component with this name.
const MAIN_COMPONENT_NAME = 'Tallywave';

// Loads outside the test, because transforming the whole app can exceed the test timeout.
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('./index');
const providersByName = new Map(registerComponent.mock.calls);

jest.useFakeTimers();

it('boots with the real adapters to the Sign in screen', async () => {
  const Root = providersByName.get(MAIN_COMPONENT_NAME)();

  render(<Root />);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
