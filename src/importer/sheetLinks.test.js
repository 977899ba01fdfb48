import limits from '../domain/limits.json';
import { listDownloadUrls } from './sheetLinks';

const SHEETS = 'https://docs.google.com/spreadsheets';
const EXPORT_URL = `${SHEETS}/d/1aB_c-D/export?format=csv`;
const PUBLISHED_URL = `${SHEETS}/d/e/2PACX-1v/pub?output=csv`;
const DRIVE_URL =
  'https://drive.usercontent.google.com/download?id=1aB_c-D&export=download&confirm=t';

it.each([
  `${SHEETS}/d/1aB_c-D`,
  `${SHEETS}/d/1aB_c-D/edit?usp=sharing`,
  `${SHEETS}/d/1aB_c-D/edit?usp=sharing&rtpof=true&sd=true`,
  `${SHEETS}/u/0/d/1aB_c-D/htmlview`,
  `${SHEETS}/d/1aB_c-D/preview`,
  `${SHEETS}/d/1aB_c-D/copy`,
  `${SHEETS}/d/1aB_c-D/export?format=xlsx`,
  'https://docs.google.com/a/example.com/spreadsheets/d/1aB_c-D/edit',
  'docs.google.com/spreadsheets/d/1aB_c-D/edit',
])('exports the first tab of %s, then tries Drive', link => {
  expect(listDownloadUrls(link)).toEqual([EXPORT_URL, DRIVE_URL]);
});

it.each(['edit#gid=7', 'edit?gid=7', 'edit?gid=0#gid=7', 'gviz/tq?tqx=out:csv&gid=7'])(
  'exports the tab that /%s names',
  suffix => {
    expect(listDownloadUrls(`${SHEETS}/d/1aB_c-D/${suffix}`)[0]).toBe(`${EXPORT_URL}&gid=7`);
  }
);

it.each([
  [`${SHEETS}/d/e/2PACX-1v/pubhtml`, [PUBLISHED_URL]],
  [`${SHEETS}/u/0/d/e/2PACX-1v/pub?output=csv`, [PUBLISHED_URL]],
  [
    `${SHEETS}/d/e/2PACX-1v/pubhtml/sheet?headers=false&gid=0`,
    [`${PUBLISHED_URL}&gid=0&single=true`],
  ],
  ['https://drive.google.com/file/d/1aB_c-D/view?usp=sharing', [DRIVE_URL]],
  ['https://docs.google.com/file/d/1aB_c-D/edit', [DRIVE_URL]],
  ['https://docs.google.com/uc?id=1aB_c-D', [DRIVE_URL, EXPORT_URL]],
  [
    'https://drive.google.com/file/d/1aB_c-D/view?resourcekey=0-x_Y',
    [`${DRIVE_URL}&resourcekey=0-x_Y`],
  ],
  [
    `${SHEETS}/d/1aB_c-D/edit?usp=sharing&resourcekey=0-x#gid=7`,
    [`${EXPORT_URL}&gid=7&resourcekey=0-x`, `${DRIVE_URL}&resourcekey=0-x`],
  ],
  ['https://drive.google.com/open?id=1aB_c-D', [DRIVE_URL, EXPORT_URL]],
  ['https://drive.google.com/uc?export=download&id=1aB_c-D', [DRIVE_URL, EXPORT_URL]],
  ['https://example.com/a/b/stock.xlsx?key=1#top', ['https://example.com/a/b/stock.xlsx?key=1']],
])('downloads %s', (link, expectedUrls) => {
  expect(listDownloadUrls(link)).toEqual(expectedUrls);
});

it.each([
  ['plain words', 'my stock sheet'],
  ['an unencrypted link', 'http://example.com/stock.csv'],
  ['another scheme', 'ftp://example.com/stock.csv'],
  ['credentials', 'https://user:secret@example.com/stock.csv'],
  ['an overlong link', `https://example.com/${'a'.repeat(limits.maxSourceRefLength)}`],
])('refuses %s', (_, link) => {
  expect(() => listDownloadUrls(link)).toThrow(expect.objectContaining({ code: 'link_invalid' }));
});
