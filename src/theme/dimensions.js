export const PAGE_MARGIN = 16;
export const MIN_TOUCH_SIZE = 48;
export const RADIUS = { CONTROL: 12, CARD: 14, SHEET: 24, PILL: 999 };
export const ROW_LAYOUT = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 8,
  paddingHorizontal: 14,
};
