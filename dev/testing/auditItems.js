import { buildEpc, buildItems } from './builders';

/** Items A and B are in location L1, and item C is in L2. */
export const ITEMS = buildItems(3, index => ({ location: index < 2 ? 'L1' : 'L2' }));
export const [EPC_A, EPC_B, EPC_C] = ITEMS.map(({ epc }) => epc);
export const UNLISTED_EPC = buildEpc(0xffff);
