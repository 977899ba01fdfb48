import { createDeviceConnection } from './deviceConnection';
import { BATTERY_MILLIVOLTS, DEFAULT_VARIANT } from './devices';
import { formatHex } from './encoding';
import { createFakeBluetooth } from './fakeBleManager';
import { createFaultQueue } from './faults';
import { createTagField } from './tagField';

/**
 * A phone's Bluetooth stack with a CS108 and a CS710S in range, simulated at the byte level. The
 * controls act on whichever reader is connected.
 *
 * @param {object} [options]
 * @param {() => Promise<?{ session: object, loadItems: Function }>} [options.loadOpenSession]
 * @param {string} [options.firmwareVersion] Replaces the model's RFID firmware version.
 * @param {number} [options.maxMtu] The largest MTU that the phone supports.
 */
export const createReaderSimulation = ({
  loadOpenSession = async () => null,
  firmwareVersion,
  maxMtu = 517,
} = {}) => {
  const environment = {
    firmwareVersion,
    maxMtu,
    variant: DEFAULT_VARIANT,
    bluetoothState: 'PoweredOn',
    isLocationOn: true,
    isSwitchedOn: true,
    isTriggerPressed: false,
    batteryMillivolts: BATTERY_MILLIVOLTS.CHARGED,
  };
  const { injectFault, consumeFault } = createFaultQueue();
  const tagField = createTagField(loadOpenSession);
  const bluetooth = createFakeBluetooth({
    environment,
    connectDevice: device =>
      createDeviceConnection(device, { environment, tagField, consumeFault }),
  });
  const getRfidModule = () => bluetooth.getConnection()?.getRfidModule();

  return {
    createBleManager: () => bluetooth.manager,

    /** @param {string} state A `State` value of react-native-ble-plx. */
    setBluetoothState: state => {
      environment.bluetoothState = state;
      bluetooth.emitState();
      if (state !== 'PoweredOn') bluetooth.dropConnection();
    },
    setLocationOn: isOn => {
      environment.isLocationOn = isOn;
    },
    setSwitchedOn: isOn => {
      environment.isSwitchedOn = isOn;
      if (!isOn) bluetooth.dropConnection();
    },
    setTriggerPressed: isPressed => {
      if (isPressed === environment.isTriggerPressed) return;
      environment.isTriggerPressed = isPressed;
      if (isPressed) bluetooth.getConnection()?.handleTriggerPress();
      else bluetooth.getConnection()?.handleTriggerRelease();
    },
    setBatteryMillivolts: millivolts => {
      environment.batteryMillivolts = millivolts;
    },
    /** Replaces fields of `DEFAULT_VARIANT`, from the next connection on. */
    setVariant: fields => {
      environment.variant = { ...DEFAULT_VARIANT, ...fields };
    },
    setTagsInRange: tagField.setTagsInRange,
    setTargetRssi: tagField.setTargetRssi,
    setReadRate: tagField.setReadRate,
    injectFault,

    /** Reports each `{ epc, rssi }` once and at once, even if no operation is running. */
    reportReads: reads => getRfidModule().reportReads(reads),
    /** Returns the base64 notifications for `reads`, so that a benchmark can encode beforehand. */
    encodeReads: reads => bluetooth.getConnection().encodeReads(reads),
    sendNotification: value => bluetooth.getConnection().sendNotification(value),

    isConnected: () => bluetooth.getConnection() !== null,
    isReading: () => getRfidModule()?.isRunning() ?? false,
    getPowerDbm: () => getRfidModule()?.getPowerDbm() ?? null,
    /** Calls `listener` with each frame that the phone writes, in hexadecimal. */
    onFrameWritten: listener => bluetooth.onWrite(frame => listener(formatHex(frame))),
  };
};
