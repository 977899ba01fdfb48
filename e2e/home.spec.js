import { getButton, getHeading } from './support/app';
import { expect, test } from './support/fixtures';

test('acceptance 1: an empty account is prompted to import its first stock list', async ({
  page,
}) => {
  await expect(getHeading(page, 'Import your first stock list')).toBeVisible();
  await expect(getButton(page, 'Import')).toBeVisible();
});
