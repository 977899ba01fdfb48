import { Mutex } from 'async-mutex';

import { AppError } from '../domain/AppError';
import { createEvent } from '../tasks';
import { READER_ERROR } from './errors';
import { encodeFrame, EVENT } from './frames';
import { MESSAGE } from './messages';
import { waitForDelay, waitForEvent } from './waitForEvent';

const COMMAND_TIMEOUT_MS = 2000;
const FAILURE_STATUS = 0xff;

export const COMMAND_ATTEMPT_COUNT = 3;
export const STOP_ATTEMPT_COUNT = 5;

/**
 * @typedef {object} Command
 * @property {number} [event] An `EVENT` value; `RFID_COMMAND` by default.
 * @property {number[]} [data]
 * @property {(message: object) => boolean} [isReply] Recognizes the message that completes the
 *   command. By default that is the response to `event`, which only acknowledges an RFID command.
 * @property {number} [attemptCount]
 */

/** Sends commands one at a time, with a timeout and retries, until `signal` aborts. */
export const createCommandQueue = ({ writeFrame, signal }) => {
  const mutex = new Mutex();
  const messageEvent = createEvent();

  const attemptCommand = async ({ event = EVENT.RFID_COMMAND, data, isReply }) => {
    const frame = encodeFrame(event, data);
    const isResponse = message => message.type === MESSAGE.RESPONSE && message.event === event;
    const isRefusal = message => isResponse(message) && message.value === FAILURE_STATUS;
    const messages = [];
    let writeError;

    await waitForEvent(
      resolve => {
        const unsubscribe = messageEvent.subscribe(message => {
          messages.push(message);
          // An acknowledgement that trails its reply must not be taken for the next command's.
          const isAnswered = messages.some(isResponse) && messages.some(isReply ?? isResponse);
          if (isAnswered || isRefusal(message)) resolve();
        });
        writeFrame(frame).catch(error => {
          writeError = error;
        });
        return unsubscribe;
      },
      { timeoutMs: COMMAND_TIMEOUT_MS, signal }
    );

    const reply = messages.some(isRefusal) ? undefined : messages.find(isReply ?? isResponse);
    return { reply, messages, frame, writeError };
  };

  /**
   * @param {Command} command
   * @returns {Promise<{ reply: object, messages: object[] }>} With each message of the exchange.
   */
  const sendCommand = ({ attemptCount = COMMAND_ATTEMPT_COUNT, ...command }) =>
    mutex.runExclusive(async () => {
      let result;
      for (let attempt = 1; attempt <= attemptCount; attempt += 1) {
        result = await attemptCommand(command);
        if (result.reply) return result;
      }
      const message = `Frame ${result.frame} (base64) was not accepted in ${attemptCount} attempts`;
      throw new AppError(READER_ERROR.NOT_RESPONDING, message, { cause: result.writeError });
    });

  /** Resolves at the next message that `isMatch` accepts, or after `timeoutMs`. */
  const waitForMessage = (isMatch, timeoutMs) =>
    waitForEvent(resolve => messageEvent.subscribe(message => isMatch(message) && resolve()), {
      timeoutMs,
      signal,
    });

  return {
    sendCommand,
    waitForMessage,
    handleMessage: messageEvent.emit,
    waitForDelay: delayMs => waitForDelay(delayMs, signal),
  };
};
