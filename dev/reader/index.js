export { createReaderSimulation } from './createReaderSimulation';
export { BATTERY_MILLIVOLTS, SIMULATED_DEVICES } from './devices';
export { FAULT } from './faults';
export { DEFAULT_READ_RATE, DEFAULT_TARGET_RSSI, MAX_READ_RATE } from './tagField';
