const FIRST_NUMBER = 410237;
const NUMBER_STEP = 13;
const LEFT_PADDED_NUMBER_PATTERN = /^0+(41\d{4})$/;

/** Returns the six digits that the sample's file has for its item `index`, below 750. */
export const buildShortNumber = index => String(FIRST_NUMBER + index * NUMBER_STEP);

/**
 * Returns what the tag of a listed `epc` holds. The sample's printer pads a number on the right,
 * whereas an import pads it on the left until the list is corrected.
 */
export const getPrintedEpc = epc =>
  epc.match(LEFT_PADDED_NUMBER_PATTERN)?.[1].padEnd(epc.length, '0') ?? epc;
