import { joinParts } from '../domain/text';
import { forEachInBatches } from '../tasks';
import { readCell, truncateText } from './cellText';
import { findColumnIndex } from './table';

export const HANDLE_PATTERN = /^(?:url )?handle$/i;
// Square's column already joins the values of its option columns.
const VARIATION_PATTERN = /^variation name$/i;
// Shopify, Loyverse and Odoo.
const OPTION_PATTERN = /^(?:option ?\d value|option value \d|(?:variant|attribute) values)$/i;
// What Shopify and Square call the only variant of a product.
const DEFAULT_OPTION_PATTERN = /^(?:default title|regular|)$/i;

/**
 * Tills export a row for each variant, and give the name and group only in the first row with its
 * handle. Resolves to a function that returns the full `name` and `group` of a row's item.
 */
export const prepareVariantReader = async (table, mapping, options) => {
  const listIndexes = pattern =>
    table.columns.filter(({ header }) => pattern.test(header)).map(({ index }) => index);
  const [handleIndex] = listIndexes(HANDLE_PATTERN);
  const nameIndex = findColumnIndex(table, mapping.name);
  const groupIndex = findColumnIndex(table, mapping.group);
  const variationIndexes = listIndexes(VARIATION_PATTERN);
  const optionIndexes = (
    variationIndexes.length > 0 ? variationIndexes : listIndexes(OPTION_PATTERN)
  ).filter(index => index !== nameIndex);

  // In a file that was sorted since, the row with the name is no longer the first.
  const productsByHandle = new Map();
  const addProduct = ({ cells }) => {
    const handle = readCell(cells[handleIndex]);
    const product = productsByHandle.get(handle) ?? {};
    product.name ||= readCell(cells[nameIndex]);
    product.group ||= truncateText(readCell(cells[groupIndex]));
    if (handle) productsByHandle.set(handle, product);
  };
  if (handleIndex !== undefined) await forEachInBatches(table.rows, addProduct, options);

  return (cells, item) => {
    const product = productsByHandle.get(readCell(cells[handleIndex]));
    const optionText = optionIndexes
      .map(index => readCell(cells[index]))
      .filter(text => !DEFAULT_OPTION_PATTERN.test(text))
      .join(' / ');
    const name = joinParts([item.name ?? product?.name, optionText]);
    return { name: truncateText(name) || null, group: item.group || product?.group || null };
  };
};
