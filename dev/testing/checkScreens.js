import { screen } from '@testing-library/react-native';

import { connectionOpened } from '../../src/reducers/readerReducer';
import { SIMULATED_DEVICES } from '../reader';
import { pressButton, renderApp } from './renderApp';

/** Renders Home over the result of `createScanStore`, with a connected reader. */
export const openHome = async ({ store, ...services }) => {
  const { id, name } = SIMULATED_DEVICES.cs710s;
  store.dispatch(connectionOpened({ id, name }));
  await renderApp({ store, services });
};

/** Renders Home with a paused check that has read `epcs`. */
export const openHomeWithPausedCheck = async (fixture, epcs) => {
  await fixture.scanTags(epcs);
  await fixture.scanner.pause();
  await openHome(fixture);
};

/** On Scan session, with items missing. */
export const finishCheck = async () => {
  await pressButton('Finish');
  await pressButton(/^Finish (check|anyway)$/);
};

/** Renders the Results that Finish opens for a check that has read `epcs`. */
export const openEditableResults = async (fixture, epcs = []) => {
  await openHomeWithPausedCheck(fixture, epcs);
  await pressButton('Resume');
  await finishCheck();
};

/** Asserts the counters or tabs that `countsByLabel` names, such as `{ Matched: 2 }`. */
export const expectCounts = countsByLabel => {
  for (const [label, count] of Object.entries(countsByLabel)) {
    expect(screen.getByLabelText(`${label}: ${count}`)).toBeOnTheScreen();
  }
};

/** Asserts that the rows with `testId` match `patterns`, in order. */
export const expectRows = (patterns, testId = 'result-row') => {
  const rows = screen.getAllByTestId(testId);
  expect(rows).toHaveLength(patterns.length);
  rows.forEach((row, index) => expect(row).toHaveTextContent(patterns[index]));
};
