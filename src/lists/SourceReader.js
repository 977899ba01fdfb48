import { SOURCE_TYPE } from '../domain/records';
import { checkFileSize, cleanText, readSheets, truncateText } from '../importer';

/**
 * @typedef {object} Source A parsed file or link.
 * @property {string} sourceType A `SOURCE_TYPE` value.
 * @property {string} sourceRef
 * @property {string} fileName
 * @property {unknown} fileReference Reopens a picked file on this phone, or `null`.
 * @property {number} readAt
 * @property {Uint8Array} [bytes] Of a file.
 * @property {import('../importer/formats/SheetBuilder').Sheet[]} sheets
 */

const getFileName = file => truncateText(cleanText(file.name));

/** Each method resolves to a `Source`. */
export class SourceReader {
  #services;

  constructor({ clock, database, files, sheetClient }) {
    this.#services = { clock, database, files, sheetClient };
  }

  async readFile(file, options) {
    checkFileSize(file.size);
    const readAt = this.#services.clock.getTime();
    const bytes = await file.readBytes();
    return {
      sourceType: SOURCE_TYPE.FILE,
      sourceRef: getFileName(file),
      fileName: getFileName(file),
      fileReference: file.reference,
      readAt,
      bytes,
      sheets: await readSheets(bytes, options),
    };
  }

  async readLink(link, options) {
    const { clock, sheetClient } = this.#services;
    const sourceRef = cleanText(link);
    const readAt = clock.getTime();
    const { bytes, fileName, tabName } = await sheetClient.downloadSheet(sourceRef, options);
    const sheets = await readSheets(bytes, options);
    return {
      sourceType: SOURCE_TYPE.SHEET,
      sourceRef,
      fileName,
      fileReference: null,
      readAt,
      sheets: sheets.map(sheet => ({ ...sheet, name: sheet.name ?? tabName })),
    };
  }

  /** Reads the source of `list` again. Resolves to `null` if this phone cannot open its file. */
  async readListSource(list, options) {
    if (list.sourceType === SOURCE_TYPE.SHEET) return this.readLink(list.sourceRef, options);

    const { database, files } = this.#services;
    const reference = await database.readFileReference(list.id);
    const file = reference && (await files.reopenFile(reference));
    // Another phone can have refreshed the list from a different file.
    return file && getFileName(file) === list.sourceRef ? this.readFile(file, options) : null;
  }
}
