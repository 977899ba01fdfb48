import { convertItemsToRows, serializeFile } from '../samples';

/** Returns what `files.pickFile` resolves to, for a file that holds `rows` or `items`. */
export const buildPickedFile = ({
  name = 'stock.csv',
  items,
  rows = convertItemsToRows(items),
}) => {
  const bytes = serializeFile(name, rows);
  return { name, size: bytes.length, reference: { name }, readBytes: jest.fn(async () => bytes) };
};
