import { FAULT } from './faults';

const REPORT_INTERVAL_MS = 40;
const SEARCH_REPORT_INTERVAL_MS = 45;
const KEEP_ALIVE_TICK_COUNT = 50;
// Bounds the burst of reads that follows a suspended timer.
const MAX_TICK_MS = 250;
const LATE_ABORT_DELAY_MS = 800;
const STOP_REPORT_DELAY_MS = 10;
const LATE_STOP_REPORT_DELAY_MS = 300;

/**
 * @typedef {object} CommandInterpreter The registers and packets of one model.
 * @property {(command: Buffer, state: { isRunning: boolean, idleTimeMs: number }) =>
 *   { packets: number[][], action?: 'start' | 'stop', masks?: ?import('./selects').Mask[] }} interpretCommand
 * @property {(reads: { epc: string, rssi: number }[]) => number[][]} encodeReports
 * @property {() => number[]} encodeKeepAlive
 * @property {(isAntennaError: boolean) => number[]} encodeFailure
 * @property {() => number[][]} encodeStopReports What an aborted operation reports.
 * @property {() => number} getPowerDbm
 */

/**
 * A powered RFID module, which is either idle or running an operation.
 *
 * @param {CommandInterpreter} interpreter
 */
export const createRfidModule = (
  interpreter,
  { tagField, consumeFault, scheduleCallback, sendPacket, sendReport }
) => {
  let reportTimer = null;
  let abortTimer = null;
  let stoppedAt = -Infinity;
  let lastRead = null;

  const isRunning = () => reportTimer !== null;

  const haltOperation = () => {
    if (isRunning()) stoppedAt = performance.now();
    clearInterval(reportTimer);
    clearTimeout(abortTimer);
    reportTimer = null;
  };

  const abortOperation = (replyPackets = []) => {
    const stopReports = isRunning() ? interpreter.encodeStopReports() : [];
    haltOperation();
    replyPackets.forEach(sendPacket);
    const delayMs = consumeFault(FAULT.LATE_STOP_REPORT)
      ? LATE_STOP_REPORT_DELAY_MS
      : STOP_REPORT_DELAY_MS;
    stopReports.forEach(packet => scheduleCallback(() => sendPacket(packet), delayMs));
  };

  const reportReads = reads => {
    lastRead = reads.at(-1) ?? lastRead;
    interpreter.encodeReports(reads).forEach(sendReport);
  };

  const startOperation = masks => {
    let tickCount = 0;
    let previousTickAt = performance.now();
    const readSelectedTags = masks && tagField.startSearch(masks);
    if (masks === null) tagField.startInventory(interpreter.getPowerDbm());

    const handleTick = () => {
      const isAntennaError = consumeFault(FAULT.ANTENNA_ERROR);
      if (isAntennaError || consumeFault(FAULT.CHIP_ERROR)) {
        haltOperation();
        sendPacket(interpreter.encodeFailure(isAntennaError));
        return;
      }
      const elapsedMs = Math.min(performance.now() - previousTickAt, MAX_TICK_MS);
      previousTickAt = performance.now();
      tickCount += 1;

      if (masks === null) reportReads(tagField.readTags(elapsedMs));
      else if (consumeFault(FAULT.OTHER_EPC_DURING_SEARCH)) reportReads([tagField.readStrayTag()]);
      else reportReads(readSelectedTags());
      if (tickCount % KEEP_ALIVE_TICK_COUNT === 0) sendPacket(interpreter.encodeKeepAlive());
    };
    reportTimer = setInterval(handleTick, masks ? SEARCH_REPORT_INTERVAL_MS : REPORT_INTERVAL_MS);
  };

  const handleStop = ([reply]) => {
    if (consumeFault(FAULT.LOST_ABORT)) return;
    if (consumeFault(FAULT.REPORTS_AFTER_ABORT)) {
      abortTimer = setTimeout(() => abortOperation([reply]), LATE_ABORT_DELAY_MS);
    } else if (lastRead && consumeFault(FAULT.ABORT_REPLY_IN_TAG_FRAME)) {
      abortOperation([[...interpreter.encodeReports([lastRead])[0], ...reply]]);
    } else {
      abortOperation([reply]);
    }
  };

  const handleCommand = command => {
    const { action, masks, packets } = interpreter.interpretCommand(command, {
      isRunning: isRunning(),
      idleTimeMs: performance.now() - stoppedAt,
    });
    if (action === 'stop' && isRunning()) {
      handleStop(packets);
      return;
    }
    if (action === 'start') {
      startOperation(masks);
      if (consumeFault(FAULT.LOST_START_REPLY)) return;
    }
    packets.forEach(sendPacket);
  };

  return {
    handleCommand,
    abortOperation,
    haltOperation,
    reportReads,
    isRunning,
    encodeReports: interpreter.encodeReports,
    getPowerDbm: interpreter.getPowerDbm,
  };
};
