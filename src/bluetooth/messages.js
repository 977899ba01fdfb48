/** The types of decoded uplink messages other than tag reads, with their fields. */
export const MESSAGE = {
  /** `event`, `value`: the answer to a downlink frame. */
  RESPONSE: 'response',
  /** `isPressed` */
  TRIGGER: 'trigger',
  /** `status`: 0 is success. */
  OPERATION_END: 'operationEnd',
  /** CS108. `operation` */
  OPERATION_BEGIN: 'operationBegin',
  /** CS108. */
  ABORT_REPLY: 'abortReply',
  /** CS108. `address`, `value` */
  REGISTER_VALUE: 'registerValue',
  /** CS108. `address`, `value` */
  OEM_WORD: 'oemWord',
  /** CS710S. `code`, `sequenceNumber`, `payload` */
  COMMAND_REPLY: 'commandReply',
};

/** Returns how many 8-bit sequence numbers lie between two. `previous` is `null` at the start. */
export const countSkippedNumbers = (previous, current) =>
  previous === null ? 0 : (current - previous - 1) & 0xff;
