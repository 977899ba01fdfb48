import { Buffer } from 'buffer';

// The vendor's only suffix that is not ASCII.
const SOUTH_AFRICA_WORD = 0x20937846;

// A suffix has up to four characters, padded on the left with asterisks.
const decodeSuffix = word => {
  if (word === SOUTH_AFRICA_WORD) return 'ZA';
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(word);
  return /^[*\0]*([A-Z0-9]+)$/.exec(bytes.toString('latin1'))?.[1];
};

/** Returns the vendor's name for a frequency variant, such as "-2 RW", from its factory words. */
export const formatVariant = (variantNumber, suffixWord) =>
  variantNumber
    ? [`-${variantNumber}`, decodeSuffix(suffixWord ?? 0)].filter(Boolean).join(' ')
    : null;
