import { getEditTime } from '../database';
import { RECORD_TYPE } from '../domain/records';
import { normalizeText } from '../domain/text';
import { makeListNameUnique } from '../importer';

const compareByNamingOrder = (first, second) =>
  getEditTime(first, 'name') - getEditTime(second, 'name') ||
  first.createdAt - second.createdAt ||
  (first.id < second.id ? -1 : 1);

/** Adds " (2)" to a list that took another's name while offline. Every phone picks the same list. */
export const renameDuplicateLists = async database => {
  const listAllLists = () => database.getRecords(RECORD_TYPE.STOCK_LIST);
  const usedNames = new Set();

  for (const { id, name } of listAllLists().sort(compareByNamingOrder)) {
    if (usedNames.has(normalizeText(name))) {
      const takenNames = listAllLists().map(list => list.name);
      await database.renameStockList(id, makeListNameUnique(name, takenNames));
    }
    usedNames.add(normalizeText(name));
  }
};
