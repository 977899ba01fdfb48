import { useState } from 'react';

import {
  BATTERY_MILLIVOLTS,
  DEFAULT_READ_RATE,
  DEFAULT_TARGET_RSSI,
  FAULT,
  MAX_READ_RATE,
} from '../../reader';
import { Section } from './Section';

// The first value of each control is the simulation's initial one.
const CONTROLS = [
  { label: 'Power switch', methodName: 'setSwitchedOn', values: { On: true, Off: false } },
  {
    label: 'Battery',
    methodName: 'setBatteryMillivolts',
    values: {
      Charged: BATTERY_MILLIVOLTS.CHARGED,
      Low: BATTERY_MILLIVOLTS.LOW,
      Faulty: BATTERY_MILLIVOLTS.FAULT,
    },
  },
  {
    label: 'Variant, at the next connection',
    methodName: 'setVariant',
    values: {
      '-7': {},
      '-1': { number: 1 },
      '-2 RW, unlocked': { number: 2, suffix: 'RW', isLocked: false },
    },
  },
  {
    label: 'Read rate',
    methodName: 'setReadRate',
    values: Object.fromEntries(
      [DEFAULT_READ_RATE, 10, MAX_READ_RATE].map(rate => [`${rate}/s`, rate])
    ),
  },
  {
    label: 'Distance in Find item',
    methodName: 'setTargetRssi',
    values: {
      '2 m': DEFAULT_TARGET_RSSI,
      '1 m': -48,
      '20 cm': -38,
      Touching: -28,
      '5 m': -73,
      'Out of range': null,
    },
  },
  {
    label: "Phone's Bluetooth",
    methodName: 'setBluetoothState',
    values: { On: 'PoweredOn', Off: 'PoweredOff', Absent: 'Unsupported' },
  },
  { label: "Phone's location", methodName: 'setLocationOn', values: { On: true, Off: false } },
];

const formatFault = fault => fault.replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`);

export const ReaderSection = ({ standIns: { reader } }) => {
  const [fault, setFault] = useState(FAULT.ANTENNA_ERROR);

  return (
    <Section title="Reader" description="Power, trigger, distance, faults">
      <p>A simulated shop answers for the list being checked, with a few tags out of place.</p>
      {CONTROLS.map(({ label, methodName, values }) => (
        <label key={label}>
          {label}
          <select onChange={event => reader[methodName](values[event.target.value])}>
            {Object.keys(values).map(valueLabel => (
              <option key={valueLabel}>{valueLabel}</option>
            ))}
          </select>
        </label>
      ))}
      <label>
        Fault
        <select value={fault} onChange={event => setFault(event.target.value)}>
          {Object.values(FAULT).map(value => (
            <option key={value} value={value}>
              {formatFault(value)}
            </option>
          ))}
        </select>
      </label>
      <button type="button" onClick={() => reader.injectFault(fault)}>
        Inject
      </button>
      <button
        type="button"
        onPointerDown={() => reader.setTriggerPressed(true)}
        onPointerUp={() => reader.setTriggerPressed(false)}
        onPointerLeave={() => reader.setTriggerPressed(false)}
      >
        Hold trigger
      </button>
    </Section>
  );
};
