/*
 * The shapes that the app stores. Every time is in epoch milliseconds, and an absent value is
 * `null`.
 */

/** @typedef {object} StockItem Has the `STORED_ITEM_FIELDS`. Only a barcode list repeats an EPC. */

/**
 * @typedef {object} ImportOptions What a refresh needs, besides the mapping, to repeat an import.
 * @property {?string} sheetName
 * @property {number} headerRowNumber
 * @property {string[]} headers
 * @property {boolean} skipZeroQty
 * @property {?string} decimalMark The user's answer for numbers whose file does not show it.
 * @property {string} tagEncoding A `TAG_ENCODING` value.
 * @property {?import('./tagLayout').TagLayout} tagLayout Set when a check corrects the list.
 * @property {?import('./tagLayout').TagLayout} pendingTagLayout From the server: one that the
 *   items lack, because the phone that refreshed them did not know of it yet.
 */

/**
 * @typedef {object} StockList
 * @property {string} id
 * @property {string} name
 * @property {'file' | 'sheet'} sourceType
 * @property {string} sourceRef File name or link.
 * @property {Object<string, string>} mapping Header text by `StockItem` field name.
 * @property {ImportOptions} importOptions
 * @property {{ value?: string, weight?: string }} amountUnits Those that the source gives.
 * @property {string} snapshotId Identifies the immutable items of this version.
 * @property {number} version
 * @property {number} rowCount
 * @property {?import('./products').ProductTotals} productTotals Of a barcode list.
 * @property {number} skippedRowCount Source rows that stand for an item, but did not become one.
 * @property {import('../importer/rowIssues').RowIssue[]} skippedRows The first of them, each with a
 *   `stockCode` in place of its `item`. A list of format 1 has none until it is refreshed.
 * @property {number} lastRefreshedAt When the source was read.
 * @property {number} createdAt
 * @property {Object<string, number>} editTimes Set by the database, for merging edits.
 */

/**
 * @typedef {object} ScanSession
 * @property {string} id
 * @property {string} listId
 * @property {string} listName Copied at the start. Screens show it once the list is deleted.
 * @property {number} listVersion
 * @property {string} snapshotId
 * @property {string} tagEncoding Copied from the list version.
 * @property {number} skippedRowCount Copied from the list version.
 * @property {StockList['amountUnits']} amountUnits Copied from the list version.
 * @property {?string} countedBy Free text.
 * @property {import('./filter').Filter} filter
 * @property {string} status A `SESSION_STATUS` value.
 * @property {number} startedAt
 * @property {?number} finishedAt
 * @property {{ matched: number, missing: number, extra: number, unknown: number }} counts
 * @property {number} [rowCount] The number of results. Set by the database at Finish.
 * @property {?import('./verdict').ResultSummary} summary Set by the database with each revision.
 *   A session that format 1 finished has none.
 * @property {?import('./readPeriod').ReadPeriod} readPeriod As of Finish, carried reads included.
 * @property {SourceSession[]} sourceSessions Origins of carried reads.
 * @property {string[]} countedLocations Where the reader has run, in this session or a source.
 * @property {string[]} uncountedLocations Set at Finish: those inside the filter that were left out.
 * @property {boolean} [isByLocation] Of an open session: it goes location by location.
 * @property {?string} [currentLocation] Of such a session: the location that is being counted.
 * @property {boolean} [wasInterrupted] Of an open session: the app was killed while it scanned.
 * @property {number} revision Raised by each change to the results after Finish.
 * @property {?DeviceClock} deviceClock Set by the server when it receives the current revision.
 * @property {boolean} isStartedOnDevice Set by the database. Only that device edits the results.
 */

/**
 * @typedef {object} SourceSession Copied, because a source can be deleted.
 * @property {string} id
 * @property {number} finishedAt
 * @property {?import('./filter').Filter} filter Absent if format 1 had already deleted the source.
 */

/**
 * @typedef {object} DeviceClock Converts the times of one phone to server time.
 * @property {number} offsetMs
 * @property {number} latestTime No converted time is later than this.
 */

/**
 * @typedef {object} TagRead
 * @property {string} epc
 * @property {number} firstSeen
 * @property {number} lastReadAt For a manual find, the time when it was marked.
 * @property {?number} lastRssi Whole dBm.
 * @property {number} readCount
 * @property {boolean} foundManually
 * @property {?string} foundBy Who marked a manual find.
 * @property {?import('./locationPeaks').LocationPeaks} [locationPeaks]
 * @property {boolean} [hasUnlocatedRead] A source without locations read it before those peaks.
 * @property {?EarlierRead} [earlierRead] Of a tombstone.
 * @property {?TagNote} [note] Of the tombstone of a product: the note that a source had on it.
 */

/**
 * @typedef {object} EarlierRead A source's find that a later miss or a newer note has overruled.
 * @property {number} readAt
 * @property {?number} missedAt When the source that missed the item finished.
 * @property {boolean} foundManually
 */

/**
 * @typedef {object} TagNote
 * @property {string} reason A `NOTE_REASON` value.
 * @property {?string} text
 * @property {number} notedAt
 * @property {string} [notedBy]
 * @property {number} [unitCount] Of a note on a product, which only its session stores.
 */

/**
 * @typedef {object} SessionResult Also has the fields of its item, which are `null` for an unknown
 *   tag, and the `READ_FIELDS` of its tag.
 * @property {?string} gtin In a check of a barcode list. `products.js` describes those rows.
 * @property {?string} category A `CATEGORY` value, or `null` for a row that counts nothing.
 * @property {?TagNote} note The session's own copy.
 * @property {?EarlierRead} earlierRead
 * @property {?string} foundLocation Where the tag was read, in a check that knows it.
 * @property {boolean} isMisplaced The item belongs in another location than `foundLocation`.
 * @property {?number[]} locationPeaks From `encodePeaks`, for a Recount or Combine.
 */

/**
 * @typedef {object} Reminder
 * @property {string} id
 * @property {string} listId
 * @property {import('./filter').Filter} filter
 * @property {string} repeat A `REPEAT` value.
 * @property {?string} date Local `yyyy-MM-dd` of a reminder that occurs once.
 * @property {number[]} weekdays Days of a weekly reminder; 0 is Sunday.
 * @property {string} time Local `HH:mm`.
 * @property {boolean} enabled
 * @property {number} scheduledAt Time of the last edit. Earlier occurrences are never due.
 * @property {Object<string, number>} editTimes Set by the database, for merging edits.
 */

export const RECORD_TYPE = {
  STOCK_LIST: 'stockList',
  SCAN_SESSION: 'scanSession',
  REMINDER: 'reminder',
  ACTIVITY_EVENT: 'activityEvent',
};

export const SOURCE_TYPE = { FILE: 'file', SHEET: 'sheet' };

export const SESSION_STATUS = {
  DRAFT: 'draft',
  SCANNING: 'scanning',
  PAUSED: 'paused',
  FINISHED: 'finished',
};

export const NOTE_REASON = {
  SOLD: 'sold',
  REPAIR: 'repair',
  LOAN: 'loan',
  OTHER: 'other',
  NOT_STOCK: 'notStock',
};

export const REPEAT = { ONCE: 'once', DAILY: 'daily', WEEKLY: 'weekly' };
