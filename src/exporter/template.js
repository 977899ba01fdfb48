import { ITEM_FIELDS, NUMBER_TYPES } from '../domain/fields';
import { NUMBER_STYLE, TEXT_STYLE } from './cellStyles';
import { MIME_TYPE } from './mimeTypes';
import { writeWorkbook } from './workbook';

// A number format would round a fraction when the list is saved as CSV.
const PLAIN_NUMBER_STYLE = { ...NUMBER_STYLE, format: undefined };

/**
 * Returns an empty XLSX stock list. All its columns but the numbers are formatted as text, so a
 * spreadsheet program keeps every digit and leading zero.
 *
 * @param {import('i18next').TFunction} t
 */
export const buildTemplateFile = async t => {
  const columns = ITEM_FIELDS.map(({ name, type, columnWidth }) => ({
    title: t(`import:fields.${name}`),
    width: columnWidth,
    style: NUMBER_TYPES.includes(type) ? PLAIN_NUMBER_STYLE : TEXT_STYLE,
  }));
  const table = { name: t('import:template.sheetName'), columns, records: [] };
  return {
    fileName: `${t('import:template.fileName')}.xlsx`,
    mimeType: MIME_TYPE.XLSX,
    content: await writeWorkbook({ tables: [table] }),
  };
};
