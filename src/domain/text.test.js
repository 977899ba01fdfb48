import { normalizeText } from './text';

it.each(['\u200B', '\u200C', '\u200D', '\u2060', '\u00AD', '\u200E', '\uFEFF'])(
  'ignores the invisible character %j',
  character => {
    expect(normalizeText(`ရွှေ${character}လက်စွပ်`)).toBe('ရွှေလက်စွပ်');
  }
);
