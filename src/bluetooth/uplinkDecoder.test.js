import fc from 'fast-check';

import { encodeCompactReports, encodeNormalReport } from '../../dev/reader/cs108Interpreter';
import { createCs710sInterpreter } from '../../dev/reader/cs710sInterpreter';
import { DEFAULT_VARIANT } from '../../dev/reader/devices';
import { encodeUplinkFrame, formatHex, parseHex, splitIntoChunks } from '../../dev/reader/encoding';
import { buildEpc } from '../../dev/testing/builders';
import { MESSAGE } from './messages';
import { READER_MODELS } from './models';
import { createUplinkDecoder } from './uplinkDecoder';

const READ = { epc: buildEpc(1), rssi: -52.79 };
const OTHER_READ = { epc: buildEpc(2), rssi: -52.79 };
const [REPORT] = encodeCompactReports([READ]);
const [OTHER_REPORT] = encodeCompactReports([OTHER_READ]);

const buildDataFrame = (packet, sequenceNumber = 0) =>
  encodeUplinkFrame(0x8100, packet, sequenceNumber % 256);

const decodeNotifications = (modelId, notifications) => {
  const tags = [];
  const messages = [];
  const decoder = createUplinkDecoder(READER_MODELS[modelId], {
    onTag: tag => tags.push(tag),
    onMessage: message => messages.push(message),
  });
  notifications.forEach(bytes => decoder.pushNotification(Buffer.from(bytes).toString('base64')));
  jest.runAllTimers();
  return { tags, messages, epcs: tags.map(tag => tag.epc), ...decoder.getStatistics() };
};

beforeEach(() => jest.useFakeTimers());

describe('tag reports', () => {
  it.each([
    [
      'CS108 records of two lengths, one of which contains a frame header',
      'cs108',
      'A7B328C2FF9ECCB8 8100 040005801E000000 4000 00112233445566778899AABBCCDDEEFF 48 2000 A7B30AC2829E0102 60',
      [
        { epc: '00112233445566778899AABBCCDDEEFF', rssi: -52.79 },
        { epc: 'A7B30AC2829E0102', rssi: -34.73 },
      ],
    ],
    [
      'CS710S records of two lengths',
      'cs710s',
      'A7B333C2039EB4AA 8100 49DC300603002A 000000640000 3000 111122223333444455556666 EE3A 4000 00112233445566778899AABBCCDDEEFF E69C',
      [
        { epc: '111122223333444455556666', rssi: -45.5 },
        { epc: '00112233445566778899AABBCCDDEEFF', rssi: -65 },
      ],
    ],
    [
      'an EPC without the XPC word that precedes it',
      'cs710s',
      'A7B321C2049EF159 8100 49DC3006040018 000000640000 3A00 0080 111122223333444455556666 EC78',
      [{ epc: '111122223333444455556666', rssi: -50 }],
    ],
  ])('decodes %s', (_, modelId, frameHex, expectedTagCount) => {
    expect(decodeNotifications(modelId, [parseHex(frameHex)]).tags).toEqual(expectedTagCount);
  });

  it("decodes the normal report in the vendor's CS108 document", () => {
    const packet = parseHex(
      '0200058007000000 73440000 815F8306 00000000 3000 100000000000000000000687 7134'
    );

    const { tags } = decodeNotifications('cs108', [buildDataFrame(packet)]);

    expect(tags).toEqual([{ epc: '100000000000000000000687', rssi: -35.29 }]);
  });

  it.each([
    ['the tag CRC error flag', REPORT.with(1, 0x01)],
    ['a record that overruns it', REPORT.with(8, 0x40)],
    ['a wrong tag CRC', encodeNormalReport(READ).with(25, 0xee)],
    ['an empty EPC', encodeCompactReports([{ epc: '', rssi: -50 }])[0]],
  ])('ignores a CS108 report with %s', (_, packet) => {
    expect(decodeNotifications('cs108', [buildDataFrame(packet)]).tags).toEqual([]);
  });

  it('joins a CS108 packet that continues in the next frame', () => {
    const frames = [buildDataFrame(REPORT.slice(0, 14), 255), buildDataFrame(REPORT.slice(14), 0)];

    expect(decodeNotifications('cs108', frames).tags).toEqual([READ]);
  });

  it('does not join the parts of two packets across lost frames', () => {
    const frames = [
      buildDataFrame(REPORT.slice(0, 14), 1),
      buildDataFrame(OTHER_REPORT.slice(14), 4),
    ];

    expect(decodeNotifications('cs108', frames)).toMatchObject({ tags: [], lostFrameCount: 2 });
  });

  it('counts no lost frames across an RFID power cycle', () => {
    const powerOnReply = encodeUplinkFrame(0x8000, [0]);
    const frames = [buildDataFrame(REPORT, 160), powerOnReply, buildDataFrame(REPORT, 0)];

    expect(decodeNotifications('cs108', frames).lostFrameCount).toBe(0);
  });

  it('recovers a short frame behind an incomplete long one when the data stalls', () => {
    const [longReport] = encodeCompactReports([READ, READ, READ, READ]);
    const notifications = [buildDataFrame(longReport).slice(0, 20), buildDataFrame(OTHER_REPORT)];

    expect(decodeNotifications('cs108', notifications).tags).toEqual([OTHER_READ]);
  });
});

it.each([
  ['cs108', 'A7B312C2009E6757 8100 0200018002000000 E8030000 09030000', 0x0309],
  ['cs108', formatHex(buildDataFrame(parseHex('0100010002000000 E8030000 05030000'))), 0x0305],
  ['cs710s', 'A7B311C2069E8CE3 8100 49DC3008060008 00000066 10A2 0000', 0],
  ['cs710s', 'A7B311C2079E79A8 8100 49DC3008070008 00000066 10A2 0012', 0x0012],
])('decodes the operation status in the %s frame %s', (modelId, frameHex, status) => {
  const { messages } = decodeNotifications(modelId, [parseHex(frameHex)]);

  expect(messages).toEqual([{ type: MESSAGE.OPERATION_END, status }]);
});

describe.each([
  ['CS108 compact', 'cs108', encodeCompactReports],
  ['CS108 normal', 'cs108', reads => reads.map(encodeNormalReport)],
  [
    'CS710S',
    'cs710s',
    reads => createCs710sInterpreter({ variant: DEFAULT_VARIANT }).encodeReports(reads),
  ],
])('a stream of %s reports', (_, modelId, encodeReports) => {
  const epcPartArbitrary = fc.oneof(
    fc.uint8Array({ minLength: 2, maxLength: 2 }).map(formatHex),
    fc.constant('A7B30AC2829E')
  );
  const streamArbitrary = fc
    .array(fc.array(epcPartArbitrary, { minLength: 2, maxLength: 5 }), {
      minLength: 30,
      maxLength: 60,
    })
    .map(epcParts => {
      const epcs = epcParts.map(parts => parts.join(''));
      const packets = encodeReports(epcs.map(epc => ({ epc, rssi: -50 })));
      return { epcs, frames: packets.map((packet, index) => buildDataFrame(packet, 250 + index)) };
    });
  const indexesArbitrary = fc.array(fc.nat(), { minLength: 1, maxLength: 4 });

  const assertProperty = (...parameters) =>
    fc.assert(fc.property(streamArbitrary, ...parameters), { seed: 108710, numRuns: 100 });

  /** Damages the notifications at `indexes`, and expects exactly the tags of the other frames. */
  const expectOnlyIntactFrames = (frames, indexes, damageBytes) => {
    const notifications = frames.flatMap(frame =>
      splitIntoChunks(frame, 20).map(bytes => ({ frame, bytes }))
    );
    const damaged = indexes.map(index => notifications[index % notifications.length]);
    const intactFrames = frames.filter(frame => !damaged.some(entry => entry.frame === frame));

    const { epcs } = decodeNotifications(
      modelId,
      notifications.map(entry => (damaged.includes(entry) ? damageBytes(entry.bytes) : entry.bytes))
    );

    expect(epcs).toEqual(decodeNotifications(modelId, intactFrames).epcs);
  };

  it('yields every tag however it is split and joined', () => {
    assertProperty(fc.integer({ min: 1, max: 512 }), ({ epcs, frames }, notificationLength) => {
      const notifications = splitIntoChunks(frames.flat(), notificationLength);

      expect(decodeNotifications(modelId, notifications).epcs).toEqual(epcs);
    });
  });

  it('loses only the frames of dropped notifications', () => {
    assertProperty(indexesArbitrary, ({ frames }, indexes) =>
      expectOnlyIntactFrames(frames, indexes, () => [])
    );
  });

  it('loses only the frames of corrupted notifications', () => {
    const bitMaskArbitrary = fc.integer({ min: 1, max: 255 });
    assertProperty(
      indexesArbitrary,
      fc.nat(),
      bitMaskArbitrary,
      ({ frames }, indexes, offset, bitMask) =>
        expectOnlyIntactFrames(frames, indexes, bytes =>
          bytes.with(offset % bytes.length, bytes[offset % bytes.length] ^ bitMask)
        )
    );
  });
});
