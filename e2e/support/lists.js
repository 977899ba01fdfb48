import { randomUUID } from 'node:crypto';

import { convertItemsToRows, getSheetLink, serializeFile } from '../../dev/samples';
import { chooseOption, getButton, getHeading, getSheet, openTab, pressButton } from './app';

const getStartButton = page => getButton(page, /^Start check · /);

/** Presses the button `buttonName`, and answers the file dialog with `bytes`, `rows` or `items`. */
export const chooseFile = async (
  page,
  { fileName = 'stock.csv', items, rows, bytes },
  buttonName = 'Choose file'
) => {
  const buffer = Buffer.from(bytes ?? serializeFile(fileName, rows ?? convertItemsToRows(items)));
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles({ name: fileName, mimeType: 'application/octet-stream', buffer });
};

/** Goes from Home to Column mapping with a file. */
export const openMapping = async (page, file) => {
  await pressButton(page, 'Import');
  await chooseFile(page, file);
  await pressButton(page, 'Continue');
  await getHeading(page, 'Match columns').waitFor();
};

/** Goes from Column mapping to List detail. */
export const saveList = async (page, name) => {
  if (name) await page.getByRole('textbox', { name: 'List name' }).fill(name);
  await pressButton(page, /^Save [\d,]+ items?$/);
  await page.getByRole('searchbox').waitFor();
};

/**
 * Imports a file from Home, and ends on List detail.
 *
 * @param {{ fileName?: string, name?: string, rows?: Array[], items?: object[] }} list `rows` start
 *   with the header row. Without `name`, the list gets its default name.
 */
export const importList = async (page, { name, ...file }) => {
  await openMapping(page, file);
  await saveList(page, name);
};

/** Publishes `rows` or `items` on the dev server. `update` takes the same, and replaces them. */
export const publishSheet = async (server, { title = 'Shop stock', ...content }) => {
  const sheetId = randomUUID();
  const updateSheet = ({ items, rows = convertItemsToRows(items) }) =>
    server.devApi.put(`/sheets/${sheetId}`, { title, rows });
  await updateSheet(content);
  return {
    link: getSheetLink(sheetId),
    update: updateSheet,
    delete: () => server.devApi.delete(`/sheets/${sheetId}`),
  };
};

/** Submits `link` on the Import page. */
export const loadLink = async (page, link) => {
  await openTab(page, 'Link');
  await page.getByRole('textbox', { name: 'Spreadsheet link' }).fill(link);
  await pressButton(page, 'Load sheet');
};

/** Imports a sheet link from Home, and ends on List detail. */
export const importSheet = async (page, { link, name }) => {
  await pressButton(page, 'Import');
  await loadLink(page, link);
  await pressButton(page, 'Continue');
  await saveList(page, name);
};

/** Confirms the open change preview. */
export const confirmUpdate = async page => {
  await pressButton(getSheet(page), /^Update list$|and update$/);
  await getButton(page, 'Refresh').waitFor();
};

/** Refreshes the open list from its sheet, which must have changed. */
export const refreshList = async page => {
  await pressButton(page, 'Refresh');
  await confirmUpdate(page);
};

/** Sets the filter chips that `filter` has a value for. */
export const chooseFilter = async (page, { group, location }) => {
  if (group) {
    await pressButton(page, /^(All groups$|Group: )/);
    await chooseOption(page, group);
  }
  if (location) {
    await pressButton(page, /^(All locations$|Location: )/);
    await chooseOption(page, location);
  }
};

/** Opens Scan session from List detail. */
export const startCheck = page => getStartButton(page).click();

/** Chooses a command in the menu of List detail. */
export const chooseListCommand = async (page, name) => {
  await pressButton(page, 'More options');
  await pressButton(getSheet(page), name);
};

export const renameList = async (page, name) => {
  await chooseListCommand(page, 'Rename');
  await page.getByRole('textbox', { name: 'List name' }).fill(name);
  await pressButton(page, 'Save');
  await getHeading(page, name).waitFor();
};

/** Deletes the open list, and ends on Home. */
export const deleteList = async page => {
  await chooseListCommand(page, 'Delete');
  await pressButton(page, 'Delete list');
  await getHeading(page, 'Tallywave').waitFor();
};
