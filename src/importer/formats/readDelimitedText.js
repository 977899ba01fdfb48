import Papa from 'papaparse';

import { AppError } from '../../domain/AppError';
import { createYieldFunction } from '../../tasks';
import { containsEpc, HEADER_SEARCH_ROW_COUNT, scoreHeaderCells } from '../headerRow';
import { SizeBudget } from '../sizeLimits';
import { SheetBuilder } from './SheetBuilder';

const DELIMITERS = [',', ';', '\t', '|'];
export const LINE_END_PATTERN = /\r\r\n|\r\n?|\n/;
const SEPARATOR_LINE_PATTERN = new RegExp(
  `^"?sep=(.)"?[,;\\t|]*(?:${LINE_END_PATTERN.source})`,
  'i'
);
const CHUNK_LENGTH = 128 * 1024;
const EPC_ROW_SCORE = 100;

// Papa's own guess wants equally long rows, which title rows and omitted cells prevent.
const guessDelimiter = text => {
  const scores = DELIMITERS.map(delimiter => {
    const { data } = Papa.parse(text.slice(0, CHUNK_LENGTH), {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    const otherRecords = data.filter(cells => !containsEpc(cells));
    const epcRowCount = data.length - otherRecords.length;
    return epcRowCount * EPC_ROW_SCORE + Math.max(0, ...otherRecords.map(scoreHeaderCells));
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
};

/** Returns the first quote error that made one cell out of several cells or rows. */
const findUnclosedQuote = ({ data, errors, meta }) => {
  const isJoinedCell = cell =>
    cell.includes('"') && (cell.includes(meta.delimiter) || cell.includes('\n'));
  return errors.find(({ code, row }) => code === 'MissingQuotes' || data[row]?.some(isJoinedCell));
};

/** Quotes each field that only starts with a quoted word, such as `"Lucky" ring`. */
const quoteLiteralFields = (text, delimiter) => {
  const end = `${delimiter.replace(/[\\\]^-]/, '\\$&')}\\n`;
  const quotedField = `"[^"]*(?:""[^"]*)*"`;
  const literalField = `"[^"${end}]+"(?!")[^${end}]*[^"${end}]`;
  return text.replace(
    new RegExp(`(^|[${end}])(?:${quotedField} *|(${literalField}))(?=[${end}]|$)`, 'g'),
    (match, start, field) => (field ? `${start}"${field.replaceAll('"', '""')}"` : match)
  );
};

const parseInChunks = (text, delimiter, handleChunk) =>
  new Promise((resolve, reject) => {
    Papa.parse(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk: (chunk, parser) => {
        parser.pause();
        handleChunk(chunk).then(parser.resume).catch(reject);
      },
      complete: resolve,
    });
  });

const readRows = async (text, delimiter, options) => {
  const yieldIfDue = createYieldFunction(options);
  const builder = new SheetBuilder(new SizeBudget());
  let recordCount = 0;
  await parseInChunks(text, delimiter, async chunk => {
    const quoteError = findUnclosedQuote(chunk);
    if (quoteError) {
      const rowNumber = recordCount + quoteError.row + 1;
      throw new AppError('file_corrupt', `Row ${rowNumber} has an unterminated quoted field`, {
        details: { context: 'quote', rowNumber },
      });
    }
    chunk.data.forEach((cells, index) => builder.appendRow(recordCount + index + 1, cells));
    recordCount += chunk.data.length;
    await yieldIfDue(chunk.meta.cursor / text.length);
  });
  return builder.rows;
};

/** Returns Excel's first line `sep=;` with its line end, or `''`. It is no row. */
export const getSeparatorLine = text => text.match(SEPARATOR_LINE_PATTERN)?.[0] ?? '';

/** @returns {Promise<import('./SheetBuilder').Sheet>} */
export const readDelimitedText = async (fileText, options) => {
  const yieldIfDue = createYieldFunction(options);
  const normalizedText = fileText.replace(/\r\r\n|\r\n?/g, '\n');
  const [separatorLine = '', separator] = normalizedText.match(SEPARATOR_LINE_PATTERN) ?? [];
  const text = normalizedText.slice(separatorLine.length);
  const delimiter = separator ?? guessDelimiter(text);
  await yieldIfDue(0);

  // The repair is slow, and few files need it.
  const rows = await readRows(text, delimiter, options).catch(error => {
    if (error.code !== 'file_corrupt') throw error;
    return readRows(quoteLiteralFields(text, delimiter), delimiter, options);
  });
  return { name: null, rows, delimiter };
};
