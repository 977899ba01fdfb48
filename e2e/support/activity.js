import { getHeading, getSheet, openTab, pressButton, returnHome } from './app';

export const openActivity = async page => {
  await returnHome(page);
  await openTab(page, 'Sessions');
  await pressButton(page, 'Activity');
  await getHeading(page, 'Activity').waitFor();
};

/** Returns the entries on the Activity screen, or only those that contain `text`. */
export const getActivityRows = (page, text) =>
  page.getByTestId('activity-row').filter({ visible: true, hasText: text });

/** Returns the items of the open entry. */
export const getActivityItems = page => page.getByTestId('activity-item');

/** On List detail, or on Scan session before the start. */
export const setCountedBy = async (page, name) => {
  await pressButton(page, /^(Add who is counting$|Counted by: )/);
  await page.getByRole('textbox', { name: 'Name or shift' }).fill(name);
  await pressButton(getSheet(page), 'Done');
};
