import { getHeading, openTab, pressButton } from '../support/app';
import { test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

const LATER_TOPIC_TITLES = {
  power: 'Choosing power',
  sweep: 'Sweeping',
  locations: 'Location by location',
  materials: 'Metal and liquids',
  find: 'Finding an item',
  unknownTags: 'Every tag is unknown',
  troubleshooting: 'Troubleshooting',
};

test('guide', async ({ page }) => {
  await pressButton(page, 'Connect reader');
  await pressButton(page, 'Guide');
  await getHeading(page, 'Reader guide').waitFor();
  await captureScreen(page, 'guide-contents');

  await pressButton(page, /^Connecting/);
  await getHeading(page, 'Switch on the CS108').waitFor();
  await captureScreen(page, 'guide-connect-cs108');
  await openTab(page, 'CS710S');
  await captureScreen(page, 'guide-connect-cs710s');

  for (const [topicId, title] of Object.entries(LATER_TOPIC_TITLES)) {
    await pressButton(page, `Next: ${title}`);
    await getHeading(page, title).waitFor();
    await captureScreen(page, `guide-${topicId}`);
  }
});
