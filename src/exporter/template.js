import { NUMBER_STYLE, TEXT_STYLE } from './cellStyles';
import { MIME_TYPE } from './mimeTypes';
import { writeWorkbook } from './workbook';

const COLUMN_WIDTHS = { epc: 32, stockCode: 18, name: 34, group: 18, location: 20, qty: 16 };
// A number format would round a mistyped fraction when the list is saved as CSV.
const QUANTITY_STYLE = { ...NUMBER_STYLE, format: undefined };

/**
 * Returns an empty XLSX stock list. All its columns but the quantity are formatted as text, so a
 * spreadsheet program keeps every digit and leading zero.
 *
 * @param {import('i18next').TFunction} t
 */
export const buildTemplateFile = async t => {
  const columns = Object.entries(COLUMN_WIDTHS).map(([field, width]) => ({
    title: t(`import:fields.${field}`),
    width,
    style: field === 'qty' ? QUANTITY_STYLE : TEXT_STYLE,
  }));
  const table = { name: t('import:template.sheetName'), columns, records: [] };
  return {
    fileName: `${t('import:template.fileName')}.xlsx`,
    mimeType: MIME_TYPE.XLSX,
    content: await writeWorkbook({ tables: [table] }),
  };
};
