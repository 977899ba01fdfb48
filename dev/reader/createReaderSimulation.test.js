import { createReaderSimulation } from './createReaderSimulation';
import { SIMULATED_DEVICES } from './devices';
import { parseHex } from './encoding';

const CS108_START = [
  '700100F019000000',
  '70010007FFFF0000',
  '7001030900000000',
  '700100F00F000000',
];

/** Connects without the driver, and returns functions that write raw frames. */
const connectRawClient = async modelId => {
  jest.useFakeTimers();
  const { id, serviceUuid } = SIMULATED_DEVICES[modelId];
  const getUuid = shortUuid => serviceUuid.replace(/980./, shortUuid);
  const manager = createReaderSimulation().createBleManager();
  manager.connectToDevice(id);
  await jest.runAllTimersAsync();
  await manager.discoverAllServicesAndCharacteristicsForDevice(id);
  await manager.requestMTUForDevice(id, 255);
  manager.monitorCharacteristicForDevice(id, serviceUuid, getUuid('9901'), () => {});

  const writePayload = (payloadHex, delayMs) => {
    const payload = parseHex(payloadHex);
    const frame = Buffer.from([0xa7, 0xb3, payload.length, 0xc2, 0x82, 0x37, 0, 0, ...payload]);
    manager.writeCharacteristicWithResponseForDevice(
      id,
      serviceUuid,
      getUuid('9900'),
      frame.toString('base64')
    );
    jest.advanceTimersByTime(delayMs);
  };
  return {
    writePayload,
    powerOn: (delayMs = 3100) => writePayload('8000', delayMs),
    sendCommand: commandHex => writePayload(`8002${commandHex}`, 50),
  };
};

it.each([
  ['cs108', '7001010C01000000', 'prohibited write to register 0C01'],
  ['cs108', '70010007FFFF0001', 'prohibited value 16842751 for register 0700'],
  ['cs108', '700100F002000000', 'prohibited operation 0002'],
  ['cs108', '700100F00F000000', 'inventory before the link profile'],
  ['cs710s', '80B39A06010006013014020001', 'prohibited write to register 3014'],
  ['cs710s', '80B39A060100050139500101', 'prohibited write to register 3950'],
  ['cs710s', '80B310A2010000', 'inventory before the antenna'],
])('fails on the %s command %s', async (modelId, commandHex, expectedMessage) => {
  const { powerOn, sendCommand } = await connectRawClient(modelId);
  powerOn();

  expect(() => sendCommand(commandHex)).toThrow(expectedMessage);
});

it('fails on a firmware event', async () => {
  const { writePayload } = await connectRawClient('cs108');

  expect(() => writePayload('8003', 50)).toThrow('prohibited event 8003');
});

it('fails on a second outstanding command', async () => {
  const { writePayload } = await connectRawClient('cs108');
  writePayload('8001', 10);

  expect(() => writePayload('8000', 50)).toThrow('more than one command is outstanding');
});

it('fails on a command too soon after power on', async () => {
  const { powerOn, sendCommand } = await connectRawClient('cs710s');
  powerOn(500);

  expect(() => sendCommand('80B310AE010000')).toThrow('500 ms after power on');
});

it.each([
  ['during an operation', CS108_START],
  ['50 ms after an abort', [...CS108_START, '4003000000000000']],
])('fails on a register write %s', async (expectedMessage, earlierCommands) => {
  const { powerOn, sendCommand } = await connectRawClient('cs108');
  powerOn();
  earlierCommands.forEach(sendCommand);

  expect(() => sendCommand('7001060732000000')).toThrow(expectedMessage);
});
