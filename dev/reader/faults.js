/** What `injectFault` accepts. Each occurs at its next opportunity. */
export const FAULT = {
  LOST_NOTIFICATION: 'lostNotification',
  SPLICED_FRAME: 'splicedFrame',
  ERROR_INSTEAD_OF_REPLY: 'errorInsteadOfReply',
  REFUSED_COMMAND: 'refusedCommand',
  LOST_START_REPLY: 'lostStartReply',
  LOST_ABORT: 'lostAbort',
  REPORTS_AFTER_ABORT: 'reportsAfterAbort',
  ABORT_REPLY_IN_TAG_FRAME: 'abortReplyInTagFrame',
  LATE_STOP_REPORT: 'lateStopReport',
  REPEATED_RELEASE: 'repeatedRelease',
  OTHER_EPC_DURING_SEARCH: 'otherEpcDuringSearch',
  UNANSWERED_POWER_OFF: 'unansweredPowerOff',
  ANTENNA_ERROR: 'antennaError',
  CHIP_ERROR: 'chipError',
};

export const createFaultQueue = () => {
  const remainingCounts = new Map(Object.values(FAULT).map(fault => [fault, 0]));

  return {
    injectFault: (fault, count = 1) => {
      if (!remainingCounts.has(fault)) throw new RangeError(`fault ${fault} is not a FAULT value`);
      remainingCounts.set(fault, count);
    },
    /** Returns whether `fault` occurs at this opportunity. */
    consumeFault: fault => {
      const count = remainingCounts.get(fault);
      if (count > 0) remainingCounts.set(fault, count - 1);
      return count > 0;
    },
  };
};

/**
 * Commands are handled in a timer, where the driver cannot catch this error. It therefore fails the
 * Jest test, or reaches the browser as a page error.
 */
export const assertProtocol = (isValid, description) => {
  if (!isValid) throw new Error(`Reader protocol violation: ${description}`);
};
