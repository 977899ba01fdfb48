import { buildItems } from './builders';

const TRAY_NAMES = ['Tray 10', 'Tray 1', 'Tray 2'];

/** Three trays of three items, which the list has in no natural order. */
export const TRAY_ITEMS = buildItems(9, index => ({ location: TRAY_NAMES[Math.floor(index / 3)] }));

const listEpcs = location =>
  TRAY_ITEMS.filter(item => item.location === location).map(({ epc }) => epc);

/** RG-1003 to RG-1005 */
export const TRAY_1_EPCS = listEpcs('Tray 1');
/** RG-1006 to RG-1008 */
export const TRAY_2_EPCS = listEpcs('Tray 2');
/** RG-1000 to RG-1002 */
export const TRAY_10_EPCS = listEpcs('Tray 10');

export const STRAY_RSSI = -68;
