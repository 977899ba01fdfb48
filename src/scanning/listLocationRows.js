import { forEachInBatches, StepRunner } from '../tasks';
import { findNote } from './buildResults';
import { TagLocator } from './TagLocator';

/**
 * Resolves to what needs a look in `location`: its items that were not found there, and then the
 * misplaced items that were. The first kind has `expectedCount`, `foundCount` and, if another
 * location read it, `foundLocation`. The second has `isMisplaced`.
 */
export const listLocationRows = async (tagIndex, notesByEpc, location, options) => {
  const { locations, matcher } = tagIndex;
  const locationKey = locations.getKey(location);
  const steps = new StepRunner(3, options);
  const locator = await steps.runNext(step => TagLocator.create(tagIndex, locationKey, step));
  const rows = [];

  const addShortItem = ({ epc, expectedCount, foundCount }) => {
    if (foundCount >= expectedCount) return;
    const row = matcher.getRow(epc);
    const category = tagIndex.getCategory(epc);
    const note = findNote(tagIndex, notesByEpc, row, category);
    const foundLocation = locator.getResultFields(epc)?.foundLocation ?? null;
    rows.push({ ...row, category, note, foundLocation, expectedCount, foundCount });
  };
  const addMisplacedItem = epc => {
    const isStrongestHere = tagIndex.getRead(epc)?.locationPeaks?.[0][0] === locationKey;
    if (isStrongestHere && locator.getResultFields(epc).isMisplaced) {
      rows.push({ ...matcher.getRow(epc), isMisplaced: true });
    }
  };

  const items = locations.counter.listItems(locationKey);
  await steps.runNext(step => forEachInBatches(items, addShortItem, step));
  const epcs = locations.listEpcs(locationKey);
  await steps.runNext(step => forEachInBatches(epcs, addMisplacedItem, step));
  return rows;
};
