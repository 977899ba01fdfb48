// Five hexadecimal or six decimal digits, as an emoji has. openpyxl writes them in decimal.
const SUPPLEMENTARY_REFERENCE_PATTERN = /&#(x[1-9A-F][\dA-F]{4}|[1-9]\d{5});/gi;

/** Decodes the XML character references that SheetJS would truncate to 16 bits. */
export const decodeSupplementaryReferences = xml =>
  xml.replace(SUPPLEMENTARY_REFERENCE_PATTERN, (_, digits) =>
    String.fromCodePoint(Number(`0${digits}`))
  );
