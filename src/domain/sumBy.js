export const sumBy = (elements, getValue) =>
  elements.reduce((sum, element) => sum + getValue(element), 0);
