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
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    /** AccountDeletionBody */
    AccountDeletionBody: {
      /** Password */
      password: string;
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
    };
    /** ErrorBody */
    ErrorBody: {
      /** Code */
      code: string;
      /** Message */
      message: string;
    };
    /** Health */
    Health: {
      /**
       * Status
       * @constant
       */
      status: 'ok';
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
    /** PurchaseSubmission */
    PurchaseSubmission: {
      store: components['schemas']['Store'];
      /**
       * Token
       * @description Google's purchase token or Apple's signed transaction.
       */
      token: string;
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
      /**
       * Email
       * Format: email
       */
      email: string;
      /**
       * Language
       * @default en
       * @enum {string}
       */
      language?: 'en' | 'my';
    };
    /** SignInBody */
    SignInBody: {
      /**
       * Email
       * Format: email
       */
      email: string;
      /** Password */
      password: string;
    };
    /** SignUpBody */
    SignUpBody: {
      /**
       * Email
       * Format: email
       */
      email: string;
      /** Password */
      password: string;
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
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type AccountDeletionBody = components['schemas']['AccountDeletionBody'];
export type Credentials = components['schemas']['Credentials'];
export type Entitlement = components['schemas']['Entitlement'];
export type ErrorBody = components['schemas']['ErrorBody'];
export type Health = components['schemas']['Health'];
export type PendingPurchaseReport = components['schemas']['PendingPurchaseReport'];
export type PendingReset = components['schemas']['PendingReset'];
export type Plan = components['schemas']['Plan'];
export type PurchaseSubmission = components['schemas']['PurchaseSubmission'];
export type RenewalState = components['schemas']['RenewalState'];
export type ResetCodeBody = components['schemas']['ResetCodeBody'];
export type ResetConfirmationBody = components['schemas']['ResetConfirmationBody'];
export type ResetRequestBody = components['schemas']['ResetRequestBody'];
export type SignInBody = components['schemas']['SignInBody'];
export type SignUpBody = components['schemas']['SignUpBody'];
export type Store = components['schemas']['Store'];
export type SubscriptionStatus = components['schemas']['SubscriptionStatus'];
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
      /** @description `body_too_large`: The request body exceeds 2 MiB. */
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
      /** @description `email_taken`: An account with this email already exists. */
      409: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `body_too_large`: The request body exceeds 2 MiB. */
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
      /** @description `credentials_invalid`: No account has this email and password. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `body_too_large`: The request body exceeds 2 MiB. */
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
      /** @description `token_invalid`: The bearer token is missing, malformed, expired or revoked. */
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
      /** @description `body_too_large`: The request body exceeds 2 MiB. */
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
      /** @description `body_too_large`: The request body exceeds 2 MiB. */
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
      /** @description `body_too_large`: The request body exceeds 2 MiB. */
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
      /** @description `body_too_large`: The request body exceeds 2 MiB. */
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
      /** @description `token_invalid`: The bearer token is missing, malformed, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `body_too_large`: The request body exceeds 2 MiB. */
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
      /** @description `token_invalid`: The bearer token is missing, malformed, expired or revoked. */
      401: {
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
      /** @description `body_too_large`: The request body exceeds 2 MiB. */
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
      /** @description `store_unreachable`: The store gave no usable answer. It is safe to retry. */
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
      /** @description `token_invalid`: The bearer token is missing, malformed, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `body_too_large`: The request body exceeds 2 MiB. */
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
      /** @description `token_invalid`: The bearer token is missing, malformed, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
      /** @description `body_too_large`: The request body exceeds 2 MiB. */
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
      /** @description `store_unreachable`: The store gave no usable answer. It is safe to retry. */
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
}
