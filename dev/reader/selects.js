import { assertProtocol } from './faults';

/**
 * @typedef {object} Mask What an enabled Select compares.
 * @property {number} startBit Within the EPC.
 * @property {string} bits
 */

const EPC_BIT_OFFSET = 32;

const formatBits = bytes => [...bytes].map(byte => byte.toString(2).padStart(8, '0')).join('');

export const convertBitsToEpc = bits =>
  bits.replace(/.{4}/g, digit => parseInt(digit, 2).toString(16).toUpperCase());

/** Returns the masks of the enabled `selects`, which together must select the union of their tags. */
export const readMasks = selects =>
  selects.map(({ bank, bitOffset, bitCount, bytes, target, action }, index) => {
    assertProtocol(bank === 1 && bitOffset >= EPC_BIT_OFFSET, `mask ${index} is not on the EPC`);
    const addsMatches = target === 4 && action === Math.min(index, 1);
    assertProtocol(addsMatches, `Select ${index} does not add its matches to the SL flag`);
    return { startBit: bitOffset - EPC_BIT_OFFSET, bits: formatBits(bytes).slice(0, bitCount) };
  });

export const isSelected = (epc, masks) => {
  const epcBits = formatBits(epc.match(/../g).map(byte => parseInt(byte, 16)));
  return masks.some(({ startBit, bits }) => epcBits.startsWith(bits, startBit));
};
