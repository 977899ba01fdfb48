import fc from 'fast-check';

import { FAULT } from '../../dev/reader';
import { buildEpc } from '../../dev/testing/builders';
import { connectSimulatedReader, recordEvents } from '../../dev/testing/simulatedReader';
import { DEFAULT_POWER_DBM } from '../domain/readerPower';

const EPCS = [buildEpc(0), buildEpc(1)];
const FATAL_FAULTS = [FAULT.ANTENNA_ERROR, FAULT.CHIP_ERROR];
const RECOVERABLE_FAULTS = Object.values(FAULT).filter(fault => !FATAL_FAULTS.includes(fault));
const IDLE_STATE = { inventoryEpcs: [], searchEpcs: [] };

// `expected` is what a step changes in the final state.
const STEPS = {
  start: {
    run: ({ reader }) => reader.startInventory(),
    expected: { ...IDLE_STATE, inventoryEpcs: EPCS },
  },
  search: {
    run: ({ reader }) => reader.startTagSearch(EPCS[1]),
    expected: { ...IDLE_STATE, searchEpcs: [EPCS[1]] },
  },
  stop: { run: ({ reader }) => reader.stopInventory(), expected: IDLE_STATE },
  lowerPower: { run: ({ reader }) => reader.setPower(8), expected: { powerDbm: 8 } },
  raisePower: { run: ({ reader }) => reader.setPower(30), expected: { powerDbm: 30 } },
  pressTrigger: { run: ({ simulation }) => simulation.setTriggerPressed(true) },
  releaseTrigger: { run: ({ simulation }) => simulation.setTriggerPressed(false) },
};

const stepsArbitrary = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.constantFrom(0, 15, 45, 200, 480, 2100)),
  { minLength: 6, maxLength: 14 }
);

const observeState = async ({ simulation, reader }) => {
  const inventoryReads = recordEvents(reader.onTag);
  const searchReads = recordEvents(reader.onSearchRead);
  simulation.setTagsInRange(EPCS);
  await jest.advanceTimersByTimeAsync(2000);
  const listEpcs = reads => EPCS.filter(epc => reads.some(read => read.epc === epc));
  return {
    inventoryEpcs: listEpcs(inventoryReads),
    searchEpcs: listEpcs(searchReads),
    powerDbm: simulation.getPowerDbm(),
  };
};

it.each(['cs108', 'cs710s'])(
  'leaves a %s in the last requested state after overlapping requests and faults',
  modelId =>
    fc.assert(
      fc.asyncProperty(stepsArbitrary, fc.subarray(RECOVERABLE_FAULTS), async (steps, faults) => {
        jest.useFakeTimers();
        const connected = await connectSimulatedReader(modelId);
        connected.simulation.setTagsInRange([]);
        faults.forEach(fault => connected.simulation.injectFault(fault));
        const expectedState = { ...IDLE_STATE, powerDbm: DEFAULT_POWER_DBM };

        for (const [stepName, delayMs] of steps) {
          STEPS[stepName].run(connected);
          Object.assign(expectedState, STEPS[stepName].expected);
          await jest.advanceTimersByTimeAsync(delayMs);
        }
        await jest.advanceTimersByTimeAsync(15000);

        expect(await observeState(connected)).toEqual(expectedState);
      }),
      { seed: 108710, numRuns: 50 }
    )
);
