import { buildScanSession } from '../../dev/testing/builders';
import { buildExportFileName, sanitizeFileName } from './fileNames';

describe('sanitizeFileName', () => {
  it.each([
    ['Filtered: group Rings / location Safe', 'Filtered group Rings location Safe'],
    ['a\\b*c?d"e<f>g|h', 'a b c d e f g h'],
    ['Tray #2 50% off', 'Tray 2 50 off'],
    ['../../stock', 'stock'],
  ])('replaces the reserved characters of %j', (text, expectedName) => {
    expect(sanitizeFileName(text)).toBe(expectedName);
  });

  it('keeps Myanmar letters', () => {
    expect(sanitizeFileName('ရွှေဆိုင် စာရင်း')).toBe('ရွှေဆိုင် စာရင်း');
  });

  it('falls back to the app name when no character remains', () => {
    expect(sanitizeFileName('???')).toBe('Tallywave');
  });

  it('never splits a surrogate pair when it truncates', () => {
    expect(sanitizeFileName(`a${'💍'.repeat(60)}`)).toBe(`a${'💍'.repeat(27)}`);
  });
});

describe('buildExportFileName', () => {
  it('joins the list name, the label and the local time of Finish', () => {
    const fileName = buildExportFileName(buildScanSession(), 'Whole file', 'csv');

    expect(fileName).toBe('Gold showroom_Whole file_20270110-0900.csv');
  });

  it('fits 255 bytes when the list name and the label are long Myanmar text', () => {
    const longText = 'ရွှေ'.repeat(30);

    const fileName = buildExportFileName(
      buildScanSession({ listName: longText }),
      longText,
      'xlsx'
    );

    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });
});
