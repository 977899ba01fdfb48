import { BATTERY_MILLIVOLTS } from './devices';
import {
  encodeBigEndian,
  encodeNotifications,
  encodeUplinkFrame,
  formatHex,
  formatWord,
  getModuleId,
} from './encoding';
import { assertProtocol, FAULT } from './faults';
import { createRfidModule } from './rfidModule';

const DEFAULT_MTU = 23;
const LOAD_DROP_MILLIVOLTS = 110;
const RESPONSE_DELAY_MS = 30;
const REPEATED_RELEASE_DELAY_MS = 500;
// The documented 3 s, less an allowance for timer granularity.
const MIN_DELAY_AFTER_POWER_ON_MS = 2950;
const BAD_PREFIX_ERROR_FRAME = encodeUplinkFrame(0xa101, [0, 0]);

/** The reader's side of one Bluetooth connection: frames, battery, trigger and RFID power. */
export const createDeviceConnection = (device, { environment, tagField, consumeFault }) => {
  const timers = new Set();
  let mtu = DEFAULT_MTU;
  let notificationListener = null;
  let rfidModule = null;
  let poweredOnAt = null;
  let sequenceNumber = 0xf8;
  let unansweredCount = 0;

  const scheduleCallback = (callback, delayMs) => {
    const timer = setTimeout(() => {
      timers.delete(timer);
      callback();
    }, delayMs);
    timers.add(timer);
  };

  const sendNotification = value => notificationListener?.(value);
  const sendBytes = bytes => encodeNotifications(bytes, mtu).forEach(sendNotification);
  const sendEvent = (event, data) => sendBytes(encodeUplinkFrame(event, data));

  const encodeDataFrame = packet => {
    sequenceNumber = (sequenceNumber + 1) % 256;
    return encodeUplinkFrame(0x8100, packet, sequenceNumber);
  };

  const sendPacket = packet => sendBytes(encodeDataFrame(packet));

  const sendReport = packet => {
    const frame = encodeDataFrame(packet);
    if (consumeFault(FAULT.LOST_NOTIFICATION)) {
      encodeNotifications(frame, mtu).slice(0, -1).forEach(sendNotification);
    } else if (consumeFault(FAULT.SPLICED_FRAME)) {
      const splicedBytes = [...frame.slice(0, -10), ...encodeDataFrame(packet).slice(0, 10)];
      sendBytes([...splicedBytes, ...BAD_PREFIX_ERROR_FRAME]);
    } else {
      sendBytes(frame);
    }
  };

  const powerOff = () => {
    rfidModule?.haltOperation();
    rfidModule = null;
  };

  const measureBattery = () => {
    const { batteryMillivolts } = environment;
    const isUnderLoad = rfidModule?.isRunning() && batteryMillivolts !== BATTERY_MILLIVOLTS.FAULT;
    return isUnderLoad ? batteryMillivolts - LOAD_DROP_MILLIVOLTS : batteryMillivolts;
  };

  const eventHandlers = {
    0x8000: () => {
      const options = { tagField, consumeFault, scheduleCallback, sendPacket, sendReport };
      rfidModule ??= createRfidModule(device.createInterpreter(environment), options);
      poweredOnAt = performance.now();
      sendEvent(0x8000, [0]);
    },
    0x8001: () => {
      powerOff();
      if (!consumeFault(FAULT.UNANSWERED_POWER_OFF)) sendEvent(0x8001, [0]);
    },
    0x8002: command => {
      assertProtocol(rfidModule, 'RFID command while the module is off');
      const uptimeMs = performance.now() - poweredOnAt;
      assertProtocol(
        uptimeMs >= MIN_DELAY_AFTER_POWER_ON_MS,
        `command ${uptimeMs} ms after power on`
      );
      const isRefused = consumeFault(FAULT.REFUSED_COMMAND);
      sendEvent(0x8002, [isRefused ? 0xff : 0]);
      if (!isRefused) rfidModule.handleCommand(command);
    },
    0xa000: () => sendEvent(0xa000, encodeBigEndian(measureBattery(), 2)),
    0xa001: () => sendEvent(0xa001, [Number(environment.isTriggerPressed)]),
  };

  const handleFrame = frame => {
    const event = frame.readUInt16BE(8);
    assertProtocol(event in eventHandlers, `prohibited event ${formatWord(event)}`);
    const header = [0xa7, 0xb3, frame.length - 8, getModuleId(event), 0x82, 0x37, 0, 0];
    const hex = formatHex(frame);
    assertProtocol(hex.startsWith(formatHex(header)), `malformed frame ${hex}`);
    assertProtocol(frame.length <= mtu - 3, `${frame.length} bytes written at MTU ${mtu}`);

    if (consumeFault(FAULT.ERROR_INSTEAD_OF_REPLY)) sendBytes(BAD_PREFIX_ERROR_FRAME);
    else eventHandlers[event](frame.slice(10));
  };

  const sendRelease = () => {
    rfidModule?.abortOperation();
    sendEvent(0xa103);
  };

  return {
    device,
    sendNotification,
    getRfidModule: () => rfidModule,
    encodeReads: reads =>
      rfidModule
        .encodeReports(reads)
        .flatMap(packet => encodeNotifications(encodeDataFrame(packet), mtu)),
    negotiateMtu: requestedMtu => {
      mtu = Math.min(requestedMtu, device.maxMtu, environment.maxMtu);
      return mtu;
    },
    setNotificationListener: listener => {
      notificationListener = listener;
    },
    receiveFrame: frame => {
      const isSubscribed = notificationListener !== null;
      unansweredCount += 1;
      scheduleCallback(() => {
        assertProtocol(isSubscribed, 'write before the subscription to notifications');
        assertProtocol(unansweredCount === 1, 'more than one command is outstanding');
        unansweredCount -= 1;
        handleFrame(frame);
      }, RESPONSE_DELAY_MS);
    },
    handleTriggerPress: () => sendEvent(0xa102),
    handleTriggerRelease: () => {
      sendRelease();
      if (device.repeatsRelease || consumeFault(FAULT.REPEATED_RELEASE)) {
        scheduleCallback(sendRelease, REPEATED_RELEASE_DELAY_MS);
      }
    },
    close: () => {
      powerOff();
      timers.forEach(timer => clearTimeout(timer));
      notificationListener = null;
    },
  };
};
