import { buildEpc, buildItems } from '../dev/testing/builders';
import { pressButton, returnHome } from './support/app';
import { expect, test } from './support/fixtures';
import { importList, startCheck } from './support/lists';
import { getResultRows, noteResult, openLatestResults } from './support/results';
import { finishCheck, scanTags } from './support/scanning';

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
