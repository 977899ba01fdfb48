import { strFromU8, unzipSync } from 'fflate';

import { ITEM_FIELDS, listFieldNames } from '../domain/fields';
import { findDefaultTable, guessMapping, listHeaders, readSheets } from '../importer';
import { createI18n } from '../localization';
import { buildTemplateFile } from './template';

const TEXT_FORMAT_ID = '49';

const getTemplate = async language => (await buildTemplateFile(createI18n(language).t)).content;

it.each(['en', 'my'])(
  'builds a template in %s whose every column is recognized',
  async language => {
    const table = findDefaultTable(await readSheets(await getTemplate(language)));

    expect(Object.keys(guessMapping(listHeaders(table)))).toEqual(listFieldNames(ITEM_FIELDS));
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
