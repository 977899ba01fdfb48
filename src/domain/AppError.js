/** An expected failure. Screens translate `code` and interpolate `details` into the message. */
export class AppError extends Error {
  /**
   * @param {string} code Machine-readable, in snake case.
   * @param {string} message Technical description that names the parameters and values.
   * @param {{ details?: object, cause?: unknown }} [options]
   */
  constructor(code, message, { details = {}, cause } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

/** Returns the fields that a screen needs to describe `error`, as a plain object for the store. */
export const serializeError = ({ code, details }) => ({ code, details });
