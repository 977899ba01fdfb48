import { buildEpc, buildItems } from '../dev/testing/builders';
import { advanceTime, getSheet, getText, getToast, pressButton, returnHome } from './support/app';
import { expect, test } from './support/fixtures';
import { importList, startCheck } from './support/lists';
import { getResultRows, noteResult, openLatestResults, openResultsTab } from './support/results';
import { finishCheck, scanTags } from './support/scanning';
import { seedPhone } from './support/seedPhone';

const LIST_NAME = 'Gold showroom';

const finishFirstCheck = async page => {
  await importList(page, { items: buildItems(3), name: LIST_NAME });
  await startCheck(page);
  await finishCheck(page);
};

const finishNextCheck = async (page, readEpcs) => {
  await returnHome(page);
  await pressButton(page, new RegExp(`^${LIST_NAME} 3 items`));
  await startCheck(page);
  if (readEpcs) await scanTags(page, readEpcs);
  await finishCheck(page);
};

const noteAllRows = async (page, reasonLabel) => {
  await pressButton(page, 'Add notes');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Add a note · 3');
  await pressButton(getSheet(page), reasonLabel);
};

test('workflow: "at repair" appears in the next check on the other phone', async ({
  page,
  openPhone,
}) => {
  await finishFirstCheck(page);
  await noteResult(page, 'RG-1000', 'At repair');
  const otherPhone = await openPhone();
  // The session's copy of the note is uploaded after the list's, so it shows that both arrived.
  await openLatestResults(otherPhone);
  await getResultRows(otherPhone, 'At repair').waitFor();

  await finishNextCheck(otherPhone);

  await expect(getResultRows(otherPhone, 'RG-1000')).toContainText('At repair');
});

test('workflow: a note clears when its tag is read', async ({ page }) => {
  await finishFirstCheck(page);
  await noteResult(page, 'RG-1000', 'At repair');
  await noteResult(page, 'RG-1001', 'At repair');

  await finishNextCheck(page, [buildEpc(0)]);
  await finishNextCheck(page);

  await expect(getResultRows(page, 'At repair')).toHaveText([/RG-1001/]);
});

test('an unknown tag can be marked "not stock"', async ({ page, account }) => {
  await seedPhone({ page, account }, async ({ addList, addPausedCheck }) =>
    addPausedCheck(await addList(buildItems(1)), [buildEpc(0), buildEpc(99)])
  );
  await pressButton(page, 'Resume');
  await finishCheck(page);
  await openResultsTab(page, 'unknown');

  await noteResult(page, 'Not in this list', 'Not stock');

  await expect(getResultRows(page)).toHaveText([/Not stock · today/]);
});

test('a noted row sorts last, and the headline counts the others as unexplained', async ({
  page,
}) => {
  await finishFirstCheck(page);

  await noteResult(page, 'RG-1000', 'Sold');

  await expect(getResultRows(page)).toHaveText([/RG-1001/, /RG-1002/, /RG-1000/]);
  await expect(getText(page, '3 missing, 2 unexplained')).toBeVisible();
});

test('a note with its own text shows the text and its age', async ({ page }) => {
  await finishFirstCheck(page);
  await getText(page, 'RG-1000').click();
  await pressButton(getSheet(page), 'Other');
  await page.getByRole('textbox', { name: 'Reason' }).fill('At the photographer');
  await pressButton(page, 'Save');
  await getResultRows(page, 'At the photographer').waitFor();

  await advanceTime(page, 3 * 24 * 60 * 60 * 1000);

  await expect(getResultRows(page, 'RG-1000')).toContainText('At the photographer · 3 days ago');
});

test('Undo restores the earlier notes of all selected rows', async ({ page }) => {
  await finishFirstCheck(page);
  await noteResult(page, 'RG-1000', 'On loan');
  await noteAllRows(page, 'Sold');
  await getText(page, '3 missing, all explained').waitFor();

  await pressButton(getToast(page), 'Undo');

  await expect(getResultRows(page, /On loan|Sold/)).toHaveText([/RG-1000.*On loan/]);
});
