import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { ReducedMotionContext, ServicesContext } from '../../src/hooks';
import { RootNavigator } from '../../src/navigation/RootNavigator';
import { THEMES, ThemeContext } from '../../src/theme';

// Longer than a transition, and shorter than a toast.
const SETTLE_DURATION_MS = 500;

/** Runs `callback`, then the timers and renders that it causes. It requires Jest's fake timers. */
export const runAndSettle = async callback => {
  await act(async () => {
    await Promise.all([callback(), jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS)]);
  });
  // The first pass mounts pages and sheets, whose effects start further work.
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS));
};

/** Renders the signed-in screens, starting on Home, over the result of `createTestStore`. */
export const renderApp = async ({ store, services }) => {
  render(
    <GestureHandlerRootView>
      <Provider store={store}>
        <ServicesContext value={{ DateTimePicker: View, ...services }}>
          <I18nextProvider i18n={services.i18n}>
            <ThemeContext value={THEMES.light}>
              <ReducedMotionContext value>
                <RootNavigator />
              </ReducedMotionContext>
            </ThemeContext>
          </I18nextProvider>
        </ServicesContext>
      </Provider>
    </GestureHandlerRootView>
  );
  await runAndSettle(() => {});
};

export const pressControl = (role, name) => {
  const control = screen.getByRole(role, { name });
  return runAndSettle(() => fireEvent.press(control));
};

export const pressButton = name => pressControl('button', name);

export const openTab = name => pressControl('tab', name);

export const enterText = (label, text) => {
  const field = screen.getByLabelText(label);
  return runAndSettle(() => fireEvent.changeText(field, text));
};
