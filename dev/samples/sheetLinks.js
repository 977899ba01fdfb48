/** Returns the link of a sheet that the dev server holds, or of one of its failure fixtures. */
export const getSheetLink = sheetId =>
  `https://docs.google.com/spreadsheets/d/${sheetId}/edit?usp=sharing`;
