import { expect } from '@playwright/test';

import { getButton, getHeading, getSheet, pressButton } from './app';
import { callSimulation, connectReader, setTagsInRange } from './reader';
import { exportCsv } from './results';

const CATEGORY_LABELS = {
  matched: 'Matched',
  missing: 'Missing',
  extra: 'Extra',
  unknown: 'Unknown',
};
const DEFAULT_RSSI_DBM = -50;

export const expectReading = (page, isReading) =>
  expect.poll(() => callSimulation(page, 'isReading'), { intervals: [50] }).toBe(isReading);

/** On Scan session: connects a reader unless one is connected, with no tags in range. */
export const prepareReader = async page => {
  await setTagsInRange(page, []);
  const startButton = getButton(page, 'Start');
  await startButton.or(getButton(page, 'Connect')).waitFor();
  if (!(await startButton.isVisible())) await connectReader(page);
  await startButton.waitFor();
};

export const startScanning = async page => {
  await prepareReader(page);
  await pressButton(page, 'Start');
  await expectReading(page, true);
};

/** Makes the running reader report each of `tags` once: EPCs or `{ epc, rssi }`. */
export const reportTags = (page, tags) =>
  callSimulation(
    page,
    'reportReads',
    tags.map(tag => (typeof tag === 'string' ? { epc: tag, rssi: DEFAULT_RSSI_DBM } : tag))
  );

/** On Scan session: connects if necessary, starts, reads each of `tags` once, and pauses. */
export const scanTags = async (page, tags) => {
  await startScanning(page);
  await reportTags(page, tags);
  await pressButton(page, 'Pause');
  await expectReading(page, false);
};

/** Presses Finish, accepts its confirmation if there is one, and waits for Results. */
export const finishCheck = async page => {
  await pressButton(page, 'Finish');
  const confirmButton = getButton(getSheet(page), /^Finish/);
  const resultsHeading = getHeading(page, 'Results');
  await confirmButton.or(resultsHeading).waitFor();
  if (await confirmButton.isVisible()) await confirmButton.click();
  await resultsHeading.waitFor();
};

export const getCounter = (page, category) =>
  getButton(page, new RegExp(`^${CATEGORY_LABELS[category]}: `));

/** Asserts the given counts on Scan session, a live list or Results. */
export const expectCounts = async (page, counts) => {
  for (const [category, count] of Object.entries(counts)) {
    const label = CATEGORY_LABELS[category];
    const counter = getCounter(page, category).or(page.getByRole('tab', { name: `${label}: ` }));
    await expect(counter).toHaveAccessibleName(`${label}: ${count.toLocaleString('en-US')}`);
  }
};

/** On Results: exports the CSV, and returns the category of each row by its EPC. */
export const exportCategories = async page => {
  const { rows } = await exportCsv(page);
  return Object.fromEntries(rows.map(({ epc, category }) => [epc, category]));
};
