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

  it('never splits a surrogate pair when it shortens', () => {
    expect(sanitizeFileName('💍'.repeat(60), 18)).toBe('💍…💍💍');
  });
});

describe('buildExportFileName', () => {
  it('joins the list name, the label and the local time of Finish', () => {
    const fileName = buildExportFileName(buildScanSession(), 'Whole file', 'csv');

    expect(fileName).toBe('Gold showroom_Whole file_20270110-0900.csv');
  });

  const buildMyanmarLabel = (group, location) => `စစ်ထုတ်ထား- အုပ်စု ${group} / တည်နေရာ ${location}`;

  it('keeps a whole Myanmar label when the list name is short', () => {
    const label = buildMyanmarLabel('စိန်လက်စွပ်', 'ရှေ့ကောင်တာ မှန်ဗီရို ဗန်း ၁၂');

    const fileName = buildExportFileName(buildScanSession(), label, 'csv');

    expect(fileName).toBe(`Gold showroom_${label.replace(' /', '')}_20270110-0900.csv`);
  });

  it('keeps the location when the list name and the group are too long', () => {
    const longText = 'ရွှေ'.repeat(30);
    const location = 'ရှေ့ကောင်တာ မှန်ဗီရို ဗန်း ၁၂';
    const session = buildScanSession({ listName: longText });

    const fileName = buildExportFileName(session, buildMyanmarLabel(longText, location), 'xlsx');

    expect(fileName).toContain(`${location}_20270110`);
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
