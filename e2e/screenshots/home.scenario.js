import { test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

test('Home without lists', async ({ page }) => {
  await captureScreen(page, 'home-empty');
});
