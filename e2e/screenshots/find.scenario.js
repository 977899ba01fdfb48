import { FAULT } from '../../dev/reader';
import { UNLISTED_EPC } from '../../dev/testing/auditItems';
import { buildItems } from '../../dev/testing/builders';
import { getButton, getHeading, getSheet, getText, pressButton } from '../support/app';
import { test } from '../support/fixtures';
import { importList, startCheck } from '../support/lists';
import { callSimulation, connectReader, setTargetRssi, switchReaderOff } from '../support/reader';
import { getResultRows } from '../support/results';
import { finishCheck, getCounter, startScanning } from '../support/scanning';
import { seedPhone } from '../support/seedPhone';
import { setStorageFaults, stallStorage } from '../support/storage';
import { captureScreen } from './captureScreen';

const LONG_FIELDS = {
  stockCode: 'RG-1001-18K-YELLOW-SIZE-17',
  name: 'မိုးကုတ်ပတ္တမြား လက်စွပ် with twelve brilliant-cut diamonds and an engraved band',
  location: 'Second-floor showroom, wall cabinet 14, bottom drawer',
};

test('find item', async ({ page }) => {
  const captureWithHeading = async (heading, state) => {
    await getHeading(page, heading).waitFor();
    await captureScreen(page, `find-${state}`);
  };

  await importList(page, { items: buildItems(12, index => (index === 1 ? LONG_FIELDS : {})) });
  await startCheck(page);
  await finishCheck(page);
  await pressButton(getResultRows(page, 'RG-1000'), /^Find item/);
  await captureWithHeading('No reader connected', 'no-reader');

  await setTargetRssi(page, null);
  await connectReader(page);
  await captureWithHeading('No signal', 'no-signal');
  await pressButton(page, 'Mark as found');
  await captureWithHeading("The tag wasn't read", 'never-read');
  await pressButton(getSheet(page), 'Cancel');

  await setTargetRssi(page, -38);
  await captureWithHeading('Very close', 'very-close');
  await pressButton(page, 'Power 20 dBm');
  await captureWithHeading('Reading power', 'power');
  await pressButton(getSheet(page), 'Done');

  await pressButton(page, 'Next');
  await captureWithHeading('Getting ready', 'starting');
  await setTargetRssi(page, -61);
  await captureWithHeading('In range', 'long-names');
  await pressButton(page, 'Mark as found');
  await captureWithHeading('Found', 'found');

  await callSimulation(page, 'injectFault', FAULT.ANTENNA_ERROR);
  await pressButton(page, 'Next missing item');
  await captureWithHeading('Search stopped', 'fault');

  await switchReaderOff(page);
  await captureWithHeading('Reader disconnected', 'reconnecting');
  await getText(page, 'could not be reached').waitFor();
  await captureScreen(page, 'find-disconnected');
});

test('find item while its items load', async ({ page, account }) => {
  await seedPhone({ page, account }, async ({ addList, addFinishedCheck, addPausedCheck }) => {
    const list = await addList(buildItems(1));
    await addFinishedCheck(list, [UNLISTED_EPC], { ageMs: 3600000 });
    await addPausedCheck(list, []);
  });
  await pressButton(page, 'Resume');
  await finishCheck(page);
  // Loading the earlier check evicts this one from the cache, so Find must read storage.
  await getText(page, /^Also missing/).waitFor();

  await setStorageFaults(page, { read: true });
  await pressButton(page, 'Find item');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'find-load-error');

  await stallStorage(page, ['getItem', 'getMany']);
  await pressButton(page, 'Try again');
  await getText(page, 'Loading…').waitFor();
  await captureScreen(page, 'find-loading');
});

test('find item for a tag that has just been read', async ({ page }) => {
  const items = buildItems(2);
  await importList(page, { items });
  await startCheck(page);
  await startScanning(page);
  await getCounter(page, 'missing').click();

  // The read and the press share one task, so that the live list cannot drop the row in between.
  await getButton(page, 'Find item')
    .first()
    .evaluate((button, { epc }) => {
      window.standIns.reader.reportReads([{ epc, rssi: -50 }]);
      button.click();
    }, items[0]);
  await getHeading(page, 'No longer missing').waitFor();
  await captureScreen(page, 'find-no-longer-missing');
});
