import { getRowAmount } from '../domain/amounts';
import { CATEGORY } from '../domain/classification';
import { FIELD_TYPE, ITEM_FIELDS } from '../domain/fields';
import { formatGtin } from '../domain/gtin';
import { countsProducts } from '../domain/tagEncoding';
import { getNotedCount } from '../domain/tagNotes';
import { createTextNormalizer } from '../domain/text';
import { formatFilterValue } from '../localization';
import {
  buildAmountColumn,
  createColumnBuilders,
  formatReportTime,
  makeOptional,
} from './reportColumns';

/* The columns of the sheets whose records are session results. */

const TEXT_FIELDS = ITEM_FIELDS.filter(({ type }) =>
  [FIELD_TYPE.TEXT, FIELD_TYPE.LABEL].includes(type)
);

const hasOtherQuantity = row => row.qty !== 1;

const makeAllOptional = columns => columns.map(column => makeOptional(column));

export const buildBarcodeColumn = t =>
  createColumnBuilders(t).buildTextColumn('gtin', 18, ({ gtin }) => gtin && formatGtin(gtin));

const listTagColumns = (t, sourceTagKey = 'sourceTag') => {
  const { buildTextColumn } = createColumnBuilders(t);
  return [
    buildTextColumn('epc', 32),
    makeOptional(buildTextColumn(sourceTagKey, 32, row => row.sourceTag)),
  ];
};

const listTextColumns = (fields, t) =>
  fields.map(({ name, columnWidth, isRequired }) => {
    const column = createColumnBuilders(t).buildTextColumn(name, columnWidth);
    return isRequired ? column : makeOptional(column);
  });

/** The amount of a row covers all its units, so that the column adds up to the summary's total. */
const listAmountColumns = ({ amountFormats }) =>
  amountFormats.flatMap(format => {
    const { name } = format;
    const getTotal = row => (hasOtherQuantity(row) ? getRowAmount(row, name) : row[name]);
    return [
      makeOptional(
        buildAmountColumn(format, 'each', row => row[name]),
        row => hasOtherQuantity(row) && row[name] !== null
      ),
      makeOptional(buildAmountColumn(format, 'total', getTotal)),
    ];
  });

const buildFoundLocationColumn = t =>
  createColumnBuilders(t).buildTextColumn('foundLocation', 20, ({ foundLocation }) =>
    foundLocation === null ? null : formatFilterValue(foundLocation, t)
  );

const listReadColumns = t => {
  const { buildNumberColumn } = createColumnBuilders(t);
  const getKey = createTextNormalizer();
  const isFoundElsewhere = ({ foundLocation, location }) =>
    foundLocation !== null && getKey(foundLocation) !== getKey(location);
  return [
    makeOptional(buildFoundLocationColumn(t), isFoundElsewhere),
    ...makeAllOptional([buildNumberColumn('readCount'), buildNumberColumn('lastRssi')]),
  ];
};

const listManualFindColumns = t => {
  const { buildTextColumn } = createColumnBuilders(t);
  const labels = t('results:report.manualFind', { returnObjects: true });
  const describeFind = row => (row.readCount > 0 ? labels.read : labels.unread);
  return makeAllOptional([
    buildTextColumn('foundManually', 22, row => (row.foundManually ? describeFind(row) : null)),
    buildTextColumn('foundBy', 20),
  ]);
};

const listNoteColumns = (hasProductRows, t) => {
  const { buildTextColumn, buildNumberColumn } = createColumnBuilders(t);
  const reasonLabels = t('results:notes.reasons', { returnObjects: true });
  return makeAllOptional([
    buildTextColumn('noteReason', 18, ({ note }) => note && reasonLabels[note.reason]),
    ...(hasProductRows ? [buildNumberColumn('notedCount', row => getNotedCount(row) || null)] : []),
    buildTextColumn('noteText', 30, ({ note }) => note && note.text),
    buildTextColumn('notedAt', 18, ({ note }) => note && formatReportTime(note.notedAt)),
    buildTextColumn('notedBy', 20, ({ note }) => note?.notedBy ?? null),
  ]);
};

export const listCategoryColumns = (category, report) => {
  const { session, t } = report;
  const barcodeColumns = countsProducts(session) ? [buildBarcodeColumn(t)] : [];
  if (category === CATEGORY.UNKNOWN) {
    return [
      ...makeAllOptional(barcodeColumns),
      ...listTagColumns(t, 'tagText'),
      ...listReadColumns(t),
      ...listNoteColumns(false, t),
    ];
  }

  const isMissing = category === CATEGORY.MISSING;
  const hasProductRows = isMissing && countsProducts(session);
  const quantityColumn = createColumnBuilders(t).buildNumberColumn('qty');
  return [
    ...listTextColumns(TEXT_FIELDS, t),
    // People read the EPC least, so it follows the other text.
    ...barcodeColumns,
    ...(hasProductRows
      ? [quantityColumn]
      : [...listTagColumns(t), makeOptional(quantityColumn, hasOtherQuantity)]),
    ...listAmountColumns(report),
    ...(isMissing
      ? listNoteColumns(hasProductRows, t)
      : [...listReadColumns(t), ...listManualFindColumns(t)]),
  ];
};

export const listMisplacedColumns = report => {
  const { t } = report;
  const { buildTextColumn, buildNumberColumn } = createColumnBuilders(t);
  return [
    ...listTextColumns(
      TEXT_FIELDS.filter(({ name }) => name !== 'location'),
      t
    ),
    buildTextColumn('ownLocation', 20, row => formatFilterValue(row.location, t)),
    buildFoundLocationColumn(t),
    ...listTagColumns(t),
    makeOptional(buildNumberColumn('qty'), hasOtherQuantity),
    ...listAmountColumns(report),
  ];
};
