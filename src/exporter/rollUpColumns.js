import { getRowAmount } from '../domain/amounts';
import { countsProducts } from '../domain/tagEncoding';
import { formatFilterValue } from '../localization';
import { hasOtherUnitCounts } from '../queries/rollUps';
import { LIGHT_COLORS } from '../theme/colors';
import { buildAmountColumn, createColumnBuilders, makeOptional } from './reportColumns';
import { buildBarcodeColumn } from './resultColumns';

const SHORTAGE_STYLE = {
  fontWeight: 'bold',
  textColor: LIGHT_COLORS.missing,
  backgroundColor: LIGHT_COLORS.missingTint,
};

/** @param {'Tag' | 'Unit'} measure */
const listCountColumns = (measure, t) => {
  const { buildNumberColumn } = createColumnBuilders(t);
  const [foundKey, missingKey] = [`found${measure}Count`, `missing${measure}Count`];
  return [
    buildNumberColumn(`expected${measure}Count`, rollUp => rollUp[foundKey] + rollUp[missingKey]),
    buildNumberColumn(foundKey),
    { ...buildNumberColumn(missingKey), positiveStyle: SHORTAGE_STYLE },
  ];
};

/** Returns the columns of an amount of a `Total`: its sum, and the count of rows without it. */
const listTotalColumns = (format, part, getTotal, t) => [
  makeOptional(buildAmountColumn(format, part, record => getTotal(record)[format.name].amount)),
  makeOptional(
    createColumnBuilders(t).buildNumberColumn(
      `absent.${format.name}.${part}`,
      record => getTotal(record)[format.name].absentCount || null
    )
  ),
];

/** Returns the columns of the sheet by `field`, whose records are roll-ups. */
export const listRollUpColumns = (field, report) => {
  const { session, amountFormats, t } = report;
  const { buildTextColumn } = createColumnBuilders(t);
  const unitColumns = listCountColumns('Unit', t);
  const countColumns = countsProducts(session)
    ? unitColumns
    : [
        ...listCountColumns('Tag', t),
        ...unitColumns.map(column => makeOptional(column, hasOtherUnitCounts)),
      ];
  const labelColumns =
    field === 'stockCode'
      ? [
          buildTextColumn(field, 18, rollUp => rollUp.value),
          makeOptional(buildTextColumn('name', 34)),
        ]
      : [buildTextColumn(field, 28, rollUp => formatFilterValue(rollUp.value, t))];
  const amountColumns = amountFormats.flatMap(format => [
    ...listTotalColumns(format, 'found', rollUp => rollUp.found, t),
    ...listTotalColumns(format, 'missing', rollUp => rollUp.missing, t),
  ]);
  return [...labelColumns, ...countColumns, ...amountColumns];
};

/** Returns the columns for the records of `listFoundLocationTotals`. */
export const listFoundLocationColumns = ({ amountFormats, t }) => {
  const { buildTextColumn, buildNumberColumn } = createColumnBuilders(t);
  return [
    buildTextColumn('location', 28, total => formatFilterValue(total.foundLocation, t)),
    buildNumberColumn('countedCount', total => total.count),
    ...amountFormats.flatMap(format => listTotalColumns(format, 'found', total => total, t)),
  ];
};

const getDifferenceAmount = (product, fieldName) => {
  const { difference } = product;
  if (product[fieldName] === null || difference === 0) return null;
  return (difference < 0 ? '-' : '') + getRowAmount(product, fieldName, Math.abs(difference));
};

/** Returns the columns of the sheet by product, whose records are product counts. */
export const listProductColumns = ({ amountFormats, t }) => {
  const { buildTextColumn, buildNumberColumn } = createColumnBuilders(t);
  const formatLocationCounts = ({ locationCounts }) =>
    locationCounts
      .map(({ value, count }) => `${formatFilterValue(value, t)}: ${count}`)
      .join(' · ');
  const amountColumns = amountFormats.flatMap(format => [
    buildAmountColumn(format, 'each', product => product[format.name]),
    buildAmountColumn(format, 'difference', product => getDifferenceAmount(product, format.name)),
  ]);

  return [
    buildTextColumn('stockCode', 18),
    makeOptional(buildTextColumn('name', 34)),
    buildBarcodeColumn(t),
    buildNumberColumn('expectedCount'),
    buildNumberColumn('countedCount'),
    buildNumberColumn('difference'),
    ...amountColumns.map(column => makeOptional(column)),
    makeOptional(
      buildTextColumn('countedIn', 34, product => formatLocationCounts(product) || null)
    ),
  ];
};
