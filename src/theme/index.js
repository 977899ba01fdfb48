export { MIN_TOUCH_SIZE, PAGE_MARGIN, RADIUS, ROW_LAYOUT } from './dimensions';
export { THEMES, ThemeContext, createStylesHook, useTheme } from './ThemeContext';
export { FONT, MAX_FONT_SCALE, TEXT_VARIANTS } from './typography';
