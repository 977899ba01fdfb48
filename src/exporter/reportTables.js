import { lightFormat } from 'date-fns';

import { CATEGORY } from '../domain/classification';

const NUMBER_WIDTH = 12;
// Room for the filter button beside a header.
const HEADER_PADDING = 4;

export const formatReportTime = time => lightFormat(time, 'yyyy-MM-dd HH:mm');

const createColumnFactory =
  t =>
  (key, width, getValue = record => record[key]) => {
    const title = t(`results:report.columns.${key}`);
    return { title, width: Math.max(width, title.length + HEADER_PADDING), getValue };
  };

/** Returns the columns of the sheet by stock code, whose records are roll-ups. */
export const listStockCodeColumns = t => {
  const createColumn = createColumnFactory(t);
  return [
    createColumn('stockCode', 18, rollUp => rollUp.value),
    createColumn('name', 34),
    createColumn('expectedTags', NUMBER_WIDTH, rollUp => rollUp.foundTags + rollUp.shortTags),
    createColumn('foundTags', NUMBER_WIDTH),
    createColumn('shortTags', NUMBER_WIDTH),
    createColumn('expectedUnits', NUMBER_WIDTH, rollUp => rollUp.foundUnits + rollUp.shortUnits),
    createColumn('foundUnits', NUMBER_WIDTH),
    createColumn('shortUnits', NUMBER_WIDTH),
  ];
};

/** Returns the columns of the sheet of `category`, whose records are session results. */
export const listCategoryColumns = (category, t) => {
  const createColumn = createColumnFactory(t);
  const reasonLabels = t('results:notes.reasons', { returnObjects: true });
  const yesLabel = t('results:report.yes');

  const epc = createColumn('epc', 30);
  const item = [
    createColumn('stockCode', 18),
    createColumn('name', 34),
    createColumn('group', 18),
    createColumn('location', 20),
    epc,
    createColumn('qty', NUMBER_WIDTH),
  ];
  const reads = [createColumn('readCount', NUMBER_WIDTH), createColumn('lastRssi', NUMBER_WIDTH)];
  const manualFind = createColumn('foundManually', 16, row =>
    row.foundManually ? yesLabel : null
  );
  const notes = [
    createColumn('noteReason', 16, ({ note }) => note && reasonLabels[note.reason]),
    createColumn('noteText', 30, ({ note }) => note && note.text),
    createColumn('notedAt', 18, ({ note }) => note && formatReportTime(note.notedAt)),
  ];

  return {
    [CATEGORY.MATCHED]: [...item, ...reads, manualFind],
    [CATEGORY.MISSING]: [...item, ...notes],
    [CATEGORY.EXTRA]: [...item, ...reads],
    [CATEGORY.UNKNOWN]: [epc, ...reads, ...notes],
  }[category];
};
