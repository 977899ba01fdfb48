import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../theme';
import { useMaxLabelFontScale } from './useMaxLabelFontScale';

const getMaxFontScale = width => {
  Dimensions.set({ window: { width, height: 844, scale: 1, fontScale: 2 } });
  return renderHook(useMaxLabelFontScale).result.current;
};

it('limits labels to 110% on a small phone', () => {
  expect(getMaxFontScale(320)).toBeCloseTo(1.1);
});

it('allows 130% on a regular phone', () => {
  expect(getMaxFontScale(390)).toBeGreaterThanOrEqual(1.3);
});

it('allows no more than other text on a tablet', () => {
  expect(getMaxFontScale(800)).toBe(MAX_FONT_SCALE);
});
