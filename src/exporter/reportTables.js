import { lightFormat } from 'date-fns/lightFormat';

import { CATEGORY } from '../domain/classification';
import { FIELD_TYPE, ITEM_FIELDS } from '../domain/fields';
import { formatGtin } from '../domain/gtin';
import { countsProducts } from '../domain/tagEncoding';
import { getNotedCount } from '../domain/tagNotes';
import { LIGHT_COLORS } from '../theme/colors';
import { NUMBER_STYLE, TEXT_STYLE } from './cellStyles';

const NUMBER_WIDTH = 13;
const SHORTAGE_STYLE = {
  fontWeight: 'bold',
  textColor: LIGHT_COLORS.missing,
  backgroundColor: LIGHT_COLORS.missingTint,
};

export const formatReportTime = time => lightFormat(time, 'yyyy-MM-dd HH:mm');

const createColumnBuilders = t => {
  const buildColumn = (key, width, style, getValue = record => record[key]) => ({
    title: t(`results:report.columns.${key}`),
    width,
    style,
    getValue,
  });
  return {
    buildTextColumn: (key, width, getValue) => buildColumn(key, width, TEXT_STYLE, getValue),
    buildNumberColumn: (key, getValue) => buildColumn(key, NUMBER_WIDTH, NUMBER_STYLE, getValue),
  };
};

/** Returns the columns of the sheet by stock code, whose records are roll-ups. */
export const listStockCodeColumns = t => {
  const { buildTextColumn, buildNumberColumn } = createColumnBuilders(t);
  return [
    buildTextColumn('stockCode', 18, rollUp => rollUp.value),
    buildTextColumn('name', 34),
    buildNumberColumn('expectedTagCount', rollUp => rollUp.foundTagCount + rollUp.missingTagCount),
    buildNumberColumn('foundTagCount'),
    { ...buildNumberColumn('missingTagCount'), positiveStyle: SHORTAGE_STYLE },
    buildNumberColumn(
      'expectedUnitCount',
      rollUp => rollUp.foundUnitCount + rollUp.missingUnitCount
    ),
    buildNumberColumn('foundUnitCount'),
    { ...buildNumberColumn('missingUnitCount'), positiveStyle: SHORTAGE_STYLE },
  ];
};

const buildBarcodeColumn = t =>
  createColumnBuilders(t).buildTextColumn('gtin', 18, ({ gtin }) => gtin && formatGtin(gtin));

/** Returns the columns of the sheet by product, whose records are product counts. */
export const listProductColumns = t => {
  const { buildTextColumn, buildNumberColumn } = createColumnBuilders(t);
  return [
    buildTextColumn('stockCode', 18),
    buildTextColumn('name', 34),
    buildBarcodeColumn(t),
    buildNumberColumn('expectedCount'),
    buildNumberColumn('countedCount'),
    buildNumberColumn('difference'),
  ];
};

/** Returns the columns of the sheet of `category`, whose records are session results. */
export const listCategoryColumns = (category, session, t) => {
  const { buildTextColumn, buildNumberColumn } = createColumnBuilders(t);
  const reasonLabels = t('results:notes.reasons', { returnObjects: true });
  const yesLabel = t('results:report.yes');

  const [epc, ...otherColumns] = ITEM_FIELDS.filter(({ type }) => type !== FIELD_TYPE.AMOUNT).map(
    ({ name, type, columnWidth }) =>
      type === FIELD_TYPE.QUANTITY ? buildNumberColumn(name) : buildTextColumn(name, columnWidth)
  );
  const isProductCheck = countsProducts(session);
  const hasProductRows = isProductCheck && category === CATEGORY.MISSING;
  const identifiers = [isProductCheck && buildBarcodeColumn(t), !hasProductRows && epc].filter(
    Boolean
  );
  // People read the EPC least, so it follows the other text.
  const item = [
    ...otherColumns.filter(({ style }) => style === TEXT_STYLE),
    ...identifiers,
    ...otherColumns.filter(({ style }) => style !== TEXT_STYLE),
  ];
  const reads = [buildNumberColumn('readCount'), buildNumberColumn('lastRssi')];
  const manualFind = buildTextColumn('foundManually', 20, row =>
    row.foundManually ? yesLabel : null
  );
  const notes = [
    buildTextColumn('noteReason', 18, ({ note }) => note && reasonLabels[note.reason]),
    ...(hasProductRows ? [buildNumberColumn('notedCount', row => getNotedCount(row) || null)] : []),
    buildTextColumn('noteText', 30, ({ note }) => note && note.text),
    buildTextColumn('notedAt', 18, ({ note }) => note && formatReportTime(note.notedAt)),
  ];

  return {
    [CATEGORY.MATCHED]: [...item, ...reads, manualFind],
    [CATEGORY.MISSING]: [...item, ...notes],
    [CATEGORY.EXTRA]: [...item, ...reads, manualFind],
    [CATEGORY.UNKNOWN]: [...identifiers, ...reads, ...notes],
  }[category];
};
