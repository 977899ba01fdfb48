import { FAULT } from '../../dev/reader';
import { connectSimulatedReader, recordEvents } from '../../dev/testing/simulatedReader';

describe.each(['cs108', 'cs710s'])('the trigger of a %s that repeats each release', modelId => {
  /** Alternately presses and releases the trigger, holding each state for its duration. */
  const recordTriggerChanges = async durationsMs => {
    jest.useFakeTimers();
    const { simulation, reader } = await connectSimulatedReader(modelId);
    simulation.injectFault(FAULT.REPEATED_RELEASE, Infinity);
    const changes = recordEvents(reader.onTriggerChange);
    for (const [index, durationMs] of durationsMs.entries()) {
      simulation.setTriggerPressed(index % 2 === 0);
      await jest.advanceTimersByTimeAsync(durationMs);
    }
    return changes;
  };

  it('reports one release', async () => {
    expect(await recordTriggerChanges([1000, 1000])).toEqual([true, false]);
  });

  it('stays pressed when the repeat arrives after a new press', async () => {
    expect(await recordTriggerChanges([1000, 200, 1000])).toEqual([true, false, true]);
  });

  it('reports both releases of a quick double pull', async () => {
    expect(await recordTriggerChanges([100, 100, 100, 1000])).toEqual([true, false, true, false]);
  });
});
