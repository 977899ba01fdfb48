import { v4 as createUuid } from 'uuid';

import { CATEGORY } from '../../src/domain/classification';
import { buildEmptyRow, RESULT_FIELDS, STORED_ITEM_FIELDS } from '../../src/domain/fields';
import { WHOLE_FILE_FILTER } from '../../src/domain/filter';
import { REPEAT, SESSION_STATUS, SOURCE_TYPE } from '../../src/domain/records';
import { TAG_ENCODING } from '../../src/domain/tagEncoding';

/** Sunday 10 January 2027, 09:00 in the local time zone. */
export const TEST_TIME = new Date(2027, 0, 10, 9, 0).getTime();

export const buildEpc = index =>
  `3034257BF400B780${index.toString(16).toUpperCase().padStart(8, '0')}`;

export const buildItem = overrides => ({
  ...buildEmptyRow(STORED_ITEM_FIELDS),
  epc: buildEpc(0),
  stockCode: 'RG-1000',
  name: 'Ruby ring 18K',
  group: 'Rings',
  location: 'Front counter',
  qty: 1,
  ...overrides,
});

export const buildItems = (itemCount, getOverrides = () => ({})) =>
  Array.from({ length: itemCount }, (_, index) =>
    buildItem({ epc: buildEpc(index), stockCode: `RG-${1000 + index}`, ...getOverrides(index) })
  );

export const buildStockList = overrides => ({
  id: createUuid(),
  name: 'Gold showroom',
  sourceType: SOURCE_TYPE.FILE,
  sourceRef: 'stock.csv',
  mapping: { epc: 'EPC', stockCode: 'SKU' },
  importOptions: {
    sheetName: null,
    headerRowNumber: 1,
    headers: ['EPC', 'SKU'],
    skipZeroQty: false,
    decimalMark: null,
    tagEncoding: TAG_ENCODING.HEX,
    tagLayout: null,
    pendingTagLayout: null,
  },
  amountUnits: {},
  snapshotId: createUuid(),
  version: 1,
  rowCount: 1,
  productTotals: null,
  skippedRowCount: 0,
  skippedRows: [],
  lastRefreshedAt: TEST_TIME,
  createdAt: TEST_TIME,
  ...overrides,
});

export const buildScanSession = overrides => ({
  id: createUuid(),
  listId: createUuid(),
  listName: 'Gold showroom',
  listVersion: 1,
  snapshotId: createUuid(),
  tagEncoding: TAG_ENCODING.HEX,
  skippedRowCount: 0,
  filter: WHOLE_FILE_FILTER,
  status: SESSION_STATUS.FINISHED,
  startedAt: TEST_TIME - 360000,
  finishedAt: TEST_TIME,
  counts: { matched: 1, missing: 0, extra: 0, unknown: 0 },
  rowCount: 1,
  amountUnits: {},
  countedBy: null,
  summary: null,
  countedLocations: [],
  uncountedLocations: [],
  readPeriod: null,
  sourceSessions: [],
  revision: 1,
  ...overrides,
});

export const buildResult = overrides => ({
  ...buildEmptyRow(RESULT_FIELDS),
  category: CATEGORY.MATCHED,
  ...buildItem(),
  readCount: 1,
  lastRssi: -50,
  lastReadAt: TEST_TIME,
  ...overrides,
});

export const buildReminder = overrides => ({
  id: createUuid(),
  listId: createUuid(),
  filter: WHOLE_FILE_FILTER,
  repeat: REPEAT.DAILY,
  date: null,
  weekdays: [],
  time: '09:30',
  enabled: true,
  scheduledAt: TEST_TIME,
  ...overrides,
});
