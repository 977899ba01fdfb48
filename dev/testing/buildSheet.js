/** Returns an importer `Sheet` whose rows are numbered from 1. */
export const buildSheet = (cellRows, overrides) => ({
  name: null,
  rows: cellRows.map((cells, index) => ({ rowNumber: index + 1, cells })),
  ...overrides,
});
