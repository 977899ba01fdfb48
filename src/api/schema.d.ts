// Generated from server/openapi.json by `npm run generate:api`.

export interface paths {
  '/health': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Check Health
     * @description Succeeds when this worker can query the database.
     */
    get: operations['check_health'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/signup': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sign Up */
    post: operations['sign_up'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/signin': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sign In */
    post: operations['sign_in'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /**
     * Delete Account
     * @description Removes the account and all of its data. It does not cancel a store subscription.
     */
    delete: operations['delete_account'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/accounts/{account_id}/deletion': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Deletion Status
     * @description For a phone that is signed out, and has data under `account_id`.
     */
    get: operations['get_deletion_status'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/reset': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Request Reset
     * @description Mails a code if the account exists. The response is the same either way.
     */
    post: operations['request_reset'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/reset/verify': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Verify Reset Code
     * @description Checks a code without using it up.
     */
    post: operations['verify_reset_code'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/reset/confirm': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Confirm Reset
     * @description Sets the password, signs this client in and signs every other one out.
     */
    post: operations['confirm_reset'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/subscription': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Subscription
     * @description Verifies the purchases that are due first. It also answers while a store is unreachable.
     */
    get: operations['get_subscription'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/subscription/purchases': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Submit Purchase
     * @description Verifies a purchase with its store, binds it and acknowledges it. Idempotent.
     */
    post: operations['submit_purchase'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/subscription/pending-purchase': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Report Pending Purchase
     * @description Starts the 72 hours for a pending App Store purchase, which has nothing to verify.
     */
    post: operations['report_pending_purchase'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/subscription/verification': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Verify Subscription
     * @description Asks the stores now about each purchase of the account that can still change.
     */
    post: operations['verify_subscription'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/lists': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Lists */
    get: operations['get_lists'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/lists/{list_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /**
     * Save List
     * @description Creates or refreshes a list, once all items of its snapshot have been uploaded.
     */
    put: operations['save_list'];
    post?: never;
    /**
     * Delete List
     * @description Also deletes the list's items, reminders and notes. Its sessions stay.
     */
    delete: operations['delete_list'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/lists/{list_id}/name': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Rename List */
    put: operations['rename_list'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/snapshots/{snapshot_id}/chunks/{offset}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Upload Items */
    put: operations['upload_items'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/snapshots/{snapshot_id}/items': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Items */
    get: operations['get_items'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sessions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Sessions */
    get: operations['get_sessions'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sessions/{session_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /**
     * Save Session
     * @description Stores a finished session or a later revision of it, once all results have been uploaded.
     */
    put: operations['save_session'];
    post?: never;
    /** Delete Session */
    delete: operations['delete_session'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sessions/{session_id}/chunks/{offset}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Upload Results */
    put: operations['upload_results'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sessions/{session_id}/results': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Results
     * @description Answers 404 unless `revision` is current, so that a download never mixes two revisions.
     */
    get: operations['get_results'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Update Results */
    patch: operations['update_results'];
    trace?: never;
  };
  '/reminders': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Reminders */
    get: operations['get_reminders'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reminders/{reminder_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Save Reminder */
    put: operations['save_reminder'];
    post?: never;
    /** Delete Reminder */
    delete: operations['delete_reminder'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/lists/{list_id}/notes': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Save Notes */
    patch: operations['save_notes'];
    trace?: never;
  };
  '/activity': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Activity
     * @description Returns the next page of the log, newest first.
     */
    get: operations['get_activity'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/activity/{event_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /**
     * Append Event
     * @description Appends an event. A later request with the same ID changes nothing.
     */
    put: operations['append_event'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/changes': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Changes
     * @description Returns the current state of what changed after `cursor`, in bounded pages.
     */
    get: operations['get_changes'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    /** AccountDeletionBody */
    AccountDeletionBody: {
      /** Password */
      password: string;
    };
    /** ActivityItem */
    ActivityItem: {
      /** Epc */
      epc: string;
      /** Gtin */
      gtin: string | null;
      /** Stockcode */
      stockCode: string | null;
      /** Name */
      name: string | null;
      /** Location */
      location: string | null;
      /** Qty */
      qty: number | null;
      /** Value */
      value: string | null;
      /** Weight */
      weight: string | null;
      /** Notereason */
      noteReason: ('sold' | 'repair' | 'loan' | 'other' | 'notStock') | null;
    };
    /** ActivityNote */
    ActivityNote: {
      /**
       * Reason
       * @enum {string}
       */
      reason: 'sold' | 'repair' | 'loan' | 'other' | 'notStock';
      /** Text */
      text: string | null;
    };
    /** ActivityPage */
    ActivityPage: {
      /** Events */
      events: components['schemas']['ActivityRecord'][];
      /** Hasmore */
      hasMore: boolean;
    };
    /** ActivityRecord */
    ActivityRecord: {
      /** Occurredat */
      occurredAt: number;
      /** Loggedat */
      loggedAt: number;
      /**
       * Type
       * @enum {string}
       */
      type:
        | 'checkFinished'
        | 'checkDiscarded'
        | 'checkDeleted'
        | 'itemFound'
        | 'findUndone'
        | 'notesSet'
        | 'notesRemoved'
        | 'listImported'
        | 'listRefreshed'
        | 'listCorrected'
        | 'listDeleted';
      /** Operatorname */
      operatorName: string | null;
      /**
       * Listid
       * Format: uuid
       */
      listId: string;
      /** Listname */
      listName: string;
      /**
       * Tagencoding
       * @enum {string}
       */
      tagEncoding: 'hex' | 'number' | 'text' | 'barcode';
      /** Amountunits */
      amountUnits: {
        [key: string]: string;
      };
      session: components['schemas']['ActivitySession'] | null;
      listChange: components['schemas']['ListChange'] | null;
      note: components['schemas']['ActivityNote'] | null;
      /** Wasread */
      wasRead: boolean | null;
      /** Unexplainedcount */
      unexplainedCount: number;
      total: components['schemas']['Total'];
      /** Itemcode */
      itemCode: string | null;
      /** Items */
      items: components['schemas']['ActivityItem'][];
      /**
       * Id
       * Format: uuid
       */
      id: string;
    };
    /**
     * ActivitySaveBody
     * @description `loggedAt` is the record's, when a phone uploads an event again after a restore.
     */
    ActivitySaveBody: {
      /**
       * Type
       * @enum {string}
       */
      type:
        | 'checkFinished'
        | 'checkDiscarded'
        | 'checkDeleted'
        | 'itemFound'
        | 'findUndone'
        | 'notesSet'
        | 'notesRemoved'
        | 'listImported'
        | 'listRefreshed'
        | 'listCorrected'
        | 'listDeleted';
      /** Occurredat */
      occurredAt: number;
      /** Operatorname */
      operatorName: string | null;
      /**
       * Listid
       * Format: uuid
       */
      listId: string;
      /** Listname */
      listName: string;
      /**
       * Tagencoding
       * @enum {string}
       */
      tagEncoding: 'hex' | 'number' | 'text' | 'barcode';
      /** Amountunits */
      amountUnits: {
        [key: string]: string;
      };
      session: components['schemas']['ActivitySession'] | null;
      listChange: components['schemas']['ListChange'] | null;
      note: components['schemas']['ActivityNote'] | null;
      /** Wasread */
      wasRead: boolean | null;
      /** Unexplainedcount */
      unexplainedCount: number;
      total: components['schemas']['Total'];
      /** Itemcode */
      itemCode: string | null;
      /** Items */
      items: components['schemas']['ActivityItem'][];
      /** Loggedat */
      loggedAt: number | null;
    };
    /** ActivitySession */
    ActivitySession: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      filter: components['schemas']['Filter'];
      /** Countedby */
      countedBy: string | null;
      counts: components['schemas']['CategoryCounts'];
      summary: components['schemas']['ResultSummary'] | null;
    };
    /**
     * ActivityTimes
     * @description In server time. The log is in the order of `loggedAt`, which no phone's clock decides.
     */
    ActivityTimes: {
      /** Occurredat */
      occurredAt: number;
      /** Loggedat */
      loggedAt: number;
    };
    /** AmountTotal */
    AmountTotal: {
      /** Amount */
      amount: string | null;
      /** Absentcount */
      absentCount: number;
    };
    /** CategoryCounts */
    CategoryCounts: {
      /** Matched */
      matched: number;
      /** Missing */
      missing: number;
      /** Extra */
      extra: number;
      /** Unknown */
      unknown: number;
    };
    /**
     * ChangePage
     * @description Pass `cursor` to the next request once the whole page is stored.
     *
     *     `clockOffsetMs` converts the `deviceTime` of the request to server time. `activityEvents` has
     *     only recent events, and `GET /activity` the others.
     */
    ChangePage: {
      /** Stocklists */
      stockLists: components['schemas']['StockListRecord'][];
      /** Scansessions */
      scanSessions: components['schemas']['ScanSessionRecord'][];
      /** Reminders */
      reminders: components['schemas']['ReminderRecord'][];
      /** Tagnotes */
      tagNotes: components['schemas']['TagNoteChange'][];
      /** Activityevents */
      activityEvents: components['schemas']['ActivityRecord'][];
      /** Deletions */
      deletions: components['schemas']['Deletion'][];
      /** Cursor */
      cursor: number;
      /** Hasmore */
      hasMore: boolean;
      /** Servertime */
      serverTime: number;
      /** Clockoffsetms */
      clockOffsetMs: number;
    };
    /** Credentials */
    Credentials: {
      /**
       * Accountid
       * Format: uuid
       */
      accountId: string;
      /** Email */
      email: string;
      /** Token */
      token: string;
    };
    /** Deletion */
    Deletion: {
      /**
       * Recordtype
       * @enum {string}
       */
      recordType: 'stockList' | 'scanSession' | 'reminder';
      /**
       * Recordid
       * Format: uuid
       */
      recordId: string;
    };
    /** DeletionStatus */
    DeletionStatus: {
      /** Isdeleted */
      isDeleted: boolean;
      /**
       * Islost
       * @description Neither present nor deleted, as after a restore.
       */
      isLost: boolean;
    };
    /**
     * EarlierRead
     * @description A source's find that a later miss or a newer note has overruled.
     */
    EarlierRead: {
      /** Readat */
      readAt: number;
      /** Missedat */
      missedAt: number | null;
      /** Foundmanually */
      foundManually: boolean;
    };
    /**
     * Entitlement
     * @description What an account may use at `serverTime`. Times are milliseconds since the epoch.
     */
    Entitlement: {
      status: components['schemas']['SubscriptionStatus'];
      /** Servertime */
      serverTime: number;
      store: components['schemas']['Store'] | null;
      planId: components['schemas']['Plan'] | null;
      /** @description Replaces `planId` at the next renewal. */
      nextPlanId: components['schemas']['Plan'] | null;
      /**
       * Periodend
       * @description Null if the plan has not been paid for.
       */
      periodEnd: number | null;
      /**
       * Accessuntil
       * @description The app allows scanning until then, also offline.
       */
      accessUntil: number | null;
      renewalState: components['schemas']['RenewalState'] | null;
      /**
       * Haspendingpayment
       * @description Also true past the 72 hours, and during a plan change.
       * @default false
       */
      hasPendingPayment: boolean;
    };
    /** ErrorBody */
    ErrorBody: {
      /** Code */
      code: string;
      /** Message */
      message: string;
    };
    /**
     * Filter
     * @description `null` accepts every value, and an empty string only items that have no value.
     */
    Filter: {
      /** Group */
      group: string | null;
      /** Location */
      location: string | null;
    };
    /** Health */
    Health: {
      /**
       * Status
       * @constant
       */
      status: 'ok';
    };
    /** ImportOptions */
    ImportOptions: {
      /** Sheetname */
      sheetName: string | null;
      /** Headerrownumber */
      headerRowNumber: number;
      /** Headers */
      headers: string[];
      /** Skipzeroqty */
      skipZeroQty: boolean;
      /** Decimalmark */
      decimalMark?: ('.' | ',') | null;
      /**
       * Tagencoding
       * @default hex
       * @enum {string}
       */
      tagEncoding?: 'hex' | 'number' | 'text' | 'barcode';
      tagLayout?: components['schemas']['TagLayout'] | null;
      /** @description Set by the server: a layout that the items lack, and that a phone applies. */
      pendingTagLayout?: components['schemas']['TagLayout'] | null;
    };
    /** ItemChunk */
    ItemChunk: {
      columns: components['schemas']['ItemColumns'];
    };
    /** ItemColumns */
    ItemColumns: {
      /** Name */
      name?: (string | null)[] | null;
      /** Group */
      group?: (string | null)[] | null;
      /** Location */
      location?: (string | null)[] | null;
      /** Value */
      value?: (string | null)[] | null;
      /** Weight */
      weight?: (string | null)[] | null;
      /** Sourcetag */
      sourceTag?: (string | null)[] | null;
      /** Epc */
      epc: string[];
      /** Stockcode */
      stockCode: string[];
      /** Qty */
      qty: number[];
    };
    /**
     * ListChange
     * @description `isCompared` is false if the phone lacked the results that tell which items were missing.
     */
    ListChange: {
      /** Rowcount */
      rowCount: number;
      /** Addedcount */
      addedCount: number;
      /** Removedcount */
      removedCount: number;
      /** Changedcount */
      changedCount: number;
      /** Iscompared */
      isCompared: boolean;
    };
    /** ListRenameBody */
    ListRenameBody: {
      /** Devicetime */
      deviceTime: number;
      /**
       * Clockoffsetms
       * @default 0
       */
      clockOffsetMs?: number;
      /**
       * Changeid
       * Format: uuid
       */
      changeId: string;
      /** Changeversion */
      changeVersion: number;
      /** Edittimes */
      editTimes: {
        [key: string]: number;
      };
      /** Name */
      name: string;
    };
    /**
     * ListSaveBody
     * @description Every refresh edits `source`. One that found no changes does not edit `items`.
     */
    ListSaveBody: {
      /** Devicetime */
      deviceTime: number;
      /**
       * Clockoffsetms
       * @default 0
       */
      clockOffsetMs?: number;
      /**
       * Changeid
       * Format: uuid
       */
      changeId: string;
      /** Changeversion */
      changeVersion: number;
      /** Edittimes */
      editTimes: {
        [key: string]: number;
      };
      stockList: components['schemas']['StockListFields'];
    };
    /** Note */
    'Note-Input': {
      /**
       * Reason
       * @enum {string}
       */
      reason: 'sold' | 'repair' | 'loan' | 'other' | 'notStock';
      /** Text */
      text: string | null;
      /** Notedat */
      notedAt: number;
      /** Notedby */
      notedBy?: string;
    };
    /** Note */
    'Note-Output': {
      /**
       * Reason
       * @enum {string}
       */
      reason: 'sold' | 'repair' | 'loan' | 'other' | 'notStock';
      /** Text */
      text: string | null;
      /** Notedat */
      notedAt: number;
      /** Notedby */
      notedBy?: string;
    };
    /** NoteColumns */
    NoteColumns: {
      /** Epc */
      epc: string[];
      /** Note */
      note?: (components['schemas']['Note-Input'] | null)[] | null;
      /** Changedat */
      changedAt?: (number | null)[] | null;
    };
    /**
     * NoteSaveBody
     * @description Sets the note of each tag, or removes it if it is `null`. The later change wins.
     *
     *     `changedAt` is the phone's time of a user's edit. If it is `null`, each row is in server time
     *     and has its own `changedAt`, and at an equal time only a removal wins. A phone ends a note, or
     *     uploads one again, that way.
     */
    NoteSaveBody: {
      /** Devicetime */
      deviceTime: number;
      /**
       * Clockoffsetms
       * @default 0
       */
      clockOffsetMs?: number;
      /**
       * Changeid
       * Format: uuid
       */
      changeId: string;
      /** Changeversion */
      changeVersion: number;
      columns: components['schemas']['NoteColumns'];
      /** Changedat */
      changedAt: number | null;
    };
    /** PendingPurchaseReport */
    PendingPurchaseReport: {
      planId: components['schemas']['Plan'];
    };
    /** PendingReset */
    PendingReset: {
      /**
       * Requestid
       * Format: uuid
       */
      requestId: string;
      /** Expiresinseconds */
      expiresInSeconds: number;
    };
    /**
     * Plan
     * @enum {string}
     */
    Plan: 'monthly' | 'yearly';
    /** ProductTotals */
    ProductTotals: {
      /** Productcount */
      productCount: number;
      /** Unitcount */
      unitCount: number;
    };
    /** PurchaseSubmission */
    PurchaseSubmission: {
      store: components['schemas']['Store'];
      /**
       * Token
       * @description Google's purchase token or Apple's signed transaction.
       */
      token: string;
    };
    /** ReadPeriod */
    ReadPeriod: {
      /** Firstreadat */
      firstReadAt: number;
      /** Lastreadat */
      lastReadAt: number;
    };
    /**
     * ReminderFields
     * @description `date` and `time` are local to each phone. Weekday 0 is Sunday.
     */
    ReminderFields: {
      /**
       * Listid
       * Format: uuid
       */
      listId: string;
      filter: components['schemas']['Filter'];
      /**
       * Repeat
       * @enum {string}
       */
      repeat: 'once' | 'daily' | 'weekly';
      /** Date */
      date: string | null;
      /** Weekdays */
      weekdays: number[];
      /** Time */
      time: string;
      /** Enabled */
      enabled: boolean;
      /** Scheduledat */
      scheduledAt: number;
    };
    /** ReminderRecord */
    ReminderRecord: {
      /**
       * Listid
       * Format: uuid
       */
      listId: string;
      filter: components['schemas']['Filter'];
      /**
       * Repeat
       * @enum {string}
       */
      repeat: 'once' | 'daily' | 'weekly';
      /** Date */
      date: string | null;
      /** Weekdays */
      weekdays: number[];
      /** Time */
      time: string;
      /** Enabled */
      enabled: boolean;
      /** Scheduledat */
      scheduledAt: number;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Edittimes */
      editTimes: {
        [key: string]: number;
      };
    };
    /** ReminderSaveBody */
    ReminderSaveBody: {
      /** Devicetime */
      deviceTime: number;
      /**
       * Clockoffsetms
       * @default 0
       */
      clockOffsetMs?: number;
      /**
       * Changeid
       * Format: uuid
       */
      changeId: string;
      /** Changeversion */
      changeVersion: number;
      /** Edittimes */
      editTimes: {
        [key: string]: number;
      };
      reminder: components['schemas']['ReminderFields'];
    };
    /**
     * RenewalState
     * @enum {string}
     */
    RenewalState: 'renewing' | 'cancelled' | 'grace_period' | 'suspended';
    /** ResetCodeBody */
    ResetCodeBody: {
      /**
       * Requestid
       * Format: uuid
       */
      requestId: string;
      /** Code */
      code: string;
    };
    /** ResetConfirmationBody */
    ResetConfirmationBody: {
      /**
       * Requestid
       * Format: uuid
       */
      requestId: string;
      /** Code */
      code: string;
      /** Password */
      password: string;
    };
    /** ResetRequestBody */
    ResetRequestBody: {
      /** Email */
      email: string;
      /**
       * Language
       * @default en
       * @enum {string}
       */
      language?: 'en' | 'my';
    };
    /** ResultChunk */
    ResultChunk: {
      columns: components['schemas']['ResultColumns'];
    };
    /** ResultColumns */
    ResultColumns: {
      /** Name */
      name?: (string | null)[] | null;
      /** Group */
      group?: (string | null)[] | null;
      /** Location */
      location?: (string | null)[] | null;
      /** Value */
      value?: (string | null)[] | null;
      /** Weight */
      weight?: (string | null)[] | null;
      /** Sourcetag */
      sourceTag?: (string | null)[] | null;
      /** Epc */
      epc: string[];
      /** Stockcode */
      stockCode?: (string | null)[] | null;
      /** Qty */
      qty?: (number | null)[] | null;
      /** Gtin */
      gtin?: (string | null)[] | null;
      /** Category */
      category?: (('matched' | 'missing' | 'extra' | 'unknown') | null)[] | null;
      /** Readcount */
      readCount?: (number | null)[] | null;
      /** Lastrssi */
      lastRssi?: (number | null)[] | null;
      /** Lastreadat */
      lastReadAt?: (number | null)[] | null;
      /** Foundmanually */
      foundManually?: (boolean | null)[] | null;
      /** Foundby */
      foundBy?: (string | null)[] | null;
      /** Note */
      note?: (components['schemas']['ResultNote'] | null)[] | null;
      /** Earlierread */
      earlierRead?: (components['schemas']['EarlierRead'] | null)[] | null;
      /** Foundlocation */
      foundLocation?: (string | null)[] | null;
      /** Ismisplaced */
      isMisplaced?: (boolean | null)[] | null;
      /** Locationpeaks */
      locationPeaks?: (number[] | null)[] | null;
    };
    /**
     * ResultNote
     * @description A note on a product explains a number of its missing units.
     */
    ResultNote: {
      /**
       * Reason
       * @enum {string}
       */
      reason: 'sold' | 'repair' | 'loan' | 'other' | 'notStock';
      /** Text */
      text: string | null;
      /** Notedat */
      notedAt: number;
      /** Notedby */
      notedBy?: string;
      /** Unitcount */
      unitCount?: number;
    };
    /** ResultSummary */
    ResultSummary: {
      missing: components['schemas']['Total'];
      unexplained: components['schemas']['Total'];
      /** Notedcounts */
      notedCounts: {
        [key: string]: number;
      };
      /** Surpluscount */
      surplusCount: number;
      /** Misplacedcount */
      misplacedCount: number;
      /** Manualfindcount */
      manualFindCount: number;
    };
    /**
     * ResultUpdateBody
     * @description Makes the next revision: stores each row at its index, and keeps `rowCount` rows.
     */
    ResultUpdateBody: {
      columns: components['schemas']['ResultColumns'];
      /** Devicetime */
      deviceTime: number;
      /**
       * Clockoffsetms
       * @default 0
       */
      clockOffsetMs?: number;
      scanSession: components['schemas']['ScanSessionFields'];
      deviceClock?: components['schemas']['SessionClock'] | null;
      /** Rowindexes */
      rowIndexes: number[];
    };
    /** ScanSessionFields */
    ScanSessionFields: {
      /**
       * Listid
       * Format: uuid
       */
      listId: string;
      /** Listname */
      listName: string;
      /** Listversion */
      listVersion: number;
      /**
       * Snapshotid
       * Format: uuid
       */
      snapshotId: string;
      /**
       * Tagencoding
       * @enum {string}
       */
      tagEncoding: 'hex' | 'number' | 'text' | 'barcode';
      /** Skippedrowcount */
      skippedRowCount: number;
      /** Amountunits */
      amountUnits: {
        [key: string]: string;
      };
      /** Countedby */
      countedBy: string | null;
      filter: components['schemas']['Filter'];
      /**
       * Status
       * @constant
       */
      status: 'finished';
      /** Startedat */
      startedAt: number;
      /** Finishedat */
      finishedAt: number;
      counts: components['schemas']['CategoryCounts'];
      /** Rowcount */
      rowCount: number;
      summary: components['schemas']['ResultSummary'] | null;
      readPeriod: components['schemas']['ReadPeriod'] | null;
      /** Sourcesessions */
      sourceSessions: components['schemas']['SourceSession'][];
      /** Countedlocations */
      countedLocations: string[];
      /** Uncountedlocations */
      uncountedLocations: string[];
      /** Revision */
      revision: number;
    };
    /** ScanSessionRecord */
    ScanSessionRecord: {
      /**
       * Listid
       * Format: uuid
       */
      listId: string;
      /** Listname */
      listName: string;
      /** Listversion */
      listVersion: number;
      /**
       * Snapshotid
       * Format: uuid
       */
      snapshotId: string;
      /**
       * Tagencoding
       * @enum {string}
       */
      tagEncoding: 'hex' | 'number' | 'text' | 'barcode';
      /** Skippedrowcount */
      skippedRowCount: number;
      /** Amountunits */
      amountUnits: {
        [key: string]: string;
      };
      /** Countedby */
      countedBy: string | null;
      filter: components['schemas']['Filter'];
      /**
       * Status
       * @constant
       */
      status: 'finished';
      /** Startedat */
      startedAt: number;
      /** Finishedat */
      finishedAt: number;
      counts: components['schemas']['CategoryCounts'];
      /** Rowcount */
      rowCount: number;
      summary: components['schemas']['ResultSummary'] | null;
      readPeriod: components['schemas']['ReadPeriod'] | null;
      /** Sourcesessions */
      sourceSessions: components['schemas']['SourceSession'][];
      /** Countedlocations */
      countedLocations: string[];
      /** Uncountedlocations */
      uncountedLocations: string[];
      /** Revision */
      revision: number;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      deviceClock: components['schemas']['SessionClock'];
    };
    /**
     * SessionClock
     * @description Converts the session's times to server time, which is never after `latestTime`.
     */
    SessionClock: {
      /** Offsetms */
      offsetMs: number;
      /** Latesttime */
      latestTime: number;
    };
    /**
     * SessionSaveBody
     * @description `deviceClock` is the record's, when a phone uploads a revision again after a restore.
     */
    SessionSaveBody: {
      /** Devicetime */
      deviceTime: number;
      /**
       * Clockoffsetms
       * @default 0
       */
      clockOffsetMs?: number;
      scanSession: components['schemas']['ScanSessionFields'];
      deviceClock?: components['schemas']['SessionClock'] | null;
    };
    /** SignInBody */
    SignInBody: {
      /** Email */
      email: string;
      /** Password */
      password: string;
    };
    /** SignUpBody */
    SignUpBody: {
      /** Email */
      email: string;
      /** Password */
      password: string;
    };
    /** SkippedRow */
    SkippedRow: {
      /** Rownumber */
      rowNumber: number;
      /** Reason */
      reason: string;
      /** Value */
      value: string;
      /** Stockcode */
      stockCode?: string | null;
      /** Firstrownumber */
      firstRowNumber: number | null;
    };
    /** SourceSession */
    SourceSession: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Finishedat */
      finishedAt: number;
      filter: components['schemas']['Filter'] | null;
    };
    /** StockListFields */
    StockListFields: {
      /** Name */
      name: string;
      /**
       * Sourcetype
       * @enum {string}
       */
      sourceType: 'file' | 'sheet';
      /** Sourceref */
      sourceRef: string;
      /** Mapping */
      mapping: {
        [key: string]: string | null;
      };
      importOptions: components['schemas']['ImportOptions'];
      /** Amountunits */
      amountUnits: {
        [key: string]: string;
      };
      /**
       * Snapshotid
       * Format: uuid
       */
      snapshotId: string;
      /** Version */
      version: number;
      /** Rowcount */
      rowCount: number;
      productTotals: components['schemas']['ProductTotals'] | null;
      /** Skippedrowcount */
      skippedRowCount: number;
      /** Skippedrows */
      skippedRows: components['schemas']['SkippedRow'][];
      /** Lastrefreshedat */
      lastRefreshedAt: number;
      /** Createdat */
      createdAt: number;
    };
    /** StockListRecord */
    StockListRecord: {
      /** Name */
      name: string;
      /**
       * Sourcetype
       * @enum {string}
       */
      sourceType: 'file' | 'sheet';
      /** Sourceref */
      sourceRef: string;
      /** Mapping */
      mapping: {
        [key: string]: string | null;
      };
      importOptions: components['schemas']['ImportOptions'];
      /** Amountunits */
      amountUnits: {
        [key: string]: string;
      };
      /**
       * Snapshotid
       * Format: uuid
       */
      snapshotId: string;
      /** Version */
      version: number;
      /** Rowcount */
      rowCount: number;
      productTotals: components['schemas']['ProductTotals'] | null;
      /** Skippedrowcount */
      skippedRowCount: number;
      /** Skippedrows */
      skippedRows: components['schemas']['SkippedRow'][];
      /** Lastrefreshedat */
      lastRefreshedAt: number;
      /** Createdat */
      createdAt: number;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Edittimes */
      editTimes: {
        [key: string]: number;
      };
    };
    /**
     * Store
     * @enum {string}
     */
    Store: 'google' | 'apple';
    /**
     * SubscriptionStatus
     * @enum {string}
     */
    SubscriptionStatus: 'none' | 'active' | 'pending' | 'expired';
    /**
     * TagLayout
     * @description How a tag stores a value of the list's tag column. Lengths are in hexadecimal digits.
     */
    TagLayout: {
      /** Haspcword */
      hasPcWord: boolean;
      /** Isascii */
      isAscii: boolean;
      /** Prefix */
      prefix: string;
      /**
       * Padside
       * @enum {string}
       */
      padSide: 'left' | 'right';
      /**
       * Padding
       * @enum {string}
       */
      padding: '0' | '30' | '20';
      /** Length */
      length: number;
      /** Maxdigitcount */
      maxDigitCount: number;
    };
    /**
     * TagNoteChange
     * @description A `note` of `null` means that the tag has no note any more.
     */
    TagNoteChange: {
      /**
       * Listid
       * Format: uuid
       */
      listId: string;
      /** Epc */
      epc: string;
      note: components['schemas']['Note-Output'] | null;
      /** Changedat */
      changedAt: number;
    };
    /**
     * Total
     * @description An amount field that the list lacks is `null`.
     */
    Total: {
      /** Count */
      count: number;
      value: components['schemas']['AmountTotal'] | null;
      weight: components['schemas']['AmountTotal'] | null;
    };
    /**
     * UploadState
     * @description Upload the rows from `nextOffset` on. `null` means that the server needs no more.
     */
    UploadState: {
      /** Nextoffset */
      nextOffset: number | null;
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type AccountDeletionBody = components['schemas']['AccountDeletionBody'];
export type ActivityItem = components['schemas']['ActivityItem'];
export type ActivityNote = components['schemas']['ActivityNote'];
export type ActivityPage = components['schemas']['ActivityPage'];
export type ActivityRecord = components['schemas']['ActivityRecord'];
export type ActivitySaveBody = components['schemas']['ActivitySaveBody'];
export type ActivitySession = components['schemas']['ActivitySession'];
export type ActivityTimes = components['schemas']['ActivityTimes'];
export type AmountTotal = components['schemas']['AmountTotal'];
export type CategoryCounts = components['schemas']['CategoryCounts'];
export type ChangePage = components['schemas']['ChangePage'];
export type Credentials = components['schemas']['Credentials'];
export type Deletion = components['schemas']['Deletion'];
export type DeletionStatus = components['schemas']['DeletionStatus'];
export type EarlierRead = components['schemas']['EarlierRead'];
export type Entitlement = components['schemas']['Entitlement'];
export type ErrorBody = components['schemas']['ErrorBody'];
export type Filter = components['schemas']['Filter'];
export type Health = components['schemas']['Health'];
export type ImportOptions = components['schemas']['ImportOptions'];
export type ItemChunk = components['schemas']['ItemChunk'];
export type ItemColumns = components['schemas']['ItemColumns'];
export type ListChange = components['schemas']['ListChange'];
export type ListRenameBody = components['schemas']['ListRenameBody'];
export type ListSaveBody = components['schemas']['ListSaveBody'];
export type NoteInput = components['schemas']['Note-Input'];
export type NoteOutput = components['schemas']['Note-Output'];
export type NoteColumns = components['schemas']['NoteColumns'];
export type NoteSaveBody = components['schemas']['NoteSaveBody'];
export type PendingPurchaseReport = components['schemas']['PendingPurchaseReport'];
export type PendingReset = components['schemas']['PendingReset'];
export type Plan = components['schemas']['Plan'];
export type ProductTotals = components['schemas']['ProductTotals'];
export type PurchaseSubmission = components['schemas']['PurchaseSubmission'];
export type ReadPeriod = components['schemas']['ReadPeriod'];
export type ReminderFields = components['schemas']['ReminderFields'];
export type ReminderRecord = components['schemas']['ReminderRecord'];
export type ReminderSaveBody = components['schemas']['ReminderSaveBody'];
export type RenewalState = components['schemas']['RenewalState'];
export type ResetCodeBody = components['schemas']['ResetCodeBody'];
export type ResetConfirmationBody = components['schemas']['ResetConfirmationBody'];
export type ResetRequestBody = components['schemas']['ResetRequestBody'];
export type ResultChunk = components['schemas']['ResultChunk'];
export type ResultColumns = components['schemas']['ResultColumns'];
export type ResultNote = components['schemas']['ResultNote'];
export type ResultSummary = components['schemas']['ResultSummary'];
export type ResultUpdateBody = components['schemas']['ResultUpdateBody'];
export type ScanSessionFields = components['schemas']['ScanSessionFields'];
export type ScanSessionRecord = components['schemas']['ScanSessionRecord'];
export type SessionClock = components['schemas']['SessionClock'];
export type SessionSaveBody = components['schemas']['SessionSaveBody'];
export type SignInBody = components['schemas']['SignInBody'];
export type SignUpBody = components['schemas']['SignUpBody'];
export type SkippedRow = components['schemas']['SkippedRow'];
export type SourceSession = components['schemas']['SourceSession'];
export type StockListFields = components['schemas']['StockListFields'];
export type StockListRecord = components['schemas']['StockListRecord'];
export type Store = components['schemas']['Store'];
export type SubscriptionStatus = components['schemas']['SubscriptionStatus'];
export type TagLayout = components['schemas']['TagLayout'];
export type TagNoteChange = components['schemas']['TagNoteChange'];
export type Total = components['schemas']['Total'];
export type UploadState = components['schemas']['UploadState'];
export type $defs = Record<string, never>;
export interface operations {
  check_health: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Health'];
        };
      };
      /** @description `request_timeout`: The request body did not arrive within BODY_TIMEOUT_SECONDS. */
      408: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `body_too_large`: The request body exceeds 2 MiB, before or after gzip decompression. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_invalid`: A parameter or the body does not match its schema. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `database_unavailable`: The database did not complete the request. It is safe to retry. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  sign_up: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SignUpBody'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Credentials'];
        };
      };
      /** @description `email_invalid`: The email is not a deliverable address. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_timeout`: The request body did not arrive within BODY_TIMEOUT_SECONDS. */
      408: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `email_taken`: An account with this email already exists. */
      409: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `body_too_large`: The request body exceeds 2 MiB, before or after gzip decompression. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_invalid`: A parameter or the body does not match its schema. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `rate_limited`: Too many attempts. The Retry-After header gives the delay in seconds. */
      429: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `database_unavailable`: The database did not complete the request. It is safe to retry. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  sign_in: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SignInBody'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Credentials'];
        };
      };
      /** @description `email_invalid`: The email is not a deliverable address. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `credentials_invalid`: No account has this email and password. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_timeout`: The request body did not arrive within BODY_TIMEOUT_SECONDS. */
      408: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `body_too_large`: The request body exceeds 2 MiB, before or after gzip decompression. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_invalid`: A parameter or the body does not match its schema. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `rate_limited`: Too many attempts. The Retry-After header gives the delay in seconds. */
      429: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `database_unavailable`: The database did not complete the request. It is safe to retry. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  delete_account: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AccountDeletionBody'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description `token_invalid`: The bearer token is missing, malformed, expired or revoked (or: `account_deleted`). */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `credentials_invalid`: No account has this email and password. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_timeout`: The request body did not arrive within BODY_TIMEOUT_SECONDS. */
      408: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `body_too_large`: The request body exceeds 2 MiB, before or after gzip decompression. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_invalid`: A parameter or the body does not match its schema. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `rate_limited`: Too many attempts. The Retry-After header gives the delay in seconds. */
      429: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `database_unavailable`: The database did not complete the request. It is safe to retry. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_deletion_status: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        account_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DeletionStatus'];
        };
      };
      /** @description `request_timeout`: The request body did not arrive within BODY_TIMEOUT_SECONDS. */
      408: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `body_too_large`: The request body exceeds 2 MiB, before or after gzip decompression. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_invalid`: A parameter or the body does not match its schema. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `database_unavailable`: The database did not complete the request. It is safe to retry. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  request_reset: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ResetRequestBody'];
      };
    };
    responses: {
      /** @description Successful Response */
      202: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PendingReset'];
        };
      };
      /** @description `email_invalid`: The email is not a deliverable address. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_timeout`: The request body did not arrive within BODY_TIMEOUT_SECONDS. */
      408: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `body_too_large`: The request body exceeds 2 MiB, before or after gzip decompression. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_invalid`: A parameter or the body does not match its schema. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `rate_limited`: Too many attempts. The Retry-After header gives the delay in seconds. */
      429: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `database_unavailable`: The database did not complete the request. It is safe to retry. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  verify_reset_code: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ResetCodeBody'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description `reset_code_invalid`: The code is wrong, expired or used, or its request has no attempts left. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_timeout`: The request body did not arrive within BODY_TIMEOUT_SECONDS. */
      408: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `body_too_large`: The request body exceeds 2 MiB, before or after gzip decompression. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_invalid`: A parameter or the body does not match its schema. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `database_unavailable`: The database did not complete the request. It is safe to retry. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  confirm_reset: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ResetConfirmationBody'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Credentials'];
        };
      };
      /** @description `reset_code_invalid`: The code is wrong, expired or used, or its request has no attempts left. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_timeout`: The request body did not arrive within BODY_TIMEOUT_SECONDS. */
      408: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `body_too_large`: The request body exceeds 2 MiB, before or after gzip decompression. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_invalid`: A parameter or the body does not match its schema. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `database_unavailable`: The database did not complete the request. It is safe to retry. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_subscription: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Entitlement'];
        };
      };
      /** @description `token_invalid`: The bearer token is missing, malformed, expired or revoked (or: `account_deleted`). */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_timeout`: The request body did not arrive within BODY_TIMEOUT_SECONDS. */
      408: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `body_too_large`: The request body exceeds 2 MiB, before or after gzip decompression. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_invalid`: A parameter or the body does not match its schema. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `database_unavailable`: The database did not complete the request. It is safe to retry. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  submit_purchase: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PurchaseSubmission'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Entitlement'];
        };
      };
      /** @description `purchase_invalid`: The store does not know the token as a subscription to this app. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `token_invalid`: The bearer token is missing, malformed, expired or revoked (or: `account_deleted`). */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_timeout`: The request body did not arrive within BODY_TIMEOUT_SECONDS. */
      408: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `purchase_bound_to_other_account`: The purchase is bound to another account. */
      409: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `body_too_large`: The request body exceeds 2 MiB, before or after gzip decompression. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_invalid`: A parameter or the body does not match its schema. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `rate_limited`: Too many attempts. The Retry-After header gives the delay in seconds. */
      429: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `store_failed`: The store gave no usable answer. It is safe to retry. */
      502: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `database_unavailable`: The database did not complete the request. It is safe to retry. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  report_pending_purchase: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PendingPurchaseReport'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Entitlement'];
        };
      };
      /** @description `token_invalid`: The bearer token is missing, malformed, expired or revoked (or: `account_deleted`). */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_timeout`: The request body did not arrive within BODY_TIMEOUT_SECONDS. */
      408: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `body_too_large`: The request body exceeds 2 MiB, before or after gzip decompression. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_invalid`: A parameter or the body does not match its schema. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `database_unavailable`: The database did not complete the request. It is safe to retry. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  verify_subscription: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Entitlement'];
        };
      };
      /** @description `token_invalid`: The bearer token is missing, malformed, expired or revoked (or: `account_deleted`). */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_timeout`: The request body did not arrive within BODY_TIMEOUT_SECONDS. */
      408: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `body_too_large`: The request body exceeds 2 MiB, before or after gzip decompression. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_invalid`: A parameter or the body does not match its schema. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `rate_limited`: Too many attempts. The Retry-After header gives the delay in seconds. */
      429: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `store_failed`: The store gave no usable answer. It is safe to retry. */
      502: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `database_unavailable`: The database did not complete the request. It is safe to retry. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_lists: {
    parameters: {
      query?: never;
      header?: {
        'x-protocol-version'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StockListRecord'][];
        };
      };
      /** @description `protocol_unsupported`: X-Protocol-Version is not the version of this server. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `token_invalid`: The bearer token is missing, malformed, expired or revoked (or: `account_deleted`). */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `record_not_found`: The account has no record with this ID. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_timeout`: The request body did not arrive within BODY_TIMEOUT_SECONDS. */
      408: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `checkpoint_unknown`: X-Checkpoint is from a history that the server no longer has. The phone must reconcile. */
      412: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `body_too_large`: The request body exceeds 2 MiB, before or after gzip decompression. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_invalid`: A parameter or the body does not match its schema. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `database_unavailable`: The database did not complete the request. It is safe to retry. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  save_list: {
    parameters: {
      query?: never;
      header?: {
        /** @description The last X-Checkpoint that the phone received. */
        'x-checkpoint'?: string | null;
        'x-protocol-version'?: string;
      };
      path: {
        list_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ListSaveBody'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['UploadState'];
        };
      };
      /** @description `protocol_unsupported`: X-Protocol-Version is not the version of this server. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `token_invalid`: The bearer token is missing, malformed, expired or revoked (or: `account_deleted`). */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `quota_exceeded`: The account has reached its storage quota. Deleting records makes room. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `record_not_found`: The account has no record with this ID. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_timeout`: The request body did not arrive within BODY_TIMEOUT_SECONDS. */
      408: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `upload_conflict`: The request does not continue the upload or revision that the server holds. */
      409: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `checkpoint_unknown`: X-Checkpoint is from a history that the server no longer has. The phone must reconcile. */
      412: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `body_too_large`: The request body exceeds 2 MiB, before or after gzip decompression. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_invalid`: A parameter or the body does not match its schema. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `database_unavailable`: The database did not complete the request. It is safe to retry. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  delete_list: {
    parameters: {
      query?: never;
      header?: {
        /** @description The last X-Checkpoint that the phone received. */
        'x-checkpoint'?: string | null;
        'x-protocol-version'?: string;
      };
      path: {
        list_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description `protocol_unsupported`: X-Protocol-Version is not the version of this server. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `token_invalid`: The bearer token is missing, malformed, expired or revoked (or: `account_deleted`). */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `record_not_found`: The account has no record with this ID. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_timeout`: The request body did not arrive within BODY_TIMEOUT_SECONDS. */
      408: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `checkpoint_unknown`: X-Checkpoint is from a history that the server no longer has. The phone must reconcile. */
      412: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `body_too_large`: The request body exceeds 2 MiB, before or after gzip decompression. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_invalid`: A parameter or the body does not match its schema. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `database_unavailable`: The database did not complete the request. It is safe to retry. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  rename_list: {
    parameters: {
      query?: never;
      header?: {
        /** @description The last X-Checkpoint that the phone received. */
        'x-checkpoint'?: string | null;
        'x-protocol-version'?: string;
      };
      path: {
        list_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ListRenameBody'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description `protocol_unsupported`: X-Protocol-Version is not the version of this server. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `token_invalid`: The bearer token is missing, malformed, expired or revoked (or: `account_deleted`). */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `record_not_found`: The account has no record with this ID. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_timeout`: The request body did not arrive within BODY_TIMEOUT_SECONDS. */
      408: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `checkpoint_unknown`: X-Checkpoint is from a history that the server no longer has. The phone must reconcile. */
      412: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `body_too_large`: The request body exceeds 2 MiB, before or after gzip decompression. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_invalid`: A parameter or the body does not match its schema. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `database_unavailable`: The database did not complete the request. It is safe to retry. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  upload_items: {
    parameters: {
      query?: never;
      header?: {
        'x-protocol-version'?: string;
      };
      path: {
        snapshot_id: string;
        offset: number;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ItemChunk'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['UploadState'];
        };
      };
      /** @description `protocol_unsupported`: X-Protocol-Version is not the version of this server. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `token_invalid`: The bearer token is missing, malformed, expired or revoked (or: `account_deleted`). */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `quota_exceeded`: The account has reached its storage quota. Deleting records makes room. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `record_not_found`: The account has no record with this ID. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_timeout`: The request body did not arrive within BODY_TIMEOUT_SECONDS. */
      408: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `upload_conflict`: The request does not continue the upload or revision that the server holds. */
      409: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `checkpoint_unknown`: X-Checkpoint is from a history that the server no longer has. The phone must reconcile. */
      412: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `body_too_large`: The request body exceeds 2 MiB, before or after gzip decompression. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_invalid`: A parameter or the body does not match its schema. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `database_unavailable`: The database did not complete the request. It is safe to retry. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_items: {
    parameters: {
      query?: {
        offset?: number;
        limit?: number;
      };
      header?: {
        /** @description The last X-Checkpoint that the phone received. */
        'x-checkpoint'?: string | null;
        'x-protocol-version'?: string;
      };
      path: {
        snapshot_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ItemChunk'];
        };
      };
      /** @description `protocol_unsupported`: X-Protocol-Version is not the version of this server. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `token_invalid`: The bearer token is missing, malformed, expired or revoked (or: `account_deleted`). */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `record_not_found`: The account has no record with this ID. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_timeout`: The request body did not arrive within BODY_TIMEOUT_SECONDS. */
      408: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `checkpoint_unknown`: X-Checkpoint is from a history that the server no longer has. The phone must reconcile. */
      412: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `body_too_large`: The request body exceeds 2 MiB, before or after gzip decompression. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_invalid`: A parameter or the body does not match its schema. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `database_unavailable`: The database did not complete the request. It is safe to retry. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_sessions: {
    parameters: {
      query?: never;
      header?: {
        'x-protocol-version'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ScanSessionRecord'][];
        };
      };
      /** @description `protocol_unsupported`: X-Protocol-Version is not the version of this server. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `token_invalid`: The bearer token is missing, malformed, expired or revoked (or: `account_deleted`). */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `record_not_found`: The account has no record with this ID. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_timeout`: The request body did not arrive within BODY_TIMEOUT_SECONDS. */
      408: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `checkpoint_unknown`: X-Checkpoint is from a history that the server no longer has. The phone must reconcile. */
      412: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `body_too_large`: The request body exceeds 2 MiB, before or after gzip decompression. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_invalid`: A parameter or the body does not match its schema. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `database_unavailable`: The database did not complete the request. It is safe to retry. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  save_session: {
    parameters: {
      query?: never;
      header?: {
        /** @description The last X-Checkpoint that the phone received. */
        'x-checkpoint'?: string | null;
        'x-protocol-version'?: string;
      };
      path: {
        session_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SessionSaveBody'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['UploadState'];
        };
      };
      /** @description `protocol_unsupported`: X-Protocol-Version is not the version of this server. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `token_invalid`: The bearer token is missing, malformed, expired or revoked (or: `account_deleted`). */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `quota_exceeded`: The account has reached its storage quota. Deleting records makes room. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `record_not_found`: The account has no record with this ID. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_timeout`: The request body did not arrive within BODY_TIMEOUT_SECONDS. */
      408: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `upload_conflict`: The request does not continue the upload or revision that the server holds. */
      409: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `checkpoint_unknown`: X-Checkpoint is from a history that the server no longer has. The phone must reconcile. */
      412: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `body_too_large`: The request body exceeds 2 MiB, before or after gzip decompression. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_invalid`: A parameter or the body does not match its schema. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `database_unavailable`: The database did not complete the request. It is safe to retry. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  delete_session: {
    parameters: {
      query?: never;
      header?: {
        /** @description The last X-Checkpoint that the phone received. */
        'x-checkpoint'?: string | null;
        'x-protocol-version'?: string;
      };
      path: {
        session_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description `protocol_unsupported`: X-Protocol-Version is not the version of this server. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `token_invalid`: The bearer token is missing, malformed, expired or revoked (or: `account_deleted`). */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `record_not_found`: The account has no record with this ID. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_timeout`: The request body did not arrive within BODY_TIMEOUT_SECONDS. */
      408: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `checkpoint_unknown`: X-Checkpoint is from a history that the server no longer has. The phone must reconcile. */
      412: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `body_too_large`: The request body exceeds 2 MiB, before or after gzip decompression. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_invalid`: A parameter or the body does not match its schema. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `database_unavailable`: The database did not complete the request. It is safe to retry. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  upload_results: {
    parameters: {
      query: {
        revision: number;
      };
      header?: {
        'x-protocol-version'?: string;
      };
      path: {
        session_id: string;
        offset: number;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ResultChunk'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['UploadState'];
        };
      };
      /** @description `protocol_unsupported`: X-Protocol-Version is not the version of this server. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `token_invalid`: The bearer token is missing, malformed, expired or revoked (or: `account_deleted`). */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `quota_exceeded`: The account has reached its storage quota. Deleting records makes room. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `record_not_found`: The account has no record with this ID. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_timeout`: The request body did not arrive within BODY_TIMEOUT_SECONDS. */
      408: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `upload_conflict`: The request does not continue the upload or revision that the server holds. */
      409: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `checkpoint_unknown`: X-Checkpoint is from a history that the server no longer has. The phone must reconcile. */
      412: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `body_too_large`: The request body exceeds 2 MiB, before or after gzip decompression. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_invalid`: A parameter or the body does not match its schema. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `database_unavailable`: The database did not complete the request. It is safe to retry. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_results: {
    parameters: {
      query: {
        revision: number;
        offset?: number;
        limit?: number;
      };
      header?: {
        /** @description The last X-Checkpoint that the phone received. */
        'x-checkpoint'?: string | null;
        'x-protocol-version'?: string;
      };
      path: {
        session_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ResultChunk'];
        };
      };
      /** @description `protocol_unsupported`: X-Protocol-Version is not the version of this server. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `token_invalid`: The bearer token is missing, malformed, expired or revoked (or: `account_deleted`). */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `record_not_found`: The account has no record with this ID. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_timeout`: The request body did not arrive within BODY_TIMEOUT_SECONDS. */
      408: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `checkpoint_unknown`: X-Checkpoint is from a history that the server no longer has. The phone must reconcile. */
      412: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `body_too_large`: The request body exceeds 2 MiB, before or after gzip decompression. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_invalid`: A parameter or the body does not match its schema. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `database_unavailable`: The database did not complete the request. It is safe to retry. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  update_results: {
    parameters: {
      query?: never;
      header?: {
        /** @description The last X-Checkpoint that the phone received. */
        'x-checkpoint'?: string | null;
        'x-protocol-version'?: string;
      };
      path: {
        session_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ResultUpdateBody'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description `protocol_unsupported`: X-Protocol-Version is not the version of this server. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `token_invalid`: The bearer token is missing, malformed, expired or revoked (or: `account_deleted`). */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `quota_exceeded`: The account has reached its storage quota. Deleting records makes room. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `record_not_found`: The account has no record with this ID. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_timeout`: The request body did not arrive within BODY_TIMEOUT_SECONDS. */
      408: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `upload_conflict`: The request does not continue the upload or revision that the server holds. */
      409: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `checkpoint_unknown`: X-Checkpoint is from a history that the server no longer has. The phone must reconcile. */
      412: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `body_too_large`: The request body exceeds 2 MiB, before or after gzip decompression. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_invalid`: A parameter or the body does not match its schema. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `database_unavailable`: The database did not complete the request. It is safe to retry. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_reminders: {
    parameters: {
      query?: never;
      header?: {
        'x-protocol-version'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ReminderRecord'][];
        };
      };
      /** @description `protocol_unsupported`: X-Protocol-Version is not the version of this server. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `token_invalid`: The bearer token is missing, malformed, expired or revoked (or: `account_deleted`). */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `record_not_found`: The account has no record with this ID. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_timeout`: The request body did not arrive within BODY_TIMEOUT_SECONDS. */
      408: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `checkpoint_unknown`: X-Checkpoint is from a history that the server no longer has. The phone must reconcile. */
      412: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `body_too_large`: The request body exceeds 2 MiB, before or after gzip decompression. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_invalid`: A parameter or the body does not match its schema. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `database_unavailable`: The database did not complete the request. It is safe to retry. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  save_reminder: {
    parameters: {
      query?: never;
      header?: {
        /** @description The last X-Checkpoint that the phone received. */
        'x-checkpoint'?: string | null;
        'x-protocol-version'?: string;
      };
      path: {
        reminder_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReminderSaveBody'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description `protocol_unsupported`: X-Protocol-Version is not the version of this server. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `token_invalid`: The bearer token is missing, malformed, expired or revoked (or: `account_deleted`). */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `quota_exceeded`: The account has reached its storage quota. Deleting records makes room. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `record_not_found`: The account has no record with this ID. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_timeout`: The request body did not arrive within BODY_TIMEOUT_SECONDS. */
      408: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `checkpoint_unknown`: X-Checkpoint is from a history that the server no longer has. The phone must reconcile. */
      412: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `body_too_large`: The request body exceeds 2 MiB, before or after gzip decompression. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_invalid`: A parameter or the body does not match its schema. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `database_unavailable`: The database did not complete the request. It is safe to retry. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  delete_reminder: {
    parameters: {
      query?: never;
      header?: {
        /** @description The last X-Checkpoint that the phone received. */
        'x-checkpoint'?: string | null;
        'x-protocol-version'?: string;
      };
      path: {
        reminder_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description `protocol_unsupported`: X-Protocol-Version is not the version of this server. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `token_invalid`: The bearer token is missing, malformed, expired or revoked (or: `account_deleted`). */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `record_not_found`: The account has no record with this ID. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_timeout`: The request body did not arrive within BODY_TIMEOUT_SECONDS. */
      408: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `checkpoint_unknown`: X-Checkpoint is from a history that the server no longer has. The phone must reconcile. */
      412: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `body_too_large`: The request body exceeds 2 MiB, before or after gzip decompression. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_invalid`: A parameter or the body does not match its schema. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `database_unavailable`: The database did not complete the request. It is safe to retry. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  save_notes: {
    parameters: {
      query?: never;
      header?: {
        /** @description The last X-Checkpoint that the phone received. */
        'x-checkpoint'?: string | null;
        'x-protocol-version'?: string;
      };
      path: {
        list_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['NoteSaveBody'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description `protocol_unsupported`: X-Protocol-Version is not the version of this server. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `token_invalid`: The bearer token is missing, malformed, expired or revoked (or: `account_deleted`). */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `quota_exceeded`: The account has reached its storage quota. Deleting records makes room. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `record_not_found`: The account has no record with this ID. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_timeout`: The request body did not arrive within BODY_TIMEOUT_SECONDS. */
      408: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `checkpoint_unknown`: X-Checkpoint is from a history that the server no longer has. The phone must reconcile. */
      412: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `body_too_large`: The request body exceeds 2 MiB, before or after gzip decompression. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_invalid`: A parameter or the body does not match its schema. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `database_unavailable`: The database did not complete the request. It is safe to retry. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_activity: {
    parameters: {
      query?: {
        beforeTime?: number;
        beforeId?: string;
      };
      header?: {
        'x-protocol-version'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ActivityPage'];
        };
      };
      /** @description `protocol_unsupported`: X-Protocol-Version is not the version of this server. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `token_invalid`: The bearer token is missing, malformed, expired or revoked (or: `account_deleted`). */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `record_not_found`: The account has no record with this ID. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_timeout`: The request body did not arrive within BODY_TIMEOUT_SECONDS. */
      408: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `checkpoint_unknown`: X-Checkpoint is from a history that the server no longer has. The phone must reconcile. */
      412: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `body_too_large`: The request body exceeds 2 MiB, before or after gzip decompression. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_invalid`: A parameter or the body does not match its schema. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `database_unavailable`: The database did not complete the request. It is safe to retry. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  append_event: {
    parameters: {
      query?: never;
      header?: {
        /** @description The last X-Checkpoint that the phone received. */
        'x-checkpoint'?: string | null;
        'x-protocol-version'?: string;
      };
      path: {
        event_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ActivitySaveBody'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ActivityTimes'];
        };
      };
      /** @description `protocol_unsupported`: X-Protocol-Version is not the version of this server. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `token_invalid`: The bearer token is missing, malformed, expired or revoked (or: `account_deleted`). */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `quota_exceeded`: The account has reached its storage quota. Deleting records makes room. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `record_not_found`: The account has no record with this ID. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_timeout`: The request body did not arrive within BODY_TIMEOUT_SECONDS. */
      408: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `checkpoint_unknown`: X-Checkpoint is from a history that the server no longer has. The phone must reconcile. */
      412: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `body_too_large`: The request body exceeds 2 MiB, before or after gzip decompression. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_invalid`: A parameter or the body does not match its schema. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `database_unavailable`: The database did not complete the request. It is safe to retry. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  get_changes: {
    parameters: {
      query?: {
        cursor?: number;
        limit?: number;
        skipRemovedNotes?: boolean;
        deviceTime?: number | null;
        clockOffsetMs?: number;
      };
      header?: {
        /** @description The last X-Checkpoint that the phone received. */
        'x-checkpoint'?: string | null;
        'x-protocol-version'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ChangePage'];
        };
      };
      /** @description `protocol_unsupported`: X-Protocol-Version is not the version of this server. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `token_invalid`: The bearer token is missing, malformed, expired or revoked (or: `account_deleted`). */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_timeout`: The request body did not arrive within BODY_TIMEOUT_SECONDS. */
      408: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `checkpoint_unknown`: X-Checkpoint is from a history that the server no longer has. The phone must reconcile. */
      412: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `body_too_large`: The request body exceeds 2 MiB, before or after gzip decompression. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `request_invalid`: A parameter or the body does not match its schema. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `database_unavailable`: The database did not complete the request. It is safe to retry. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
}
