import { strFromU8, unzipSync } from 'fflate';

import { buildItems } from '../../dev/testing/builders';
import { buildPickedFile } from '../../dev/testing/buildPickedFile';
import { createTestStore } from '../../dev/testing/testStore';
import limits from '../domain/limits.json';
import { FIELDS, findDefaultTable, guessMapping, listHeaders, readSheets } from '../importer';
import { createI18n } from '../localization';
import { readFileSource, shareTemplateFile } from './importActions';

const TEXT_FORMAT_ID = '49';

const getTemplate = async language => {
  const share = { shareFile: jest.fn() };
  const { store } = await createTestStore({ share, i18n: createI18n(language) });
  await store.dispatch(shareTemplateFile());
  return share.shareFile.mock.calls[0][0].content;
};

it('refuses a file over the size limit without reading it', async () => {
  const { store } = await createTestStore();
  const file = { ...buildPickedFile({ items: buildItems(1) }), size: limits.maxImportBytes + 1 };

  await expect(store.dispatch(readFileSource(file))).rejects.toMatchObject({
    code: 'file_too_large',
  });
  expect(file.readBytes).not.toHaveBeenCalled();
});

it.each(['en', 'my'])(
  'shares a template in %s whose every column is recognized',
  async language => {
    const table = findDefaultTable(await readSheets(await getTemplate(language)));

    expect(Object.keys(guessMapping(listHeaders(table)))).toEqual(FIELDS);
  }
);

it.each([1, 2, 3, 4, 5])('formats the whole of template column %d as text', async columnNumber => {
  const parts = unzipSync(await getTemplate('en'));

  const sheetXml = strFromU8(parts['xl/worksheets/sheet1.xml']);
  const [, styleIndex] = sheetXml.match(`<col min="${columnNumber}" style="(\\d+)"`);
  const [, cellStylesXml] = strFromU8(parts['xl/styles.xml']).split('<cellXfs');
  const cellStyles = cellStylesXml.match(/<xf [^>]*>/g);
  expect(cellStyles[styleIndex]).toContain(`numFmtId="${TEXT_FORMAT_ID}"`);
});
