import { convertsTags, convertToEpc, getSourceTag } from '../domain/tagLayout';
import { forEachInBatches, StepRunner } from '../tasks';

/**
 * Gives the items in the `results` of a source their present EPCs, because the source can be older
 * than a correction of the list. Where it read the item's tag as unknown, that row replaces the item's.
 */
export const convertSourceResults = async (results, tagIndex, importOptions, options) => {
  if (!convertsTags(importOptions)) return results;

  const sourceEpcs = new Set();
  const convertedResults = [];
  const convertResult = row => {
    const isOutdated = row.stockCode !== null && !tagIndex.getItem(row.epc);
    const epc = isOutdated && convertToEpc(getSourceTag(row), importOptions);
    if (!epc || !tagIndex.getItem(epc)) convertedResults.push(row);
    else if (!sourceEpcs.has(epc)) convertedResults.push({ ...row, epc });
  };
  const steps = new StepRunner(2, options);
  await steps.runNext(step => forEachInBatches(results, ({ epc }) => sourceEpcs.add(epc), step));
  await steps.runNext(step => forEachInBatches(results, convertResult, step));
  return convertedResults;
};
