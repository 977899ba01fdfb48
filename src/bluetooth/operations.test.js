import { FAULT } from '../../dev/reader';
import { buildGtin, listProductEpcs } from '../../dev/samples';
import { buildEpc } from '../../dev/testing/builders';
import {
  advanceUntilSettled,
  connectSimulatedReader,
  recordEvents,
} from '../../dev/testing/simulatedReader';
import { listSgtins } from '../domain/gtin';
import { READER_ERROR } from './errors';

const EPCS = Array.from({ length: 30 }, (_, index) => buildEpc(index));

const listDistinctEpcs = reads => [...new Set(reads.map(read => read.epc))].sort();

describe.each(['cs108', 'cs710s'])('%s', modelId => {
  let simulation;
  let reader;

  const collectEvents = async (subscribe, durationMs = 1000) => {
    const events = recordEvents(subscribe);
    await jest.advanceTimersByTimeAsync(durationMs);
    return events;
  };

  beforeEach(async () => {
    jest.useFakeTimers();
    ({ simulation, reader } = await connectSimulatedReader(modelId));
    simulation.setTagsInRange(EPCS);
  });

  describe('startInventory', () => {
    it('delivers every read at the highest read rate', async () => {
      simulation.setReadRate(1300);
      await advanceUntilSettled(reader.startInventory());

      expect(await collectEvents(reader.onTag, 10000)).toHaveLength(13000);
    });

    it.each([
      FAULT.LOST_NOTIFICATION,
      FAULT.SPLICED_FRAME,
      FAULT.ERROR_INSTEAD_OF_REPLY,
      FAULT.REFUSED_COMMAND,
      FAULT.LOST_START_REPLY,
    ])('reads exactly the tags in range despite %s', async fault => {
      simulation.injectFault(fault, 2);

      await advanceUntilSettled(reader.startInventory());

      expect(listDistinctEpcs(await collectEvents(reader.onTag))).toEqual(EPCS);
    });

    it('rejects after three unanswered attempts at a command', async () => {
      simulation.injectFault(FAULT.ERROR_INSTEAD_OF_REPLY, 3);

      await expect(advanceUntilSettled(reader.startInventory())).rejects.toMatchObject({
        code: READER_ERROR.NOT_RESPONDING,
      });
    });

    it('rejects when the link is lost before the start', async () => {
      const start = reader.startInventory();
      simulation.setSwitchedOn(false);

      await expect(start).rejects.toMatchObject({ code: READER_ERROR.NOT_CONNECTED });
    });

    it('resumes with one command', async () => {
      await advanceUntilSettled(reader.startInventory().then(() => reader.stopInventory()));
      const frames = recordEvents(simulation.onFrameWritten);

      await advanceUntilSettled(reader.startInventory());

      expect(frames).toHaveLength(1);
    });

    it('does not start when a stop arrives during the configuration', async () => {
      const start = reader.startInventory();
      await jest.advanceTimersByTimeAsync(10);
      reader.stopInventory();

      await advanceUntilSettled(start);

      expect(simulation.isReading()).toBe(false);
    });
  });

  describe('during an inventory', () => {
    beforeEach(() => advanceUntilSettled(reader.startInventory()));

    it.each([FAULT.LOST_ABORT, FAULT.REPORTS_AFTER_ABORT, FAULT.ABORT_REPLY_IN_TAG_FRAME])(
      'is stopped when stopInventory resolves despite %s',
      async fault => {
        await jest.advanceTimersByTimeAsync(100);
        simulation.injectFault(fault);

        await advanceUntilSettled(reader.stopInventory());

        expect([simulation.isConnected(), simulation.isReading()]).toEqual([true, false]);
      }
    );

    it("keeps a stopped operation's late report out of the next inventory", async () => {
      await advanceUntilSettled(reader.stopInventory());
      const reads = recordEvents(reader.onTag);

      reader.startInventory();
      await jest.advanceTimersByTimeAsync(20);
      simulation.reportReads([{ epc: buildEpc(99), rssi: -50 }]);
      await jest.advanceTimersByTimeAsync(1000);

      expect(listDistinctEpcs(reads)).toEqual(EPCS);
    });

    it('powers off and disconnects a reader that ignores five stops', async () => {
      const frames = recordEvents(simulation.onFrameWritten);
      const disconnections = recordEvents(reader.onDisconnect);
      simulation.injectFault(FAULT.LOST_ABORT, 5);

      await advanceUntilSettled(reader.stopInventory());

      expect(frames.at(-1)).toMatch(/8001$/);
      expect(disconnections).toEqual([{ isExpected: false }]);
    });

    it('continues at a new power', async () => {
      await advanceUntilSettled(reader.setPower(11));

      expect([simulation.getPowerDbm(), simulation.isReading()]).toEqual([11, true]);
    });

    it("does not take a stop's late report for the end of the next operation", async () => {
      simulation.setReadRate(100);
      simulation.injectFault(FAULT.LATE_STOP_REPORT, Infinity);

      await advanceUntilSettled(reader.setPower(11));

      expect(await collectEvents(reader.onTag, 4000)).toHaveLength(400);
    });

    it('restarts after the abort that a trigger release causes, and then runs undisturbed', async () => {
      simulation.setReadRate(100);
      simulation.setTriggerPressed(true);
      simulation.setTriggerPressed(false);
      await jest.advanceTimersByTimeAsync(1000);

      expect(await collectEvents(reader.onTag)).toHaveLength(100);
    });

    it('reports an antenna error and stays stopped', async () => {
      simulation.injectFault(FAULT.ANTENNA_ERROR);

      const faults = await collectEvents(reader.onFault);

      expect(faults.map(fault => fault.code)).toEqual([READER_ERROR.ANTENNA_FAULT]);
      expect(simulation.isReading()).toBe(false);
    });

    it('can start again after a fault', async () => {
      simulation.injectFault(FAULT.CHIP_ERROR);
      await advanceUntilSettled(new Promise(reader.onFault).then(() => reader.startInventory()));

      expect(simulation.isReading()).toBe(true);
    });
  });

  describe('startProductSearch', () => {
    const GTIN = '70614141123451';
    const SGTIN_198 = '3674257BF6B7A659B2C2BF100000000000000000000000000000';
    const PRODUCT_EPCS = [
      ...listSgtins(GTIN).map((sgtin, index) => sgtin.setFilter(index).setSerial(9).toHexString()),
      SGTIN_198,
    ];

    beforeEach(() =>
      simulation.setTagsInRange([...PRODUCT_EPCS, ...EPCS, ...listProductEpcs(buildGtin(1), 2)])
    );

    it('finds the tags of a product in every partition, filter value and scheme', async () => {
      await advanceUntilSettled(reader.startProductSearch(GTIN));

      const epcs = listDistinctEpcs(await collectEvents(reader.onSearchRead));
      expect(epcs).toEqual([...PRODUCT_EPCS].sort());
    });

    it('leaves no Select behind for a later tag search', async () => {
      await advanceUntilSettled(reader.startProductSearch(GTIN));
      // The first tag that the Select lets through answers.
      simulation.setTargetRssi(-40);

      await advanceUntilSettled(reader.startTagSearch(EPCS[3]));

      expect(listDistinctEpcs(await collectEvents(reader.onSearchRead))).toEqual([EPCS[3]]);
    });
  });

  describe('startTagSearch', () => {
    it.each([8, 24, 28, 64])('reads a target of %d digits', async digitCount => {
      const epc = '3034257B'.padEnd(digitCount, '9A');
      simulation.setTagsInRange([...EPCS, epc]);

      await advanceUntilSettled(reader.startTagSearch(epc));

      expect(listDistinctEpcs(await collectEvents(reader.onSearchRead))).toEqual([epc]);
    });

    it("ignores other tags that pass the reader's filter", async () => {
      simulation.injectFault(FAULT.OTHER_EPC_DURING_SEARCH, 5);

      await advanceUntilSettled(reader.startTagSearch(EPCS[3]));

      expect(listDistinctEpcs(await collectEvents(reader.onSearchRead))).toEqual([EPCS[3]]);
    });

    it('delivers nothing to onTag', async () => {
      await advanceUntilSettled(reader.startInventory());

      await advanceUntilSettled(reader.startTagSearch(EPCS[3]));

      expect(await collectEvents(reader.onTag)).toEqual([]);
    });

    it('leaves no filter behind for the next inventory', async () => {
      await advanceUntilSettled(reader.startTagSearch(EPCS[3]));

      await advanceUntilSettled(reader.startInventory());

      expect(listDistinctEpcs(await collectEvents(reader.onTag))).toEqual(EPCS);
    });
  });
});
