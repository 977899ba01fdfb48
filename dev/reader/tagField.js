import { DEFAULT_POWER_DBM } from '../../src/domain/readerPower';
import { convertBitsToEpc, isSelected } from './selects';
import { createLocationSweep, listShopEpcs } from './simulatedShop';

export const DEFAULT_READ_RATE = 220;
export const MAX_READ_RATE = 1300;
export const DEFAULT_TARGET_RSSI = -58;

const STRAY_READ = { epc: 'E28068940000400C55F0A913', rssi: -32 };
// The header and the filter value of a retail item.
const SGTIN_96_START_BITS = '00110000001';
const SERIAL_BIT_COUNT = 38;

/** Spreads the tags over -39 to -69 dBm, the same way in every run. */
const getRssi = index => -39 - ((index * 13 + 5) % 31);

/** Returns the tag that `masks` name or, for a product, an SGTIN-96 that no search has found yet. */
const buildTargetEpc = ([{ startBit, bits }]) => {
  if (startBit === 0) return convertBitsToEpc(bits);
  return convertBitsToEpc(
    SGTIN_96_START_BITS + bits + Date.now().toString(2).slice(-SERIAL_BIT_COUNT)
  );
};

const EMPTY_SHOP = { sessionId: null, listTags: () => [] };

const loadCheckShop = async ({ session, loadItems }) => {
  const check = { session, items: await loadItems() };
  const isByLocation = (session.currentLocation ?? null) !== null;
  const epcs = isByLocation ? null : listShopEpcs(check);
  return {
    sessionId: session.id,
    listTags: isByLocation ? createLocationSweep(check) : () => epcs,
  };
};

/** The tags in range of the antenna: a scripted set, or the shop of the open check. */
export const createTagField = loadOpenSession => {
  let scriptedTags = null;
  let shop = EMPTY_SHOP;
  let shopTags = [];
  let powerDbm = DEFAULT_POWER_DBM;
  let readRate = DEFAULT_READ_RATE;
  let targetRssi = DEFAULT_TARGET_RSSI;
  let pendingLoadCount = 0;
  let readIndex = 0;
  let dueReadCount = 0;

  const toRead = (tag, index) =>
    typeof tag === 'string' ? { epc: tag, rssi: getRssi(index) } : tag;

  const loadShop = async () => {
    if (scriptedTags) return;
    // The previous check's tags must not answer while this one loads.
    pendingLoadCount += 1;
    try {
      const check = await loadOpenSession();
      if (check?.session.id !== shop.sessionId) {
        shop = check ? await loadCheckShop(check) : EMPTY_SHOP;
      }
      const tags = shop.listTags(check?.session.currentLocation, powerDbm);
      if (tags !== shopTags) readIndex = 0;
      shopTags = tags;
    } finally {
      pendingLoadCount -= 1;
    }
  };

  return {
    /** The app starts a new inventory for each location, and after a change of power. */
    startInventory: inventoryPowerDbm => {
      powerDbm = inventoryPowerDbm;
      loadShop();
    },

    /** Returns the reads of an inventory that has run for another `elapsedMs`. */
    readTags: elapsedMs => {
      const tags = scriptedTags ?? (pendingLoadCount > 0 ? [] : shopTags);
      const reads = [];
      if (tags.length > 0) dueReadCount += (readRate * elapsedMs) / 1000;
      for (; dueReadCount >= 1; dueReadCount -= 1) {
        const index = readIndex % tags.length;
        reads.push(toRead(tags[index], index));
        readIndex += 1;
      }
      return reads;
    },

    /** Returns a function that gives the reads of a search with `masks`. */
    startSearch: masks => {
      const targetEpc = buildTargetEpc(masks);
      return () => {
        const reads = (scriptedTags ?? []).map(toRead).filter(({ epc }) => isSelected(epc, masks));
        return targetRssi === null
          ? reads
          : [{ epc: reads[0]?.epc ?? targetEpc, rssi: targetRssi }];
      };
    },

    readStrayTag: () => STRAY_READ,

    /** @param {?(string | { epc: string, rssi: number })[]} tags `null` restores the shop. */
    setTagsInRange: tags => {
      scriptedTags = tags;
      targetRssi = tags ? null : DEFAULT_TARGET_RSSI;
      readIndex = 0;
      loadShop();
    },

    /** Makes any searched tag answer at `rssi`. With `null`, only a scripted tag answers. */
    setTargetRssi: rssi => {
      targetRssi = rssi;
    },

    setReadRate: readsPerSecond => {
      if (!(readsPerSecond >= 0 && readsPerSecond <= MAX_READ_RATE)) {
        const range = `between 0 and ${MAX_READ_RATE}`;
        throw new RangeError(`readsPerSecond must be ${range}, received ${readsPerSecond}`);
      }
      readRate = readsPerSecond;
    },
  };
};
