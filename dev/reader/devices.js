import { createCs108Interpreter } from './cs108Interpreter';
import { createCs710sInterpreter } from './cs710sInterpreter';

/** Voltages of an idle reader. */
export const BATTERY_MILLIVOLTS = { CHARGED: 3995, LOW: 3445, FAULT: 0xffff };

/** The frequency variant of both readers. `isLocked` applies to the CS108's channels. */
export const DEFAULT_VARIANT = { number: 7, suffix: '', isLocked: true };

/** The two readers that are in range of the simulated phone. */
export const SIMULATED_DEVICES = {
  cs108: {
    id: '02:00:00:4F:21:C8',
    name: 'CS108Reader4F21C8',
    serviceUuid: '00009800-0000-1000-8000-00805f9b34fb',
    rssi: -52,
    maxMtu: 23,
    repeatsRelease: true,
    createInterpreter: createCs108Interpreter,
  },
  cs710s: {
    id: '02:00:00:9B:07:5E',
    name: 'CS710Sreader9B075E',
    serviceUuid: '00009802-0000-1000-8000-00805f9b34fb',
    rssi: -71,
    maxMtu: 247,
    repeatsRelease: false,
    createInterpreter: createCs710sInterpreter,
  },
};
