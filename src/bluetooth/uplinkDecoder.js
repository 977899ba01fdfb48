import { createFrameParser, EVENT } from './frames';
import { MESSAGE } from './messages';

const STALL_TIMEOUT_MS = 500;

/**
 * Turns the notifications of one connection into tag reads and `MESSAGE` objects.
 *
 * @param {import('./models').ReaderModel} model
 * @param {{ onTag: (read: { epc: string, rssi: number }) => void, onMessage: Function }} listeners
 */
export const createUplinkDecoder = (model, { onTag, onMessage }) => {
  const statistics = { frameCount: 0, lostFrameCount: 0, errorEventCount: 0 };
  let stallTimer = null;
  let hasNewData = false;

  const createPacketDecoder = () =>
    model.createPacketDecoder({
      onTag,
      onMessage,
      onFramesLost: frameCount => {
        statistics.lostFrameCount += frameCount;
      },
    });
  let packetDecoder = createPacketDecoder();

  const frameParser = createFrameParser((event, data, sequenceNumber) => {
    statistics.frameCount += 1;
    if (event === EVENT.RFID_DATA) {
      packetDecoder.decodeData(data, sequenceNumber);
    } else if (event === EVENT.ERROR) {
      // It names no command and also arrives unsolicited, so the command timeout handles it.
      statistics.errorEventCount += 1;
    } else if (event === EVENT.TRIGGER_PRESSED || event === EVENT.TRIGGER_RELEASED) {
      onMessage({ type: MESSAGE.TRIGGER, isPressed: event === EVENT.TRIGGER_PRESSED });
    } else {
      // Sequence numbers restart when the RFID module is powered on.
      if (event === EVENT.RFID_POWER_ON) packetDecoder = createPacketDecoder();
      const isVoltage = event === EVENT.BATTERY_VOLTAGE && data.length >= 2;
      const value = isVoltage ? data.readUInt16BE(0) : data[0];
      onMessage({ type: MESSAGE.RESPONSE, event, value });
    }
  });

  const flush = () => {
    frameParser.flush();
    packetDecoder.discardPartialPacket?.();
  };

  const stop = () => {
    clearInterval(stallTimer);
    stallTimer = null;
  };

  // Polling a flag avoids restarting a native timer for each notification.
  const flushIfStalled = () => {
    if (!hasNewData) {
      stop();
      flush();
    }
    hasNewData = false;
  };

  const pushNotification = base64Value => {
    if (stallTimer === null) stallTimer = setInterval(flushIfStalled, STALL_TIMEOUT_MS);
    else hasNewData = true;
    frameParser.pushNotification(base64Value);
  };

  return { pushNotification, flush, stop, getStatistics: () => ({ ...statistics }) };
};
