import { buildEpc, buildItems } from '../../dev/testing/builders';
import { truncateChunks } from '../../dev/testing/storageInspection';
import { getHeading, pressButton } from './app';
import { seedPhone } from './seedPhone';
import { reloadWithDamage } from './storage';

const ITEMS = buildItems(6);
const REMOVED_EPC = ITEMS.at(-1).epc;

/** Presses Resume on a check with two reads and damaged items. Its list now has five items. */
export const resumeDamagedCheck = async (phone, { isListDeleted = false } = {}) => {
  await seedPhone(phone, async ({ addList, addPausedCheck, database }) => {
    await addList(buildItems(1), { name: 'Watches' });
    const list = await addList(ITEMS);
    await addPausedCheck(list, [buildEpc(1), buildEpc(2)]);
    if (isListDeleted) await database.deleteStockList(list.id);
    else await database.replaceStockListItems(list.id, list, ITEMS.slice(0, -1));
  });
  await reloadWithDamage(phone.page, storage => truncateChunks(storage, REMOVED_EPC));
  await pressButton(phone.page, 'Resume');
  await getHeading(phone.page, "This check's items are damaged").waitFor();
};
