import { strFromU8, strToU8 } from 'fflate';

const AMPERSAND_BYTE = 0x26;
const SEMICOLON_BYTE = 0x3b;
// In both `&#128141;` and `&#x1F48D;`, and in no named reference of XML.
const SEMICOLON_OFFSET = 8;
// Five hexadecimal or six decimal digits, as an emoji has. openpyxl writes them in decimal.
const SUPPLEMENTARY_REFERENCE_PATTERN = /&#(x[1-9A-F][\dA-F]{4}|[1-9]\d{5});/gi;

/** Decodes the XML character references that SheetJS would truncate to 16 bits. */
export const decodeSupplementaryReferences = xml =>
  xml.replace(SUPPLEMENTARY_REFERENCE_PATTERN, (_, digits) =>
    String.fromCodePoint(Number(`0${digits}`))
  );

/** Searches the bytes, because few parts have a reference and decoding a large one is slow. */
export const mayHaveSupplementaryReference = bytes => {
  let offset = bytes.indexOf(AMPERSAND_BYTE);
  while (offset !== -1 && bytes[offset + SEMICOLON_OFFSET] !== SEMICOLON_BYTE) {
    offset = bytes.indexOf(AMPERSAND_BYTE, offset + 1);
  }
  return offset !== -1;
};

export const decodePartReferences = bytes =>
  strToU8(decodeSupplementaryReferences(strFromU8(bytes)));
