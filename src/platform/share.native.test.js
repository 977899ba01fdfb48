import { NativeModules } from 'react-native';

import '../../dev/testing/nativeModules';
import { share } from './share';

const { ReactNativeFs, RNShare } = NativeModules;

const shareFile = overrides =>
  share.shareFile({ fileName: 'stock.csv', mimeType: 'text/csv', content: 'epc', ...overrides });

const readExportAsHex = () =>
  ReactNativeFs.contentsByPath.get('/cache/exports/stock.csv').toString('hex');

it('writes text to the cache directory as UTF-8, with its byte-order mark', async () => {
  await shareFile({ content: '\uFEFFက' });

  expect(readExportAsHex()).toBe('efbbbfe18080');
});

it('writes bytes unchanged', async () => {
  await shareFile({ content: Uint8Array.of(0x50, 0x4b, 0x00, 0xff) });

  expect(readExportAsHex()).toBe('504b00ff');
});

it('writes a file of several chunks unchanged', async () => {
  const content = Buffer.alloc(700000, 'abcdefg');

  await shareFile({ content });

  expect(readExportAsHex()).toBe(content.toString('hex'));
});

it.each([
  ['က ခ.csv', '%E1%80%80%20%E1%80%81.csv'],
  ['50% #1?.csv', '50%25%20%231%3F.csv'],
])('percent-encodes the file name %j in the shared URL', async (fileName, encodedName) => {
  await shareFile({ fileName });

  const [{ url, urls }] = RNShare.open.mock.lastCall;
  expect(urls ?? [url]).toEqual([`file:///cache/exports/${encodedName}`]);
});

it.each([true, false])('resolves to %s when the share sheet reports that result', async success => {
  RNShare.open.mockResolvedValue({ success, message: '' });

  expect(await shareFile()).toBe(success);
});

it('reports a failed write as share_failed', async () => {
  ReactNativeFs.writeFile.mockRejectedValue(new Error('ENOSPC'));

  await expect(shareFile()).rejects.toMatchObject({ code: 'share_failed' });
});

it('deletes only the exports that are more than a day old', async () => {
  const nowSeconds = Date.now() / 1000;
  ReactNativeFs.readDir.mockResolvedValue([
    { path: '/cache/exports/old.csv', mtime: nowSeconds - 25 * 3600 },
    { path: '/cache/exports/recent.csv', mtime: nowSeconds - 23 * 3600 },
  ]);

  await shareFile();

  expect(ReactNativeFs.unlink.mock.calls).toEqual([['/cache/exports/old.csv']]);
});

it('shares text as a message, without a file', async () => {
  await share.shareText('Gold showroom\n<b>2 missing</b>');

  const [{ message, url, urls }] = RNShare.open.mock.lastCall;
  expect({ message, url, urls }).toEqual({ message: 'Gold showroom\n<b>2 missing</b>' });
});

it('reports a failure to share text as share_text_failed', async () => {
  RNShare.open.mockRejectedValue(new Error('No activity'));

  await expect(share.shareText('text')).rejects.toMatchObject({ code: 'share_text_failed' });
});
