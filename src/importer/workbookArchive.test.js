import { strToU8, zipSync } from 'fflate';

import limits from '../domain/limits.json';
import { expandWorkbookArchive } from './workbookArchive';

it('refuses a sheet with too many rows before it is parsed', () => {
  const rowCount = limits.maxItemCount + 1;
  const sheetXml = `<row r="${rowCount}"><c><v>1</v></c></row>`.repeat(rowCount);
  const archive = zipSync(
    { 'xl/workbook.xml': strToU8('<workbook/>'), 'xl/worksheets/sheet1.xml': strToU8(sheetXml) },
    { level: 0 }
  );

  expect(() => expandWorkbookArchive(archive)).toThrow('Row count must be at most');
});

it('refuses a part whose content does not match its checksum', () => {
  const archive = Buffer.from(zipSync({ 'xl/workbook.xml': strToU8('<v>1</v>') }, { level: 0 }));
  archive.write('<v>7', archive.indexOf('<v>1'));

  expect(() => expandWorkbookArchive(archive)).toThrow('CRC-32 of xl/workbook.xml');
});
