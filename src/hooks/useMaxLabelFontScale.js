import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../theme';

// The window width that bars and controls need for their labels at a font scale of 1.
const MIN_LAYOUT_WIDTH = 290;

/** Returns the `maxFontSizeMultiplier` at which the label of a bar or control still fits its line. */
export const useMaxLabelFontScale = () => {
  const { width } = useWindowDimensions();
  return Math.min(Math.max(width / MIN_LAYOUT_WIDTH, 1), MAX_FONT_SCALE);
};
