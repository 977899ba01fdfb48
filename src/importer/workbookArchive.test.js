import { strToU8, zipSync } from 'fflate';

import limits from '../domain/limits.json';
import { extractWorkbookParts } from './workbookArchive';

it('refuses a sheet with too many rows before it is parsed', () => {
  const rowCount = limits.maxItemCount + 1;
  const sheetXml = `<row r="${rowCount}"><c><v>1</v></c></row>`.repeat(rowCount);
  const archive = zipSync(
    { 'xl/workbook.xml': strToU8('<workbook/>'), 'xl/worksheets/sheet1.xml': strToU8(sheetXml) },
    { level: 0 }
  );

  expect(() => extractWorkbookParts(archive)).toThrow('Row count must be at most');
});
